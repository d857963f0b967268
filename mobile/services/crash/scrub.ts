import type { ErrorEvent } from '@sentry/react-native';

const PRIVATE_TEXT = [
  /\?[^\s"']*=[^\s"']*/g, // a URL's query
  /[^\s"'<>(),;:]+@[^\s"'<>(),;:]+/g, // an e-mail address
  /[\w-]{32,}/g, // a token, ticket code or id
  /-?\d{1,3}\.\d{2,}/g, // a coordinate
  /\+?\(?\d(?:[\s().-]{0,2}\d){5,}/g, // a number, one-time code or date
];

/** Bounds the time that the patterns can take. */
const MAX_LENGTH = 2000;

const scrubText = (text: string | undefined) =>
  text &&
  PRIVATE_TEXT.reduce(
    (rest, pattern) => rest.replace(pattern, '[removed]'),
    text.slice(0, MAX_LENGTH),
  );

/** Keeps the stack, the device and the release, and drops all that could describe the user. */
export function scrubEvent(event: ErrorEvent): ErrorEvent {
  return {
    ...event,
    user: undefined,
    request: undefined,
    extra: undefined,
    breadcrumbs: undefined,
    logentry: undefined,
    message: scrubText(event.message),
    exception: event.exception && {
      values: event.exception.values?.map((each) => ({ ...each, value: scrubText(each.value) })),
    },
  };
}

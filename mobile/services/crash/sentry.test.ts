import * as Sentry from '@sentry/react-native';
import { startSentry } from './sentry';

jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));

const report = startSentry('https://key@127.0.0.1/1');
const [[options]] = Sentry.init.mock.calls;

test('reports errors, with no breadcrumbs for a native crash to carry', () => {
  const error = new Error('Broken');
  report(error);
  expect(Sentry.captureException).toHaveBeenCalledWith(error);
  expect(options).toMatchObject({ maxBreadcrumbs: 0, sendDefaultPii: false });
});

test.each([
  ['No account for +1 (415) 555-0134', 'No account for [removed]'],
  ['Taken: <sam@example.com>', 'Taken: <[removed]>'],
  ['Wrong code 012345', 'Wrong code [removed]'],
  ['Born 1990-01-31', 'Born [removed]'],
  [`Bearer ${'aB3_-'.repeat(8)}xyz`, 'Bearer [removed]'],
  ['GET /venues?lat=37.7&lng=-122.4 failed', 'GET /venues[removed] failed'],
  ['No place at 37.7749, -122.4194', 'No place at [removed], [removed]'],
  ["Cannot read 'id' of undefined (status 500)", "Cannot read 'id' of undefined (status 500)"],
])('sends %j as %j', (text, scrubbed) => {
  const stacktrace = { frames: [{ function: 'render', lineno: 1, colno: 1234567 }] };
  const sent = options.beforeSend({
    message: text,
    exception: { values: [{ type: 'Error', value: text, stacktrace }] },
    user: { ip_address: '192.0.2.1' },
    request: { url: text },
    extra: { text },
    breadcrumbs: [{ message: text }],
  });
  expect(sent).toEqual({
    message: scrubbed,
    exception: { values: [{ type: 'Error', value: scrubbed, stacktrace }] },
  });
});

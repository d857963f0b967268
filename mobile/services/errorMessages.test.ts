import { errorCodes } from '@nightlife/contract';
import { en } from '@/locales/en';
import { ApiError, refusalToError, transportFailures } from './api/ApiError';
import { errorMessage, problemMessage } from './errorMessages';

test('every error code has words', () => {
  expect([...errorCodes, ...transportFailures].filter((code) => !(code in en.errors))).toEqual([]);
});

test('a refusal’s details fill its message', () => {
  const error = new ApiError('too_many_codes', 429, { retryAfterSeconds: 61 });
  expect(errorMessage(error)).toContain('Try again in 2 min.');
});

test('a proxy’s own error page reads as the server being unavailable', () => {
  expect(errorMessage(refusalToError(502, '<html>Bad gateway</html>'))).toBe(en.errors.unavailable);
});

test('a problem names its limit, and one that is unknown still reads well', () => {
  expect(problemMessage('too_long:500')).toBe('Use at most 500 characters.');
  expect(problemMessage('from_a_newer_server')).toBe(en.problems.invalid);
});

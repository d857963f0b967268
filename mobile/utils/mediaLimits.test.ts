import { limits } from '@nightlife/contract';
import { checkPickedFile } from './mediaLimits';

test.each([
  ['video', 1, 60_500, null],
  ['video', 1, 61_000, { code: 'video_over_limit', limit: 60_000 }],
  ['video', limits.videoBytes, null, null],
  ['video', limits.videoBytes + 1, null, { code: 'file_too_large', limit: limits.videoBytes }],
  ['photo', limits.photoBytes + 1, null, { code: 'file_too_large', limit: limits.photoBytes }],
  ['photo', null, null, null],
])('for a post, a %s of %s bytes and %s ms breaks %j', (kind, bytes, durationMs, broken) => {
  expect(checkPickedFile({ kind, bytes, durationMs }, limits.postVideoMs)).toEqual(broken);
});

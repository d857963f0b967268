import { mediaFileName } from './mediaFileName';

const item = { id: '9f3c0000', kind: 'photo', takenAt: '2027-03-06T07:10:42.000Z' };

test.each([
  ['AC/DC: live? ../2', 'AC-DC-live-2'],
  ['Ночь № 5', 'Ночь-5'],
  ['🎉❤️', 'Nightlife'],
  ['夜'.repeat(120), '夜'.repeat(40)],
])('%s makes a name that any file system takes, in venue time', (title, start) => {
  expect(mediaFileName(item, { title, timeZone: 'America/Los_Angeles' })).toBe(
    `${start}-2027-03-05-231042-9f3c.jpg`,
  );
});

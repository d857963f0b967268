import { padDate, partOrder, withPart } from './birthDate';

test('the fields follow the order in which the locale writes a date', () => {
  expect(['en-US', 'en-GB', 'ja-JP'].map((locale) => partOrder(locale).join(' '))).toEqual([
    'month day year',
    'day month year',
    'year month day',
  ]);
});

test('short parts and other scripts’ digits make a plain date', () => {
  expect(padDate(withPart(withPart(withPart('', 'day', '٧'), 'month', '5'), 'year', '1995'))).toBe(
    '1995-05-07',
  );
});

import { toAsciiDigits } from '@nightlife/contract';

export type DatePart = 'year' | 'month' | 'day';

/** While it is being typed, a birth date is its three parts joined as `year-month-day`. */
export function splitDate(typed: string): Record<DatePart, string> {
  const [year = '', month = '', day = ''] = typed.split('-');
  return { year, month, day };
}

export function withPart(typed: string, part: DatePart, text: string): string {
  const parts = splitDate(typed);
  parts[part] = toAsciiDigits(text).replace(/\D/g, '');
  const { year, month, day } = parts;
  return year || month || day ? `${year}-${month}-${day}` : '';
}

/** `1995-5-7` becomes `1995-05-07`. */
export function padDate(typed: string): string {
  const { year, month, day } = splitDate(typed);
  return typed && `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
}

/** The order in which a locale writes a date. */
export function partOrder(locale: string): DatePart[] {
  const sample = new Intl.DateTimeFormat(locale, { timeZone: 'UTC' }).format(
    Date.UTC(1999, 10, 22),
  );
  const written = toAsciiDigits(sample);
  if (!written.includes('99')) return ['day', 'month', 'year'];
  const position = {
    year: written.indexOf('99'),
    month: written.indexOf('11'),
    day: written.indexOf('22'),
  };
  return (['day', 'month', 'year'] as const).slice().sort((a, b) => position[a] - position[b]);
}

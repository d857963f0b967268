import { currencyExponent } from '@nightlife/contract';
import { deviceLocale } from '@/services/format';

const formats = new Map<string, Intl.NumberFormat>();

/** $20.00; with `short`, a whole amount drops its zeros: $20. */
export function formatMoney(minor: number, currency: string, { short = false } = {}): string {
  const unit = 10 ** currencyExponent(currency);
  const digits = short && minor % unit === 0 ? 0 : currencyExponent(currency);
  const key = `${currency}${digits}`;
  const format =
    formats.get(key) ??
    new Intl.NumberFormat(deviceLocale, {
      style: 'currency',
      currency,
      minimumFractionDigits: digits,
      maximumFractionDigits: digits,
    });
  formats.set(key, format);
  return format.format(minor / unit);
}

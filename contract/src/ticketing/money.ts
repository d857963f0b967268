import { toAsciiDigits } from '../text';

// ISO 4217, by digits after the point. `Intl` is no substitute: platforms disagree about these.
const CODES_BY_EXPONENT = {
  0: 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF',
  2: `AED AFN ALL AMD AOA ARS AUD AWG AZN BAM BBD BDT BMD BND BOB BRL BSD BTN BWP BYN BZD CAD CDF
    CHF CNY COP CRC CUP CVE CZK DKK DOP DZD EGP ERN ETB EUR FJD FKP GBP GEL GHS GIP GMD GTQ GYD
    HKD HNL HTG HUF IDR ILS INR IRR JMD KES KGS KHR KPW KYD KZT LAK LBP LKR LRD LSL MAD MDL MGA
    MKD MMK MNT MOP MRU MUR MVR MWK MXN MYR MZN NAD NGN NIO NOK NPR NZD PAB PEN PGK PHP PKR PLN
    QAR RON RSD RUB SAR SBD SCR SDG SEK SGD SHP SLE SOS SRD SSP STN SVC SYP SZL THB TJS TMT TOP
    TRY TTD TWD TZS UAH USD UYU UZS VES WST XCD XCG YER ZAR ZMW ZWG`,
  3: 'BHD IQD JOD KWD LYD OMR TND',
};

const exponents = new Map(
  Object.entries(CODES_BY_EXPONENT).flatMap(([exponent, codes]) =>
    codes.split(/\s+/).map((code) => [code, Number(exponent)] as const),
  ),
);

export const isCurrency = (code: string) => exponents.has(code);

export const currencyExponent = (currency: string) => exponents.get(currency) ?? 2;

export const FEE_PERCENT = 5;

export interface Price {
  subtotalMinor: number;
  feeMinor: number;
  totalMinor: number;
}

/** The fee is worked out once on the subtotal, half up, in whole numbers throughout. */
export function priceOrder(lines: { priceMinor: number; quantity: number }[]): Price {
  const subtotalMinor = lines.reduce((sum, line) => sum + line.priceMinor * line.quantity, 0);
  const feeMinor = Math.floor((subtotalMinor * FEE_PERCENT + 50) / 100);
  return { subtotalMinor, feeMinor, totalMinor: subtotalMinor + feeMinor };
}

/**
 * An amount as typed, with a point or a comma, in minor units. Null for anything that could mean
 * two amounts, such as `1,500` in dollars.
 */
export function parseAmount(typed: string, currency: string): number | null {
  const exponent = currencyExponent(currency);
  const parts = /^(\d{0,12})(?:[.,\u066b](\d*))?$/.exec(toAsciiDigits(typed).trim());
  const [, whole = '', fraction = ''] = parts ?? [];
  if (whole + fraction === '' || fraction.length > exponent) return null;
  return Number(whole + fraction.padEnd(exponent, '0'));
}

/** What `parseAmount` reads back as the same amount. */
export function amountText(minor: number, currency: string): string {
  const exponent = currencyExponent(currency);
  return (minor / 10 ** exponent).toFixed(exponent);
}

import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js/max';
import { toAsciiDigits } from './text';

/**
 * The E.164 form of a number as typed or pasted, or null. A number with no international prefix
 * needs the ISO `country` that it was typed in: a guess could text a stranger.
 */
export function normaliseMobile(typed: string, country?: string): string | null {
  const text = toAsciiDigits(typed)
    .replace(/\uff0b/g, '+')
    .replace(/^\s*tel:/i, '')
    .replace(/[^\p{L}\d+]/gu, '');
  const region = country && isSupportedCountry(country) ? country : undefined;
  const parsed = [text, text.replace(/^00/, '+')]
    .map((each) => parsePhoneNumberFromString(each, { defaultCountry: region, extract: false }))
    .find((each) => each?.isValid() && !each.ext);
  return parsed?.number ?? null;
}

/** Enough for whoever typed a number to recognise it. */
export const maskMobile = (mobile: string): string => `••• ${mobile.slice(-4)}`;

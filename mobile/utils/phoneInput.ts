import { toAsciiDigits } from '@nightlife/contract';
import { AsYouType, parsePhoneNumberFromString, type CountryCode } from 'libphonenumber-js/max';
import type { MaskArray } from 'react-native-mask-input';

/** The digits of what was typed or pasted, with its plus if it is international. */
export function dialled(text: string): string {
  const plain = toAsciiDigits(text)
    .replace(/\uff0b/g, '+')
    .replace(/[^\d+]/g, '');
  return (plain.startsWith('+') ? '+' : '') + plain.replace(/\+/g, '');
}

/** The mask follows the number, as a fixed one would corrupt a number from another country. */
export function maskFor(text: string, country: CountryCode): MaskArray {
  // A trailing bracket would come back each time it was deleted.
  const layout = new AsYouType(country).input(dialled(text)).replace(/[^\d+]+$/, '');
  return Array.from(layout, (character) => (/[\d+]/.test(character) ? /[\d+]/ : character));
}

export function countryOf(text: string): CountryCode | undefined {
  const typer = new AsYouType();
  typer.input(text);
  return typer.getCountry();
}

/** +1 415 555 0134 */
export const formatMobile = (mobile: string) =>
  parsePhoneNumberFromString(mobile)?.formatInternational() ?? mobile;

const REGIONAL_INDICATOR_OFFSET = 0x1f1a5;

export const flagOf = (country: string) =>
  String.fromCodePoint(
    ...Array.from(country, (letter) => letter.charCodeAt(0) + REGIONAL_INDICATOR_OFFSET),
  );

/** For running text, where a number that breaks across lines reads wrongly. */
export const formatMobileUnbroken = (mobile: string) =>
  formatMobile(mobile).replace(/ /g, '\u00a0');

import fc from 'fast-check';
import { expect, test } from 'vitest';
import { amountText, currencyExponent, parseAmount, priceOrder } from './money';
import { ticketingLimits } from './ticketType';

const seeded = { seed: 6 };
const price = fc.integer({ min: 0, max: 2 ** 31 - 1 }).map((it) => it * 4);

test.each([
  [1010, 3, 152, 3182],
  [9, 1, 0, 9],
  [10, 1, 1, 11],
  [9, 10, 5, 95],
  [0, 4, 0, 0],
  [ticketingLimits.priceMinor, 10, 5e9, 105e9],
])('%i × %i has a fee of %i and a total of %i', (priceMinor, quantity, feeMinor, totalMinor) => {
  expect(priceOrder([{ priceMinor, quantity }])).toMatchObject({ feeMinor, totalMinor });
});

test('the fee is the nearest unit to 5% of the whole subtotal, with halves going up', () => {
  const line = fc.record({ priceMinor: price, quantity: fc.integer({ min: 1, max: 5 }) });
  const isNearest = (lines) => {
    const { subtotalMinor, feeMinor } = priceOrder(lines);
    const twentiethsOver = BigInt(feeMinor) * 20n - BigInt(subtotalMinor);
    return twentiethsOver > -10n && twentiethsOver <= 10n;
  };
  fc.assert(fc.property(fc.array(line, { maxLength: 2 }), isNearest), seeded);
});

test('each currency has its own exponent', () => {
  expect(['USD', 'JPY', 'KWD', 'HUF'].map(currencyExponent)).toEqual([2, 0, 3, 2]);
});

test.each([
  ['19.99', 'USD', 1999],
  [' 19,9 ', 'EUR', 1990],
  ['.5', 'USD', 50],
  ['20.', 'USD', 2000],
  ['1500', 'JPY', 1500],
  ['١٢٫٥', 'KWD', 12500],
  ['1,500', 'USD', null],
  ['1.5', 'JPY', null],
  ['-5', 'USD', null],
  ['1e3', 'USD', null],
  ['.', 'USD', null],
])('%j typed in %s is %j', (typed, currency, minor) => {
  expect(parseAmount(typed, currency)).toBe(minor);
});

test('an amount survives the trip through the editor', () => {
  const survives = (minor, currency) =>
    parseAmount(amountText(minor, currency), currency) === minor;
  fc.assert(fc.property(price, fc.constantFrom('USD', 'JPY', 'KWD'), survives), seeded);
});

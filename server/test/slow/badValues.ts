import fc from 'fast-check';

/** Stands in the text for JSON that `JSON.stringify` cannot write. */
const RAW = { '<deep>': '['.repeat(20_000) + ']'.repeat(20_000), '<overflow>': '1e999' };

export const toJson = (value) =>
  JSON.stringify(value)?.replace(/"(<\w+>)"/g, (whole, name) => RAW[name] ?? whole);

export const NUMBERS = [
  0,
  -1,
  1.5,
  2 ** 15,
  2 ** 31,
  2 ** 53 - 1,
  -(2 ** 53) + 1,
  1e308,
  5e-324,
  '<overflow>',
];

export const TEXTS = [
  ...[
    '',
    ' ',
    'a\u0000b',
    '\ud800',
    'a\udfffb',
    '%_\\',
    `'"; --`,
    '\r\nx: y',
    '__proto__',
    'constructor',
  ],
  ...['e' + '\u0301'.repeat(3000), 'x'.repeat(5000), '\ufdfa'.repeat(80), '{', 'NaN', '-Infinity'],
  ...['0000-01-01', '9999-12-31', '2027-02-30', '24:00', '+25:00', 'Factory', 'US/Pacific-New'],
  ...[
    '0000-01-01T00:00:00Z',
    '0001-01-01T00:00:00+23:59',
    '9999-12-31T23:59:59-23:59',
    '2027-03-06T23:59:60Z',
  ],
  '00000000-0000-4000-8000-000000000000',
];

const SHAPES = [null, true, [], {}, [null], [[]], { toString: 1 }, { 'a\u0000': 1 }, '<deep>'];

export const BAD_VALUES = [...NUMBERS, ...TEXTS, ...SHAPES];

/** Values that fit a JSON schema in outline, and so reach past validation, with awkward leaves. */
export function fitting(schema, ids) {
  const again = (inner) => fitting(inner, ids);
  const choices = schema.anyOf ?? schema.oneOf;
  if (choices) return fc.oneof(...choices.map(again));
  if (schema.enum || 'const' in schema) return fc.constantFrom(...(schema.enum ?? [schema.const]));
  switch (schema.type) {
    case 'object': {
      const fields = Object.entries(schema.properties ?? {}).map(([key, inner]) => [
        key,
        again(inner),
      ]);
      if (fields.length)
        return fc.record(Object.fromEntries(fields), { requiredKeys: schema.required ?? [] });
      const value = again(schema.additionalProperties || {});
      return fc.dictionary(again(schema.propertyNames ?? { type: 'string' }), value, {
        maxKeys: 2,
      });
    }
    case 'array':
      return fc.array(again(schema.items ?? {}), { maxLength: 3 });
    case 'integer':
    case 'number':
      return fc.constantFrom(1, schema.minimum ?? -1e15, schema.maximum ?? 1e15);
    case 'boolean':
      return fc.boolean();
    case 'string': {
      const matching = [...TEXTS, ...ids, '22:00', 'USD'].filter((text) =>
        RegExp(schema.pattern ?? '').test(text),
      );
      return fc.oneof(
        fc.constantFrom('x', ...matching),
        fc.string({ unit: 'binary' }),
        fc.constantFrom(...ids),
      );
    }
    default:
      return fc.constantFrom(...BAD_VALUES);
  }
}

/** Copies of `value`, each with one part of it, at any depth, swapped for one of `swaps`. */
export function* withOnePartSwapped(value, swaps) {
  yield* swaps;
  if (value === null || typeof value !== 'object') return;
  for (const [key, part] of Object.entries(value)) {
    for (const swapped of withOnePartSwapped(part, swaps)) {
      yield Object.assign(Array.isArray(value) ? [...value] : { ...value }, { [key]: swapped });
    }
  }
}

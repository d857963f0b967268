import { IANAZone } from 'luxon';
import * as z from 'zod';
import { limits } from './limits';
import { normaliseMobile } from './phone';
import { problemOf } from './problems';
import { fitsLength, isStorable, looksEmpty } from './text';

z.config({ customError: problemOf });

export const idField = z.guid().toLowerCase();
export const idParams = z.object({ id: idField });

const inStorableYears = (text: string) => text >= '1900' && text < '2200';

/** An instant in a request; replies use `instantSchema`. */
export const instantField = z.iso.datetime({ offset: true }).refine(inStorableYears, 'invalid');
export const dateField = z.iso.date().refine(inStorableYears, 'invalid');
export const instantSchema = z.iso.datetime();

export const timeZoneField = z
  .string()
  .max(64)
  .regex(/^[A-Za-z][\w+\-/]*$/)
  .refine((zone) => IANAZone.isValidZone(zone), 'invalid');

/** Text that may be empty, trimmed and counted in graphemes. */
export const textField = (maxLength: number) =>
  z
    .string()
    .overwrite((text) => (looksEmpty(text) ? '' : text.replace(/\r\n?/g, '\n').trim()))
    .refine(isStorable, 'invalid')
    .refine((text) => fitsLength(text, maxLength), `too_long:${maxLength}`)
    .meta({ description: `At most ${maxLength} characters as a reader counts them` });

export const requiredTextField = (maxLength: number) => textField(maxLength).min(1);

/** One required line, such as a name or title. */
export const lineField = (maxLength: number) =>
  requiredTextField(maxLength).overwrite((text) => text.replace(/[^\S\u3000]+/g, ' '));

export const mobileField = z
  .string()
  .min(1)
  .max(64)
  .overwrite((typed) => normaliseMobile(typed) ?? typed)
  .refine((number) => normaliseMobile(number) !== null, 'invalid_mobile')
  .meta({ description: 'A number with its country code, in any usual spelling' });

export const emailField = z
  .string()
  .trim()
  .toLowerCase()
  .min(1)
  .max(254)
  .regex(/^[^\s@,;:<>()"\\]+@(?:[^\s@,;:<>()"\\.]+\.)+[^\s@,;:<>()"\\.]{2,}$/, 'invalid_email')
  .refine(isStorable, 'invalid_email');

export const latField = z.number().min(-90).max(90);
export const lngField = z.number().min(-180).max(180);

// A query holds only strings, while a typed client passes the value itself.
export const queryNumber = (schema: z.ZodNumber) =>
  z.union([z.number(), z.string().trim().min(1).transform(Number)]).pipe(schema);

export const queryFlag = z.union([z.boolean(), z.stringbool()]);

export const queryList = <Item extends string>(item: z.ZodType<Item, Item>) =>
  z.union([
    z.array(item),
    z
      .string()
      .transform((text) => text.split(',').flatMap((each) => each.trim().toLowerCase() || []))
      .pipe(z.array(item as z.ZodType<Item, string>)),
  ]);

/** Spread into a list's query. */
export const pageFields = {
  cursor: z.string().max(4096).optional(),
  limit: queryNumber(z.int().min(1).max(limits.maxPage)).default(limits.defaultPage),
};
export const pageQuery = z.object(pageFields);

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** Spread into a query that takes an area; the server reads it back with `areaOf`. */
export const areaFields = {
  lat: queryNumber(latField).optional(),
  lng: queryNumber(lngField).optional(),
  radiusKm: queryNumber(z.number().min(limits.minRadiusKm).max(limits.maxRadiusKm)).default(
    limits.defaultRadiusKm,
  ),
};

export interface Position {
  lat: number;
  lng: number;
}

export interface Area extends Position {
  radiusKm: number;
}

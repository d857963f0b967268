import { doublePrecision, index, pgTable, text } from 'drizzle-orm/pg-core';

/** Rows of the GeoNames postcode files that the operator imported. Keys are folded for search. */
export const postcodes = pgTable(
  'postcodes',
  {
    countryCode: text().notNull(),
    code: text().notNull(),
    codeKey: text().notNull(),
    name: text().notNull(),
    nameKey: text().notNull(),
    region: text(),
    /** Tells apart villages that share a name and a region. */
    district: text(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
  },
  (table) => [
    index().on(table.codeKey.op('text_pattern_ops')),
    index().on(table.nameKey.op('text_pattern_ops')),
  ],
);

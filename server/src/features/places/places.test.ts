import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { describe, expect, test } from 'vitest';
import { signUpOrganiser } from '../../../test/builders/accounts';
import { createVenue } from '../../../test/builders/venues';
import { startTestServer } from '../../../test/testServer';
import { importPostcodesCommand } from './importPostcodes';

const server = await startTestServer();
const visitor = server.connect();

const search = async (q?) => (await visitor.searchPlaces({ query: { q } })).items;
const shown = (places) => places.map((it) => [it.name, it.region, it.country].join(', '));

test.each([
  ['san francisco', 'San Francisco, California, United States'],
  ['  SANFRANCISCO ', 'San Francisco, California, United States'],
  ['sao paulo', 'São Paulo, São Paulo, Brazil'],
  ['LODZ', 'Łódź, Łódź Voivodeship, Poland'],
  ['istanbul', 'Istanbul, Istanbul, Turk'],
  ['new york', 'New York City, New York, United States'],
  ['lond', 'London, England, United Kingdom'],
  ['bath', 'Bath, England, United Kingdom'],
  ['London, Ontario', 'London, Ontario, Canada'],
  ['paris tx', 'Paris, Texas, United States'],
  ['Portland, Maine, USA', 'Portland, Maine, United States'],
  ['saint louis mo', 'St. Louis, Missouri, United States'],
  ['02134', '02134 Allston, Massachusetts, United States'],
  ['94110-1234', '94110 San Francisco, California, United States'],
  ['９４１１０', '94110 San Francisco, California, United States'],
  ['m5v 3l9', 'M5V Downtown Toronto, Ontario, Canada'],
  ['500 Valencia St, San Francisco, CA 94110', '94110 San Francisco, California, United States'],
  ['12 Rue Oberkampf, Paris', 'Paris, Île-de-France, France'],
])('%s finds %s first', async (typed, expected) => {
  const [first] = shown(await search(typed));
  expect(first.replace('Türk', 'Turk')).toContain(expected);
});

test('namesakes come largest first', async () => {
  expect(shown(await search('portland')).slice(0, 2)).toEqual([
    'Portland, Oregon, United States',
    'Portland, Maine, United States',
  ]);
});

test.each(['zzqqxx', '%', "' or 1=1 --", '\\'])('%s finds nothing', async (typed) => {
  expect(await search(typed)).toEqual([]);
});

test('with no text, the towns that have the most venues', async () => {
  expect(await search()).toEqual([]);
  const organiser = await signUpOrganiser(server);
  const [soho, shoreditch] = [
    { lat: 51.513, lng: -0.134 },
    { lat: 51.526, lng: -0.078 },
  ];
  for (const position of [{}, soho, shoreditch]) await createVenue(organiser, position);
  expect(await search()).toMatchObject([
    { name: 'London', venueCount: 2 },
    { name: 'San Francisco', venueCount: 1 },
  ]);
});

describe('import-postcodes', () => {
  const row = (country, code, name, region, lat, lng) =>
    [country, code, name, region, '', '', '', '', '', lat, lng, 4].join('\t');

  async function importLines(...lines) {
    await mkdir(server.scratchDir, { recursive: true });
    const file = join(server.scratchDir, 'postcodes.txt');
    await writeFile(file, lines.join('\r\n'));
    return importPostcodesCommand.run(server.context(), [file]);
  }

  const munich = [
    row('DE', '80331', 'München', 'Bayern', 48.13, 11.57),
    row('DE', '80333', 'München', 'Bayern', 48.15, 11.57),
  ];

  test('adds postcodes and local names, and a second import replaces the first', async () => {
    await importLines(row('DE', '99999', 'Altdorfhausen', 'Bayern', 49, 11));
    const said = await importLines(
      `\ufeff${munich[0]}`,
      munich[1],
      '',
      row('GB', 'SW1A', 'Westminster', 'England', 51.5, -0.14),
      row('GB', 'GY1', 'Nowhere', '', '', ''),
    );
    expect(said).toBe('Imported 3 postcodes for DE, GB.');
    expect(shown(await search('80331 germany'))).toEqual(['80331 München, Bayern, Germany']);
    expect(shown(await search('sw1a 1aa'))).toEqual(['SW1A Westminster, England, United Kingdom']);
    expect((await search('munchen'))[0]).toMatchObject({ name: 'München', lat: 48.14 });
    expect(await search('Altdorfhausen')).toEqual([]);
  });

  test('a file in another format names its line and changes nothing', async () => {
    await importLines(...munich);
    const other = row('DE', '10115', 'Berlin', 'Berlin', 52.5, 13.4);
    await expect(importLines(other, 'PK\u0003\u0004')).rejects.toThrow(/Line 2 /);
    await expect(importLines()).rejects.toThrow(/no postcodes/);
    await expect(importPostcodesCommand.run(server.context(), ['/absent'])).rejects.toThrow(/read/);
    expect(shown(await search('80333'))).toContain('80333 München, Bayern, Germany');
  });
});

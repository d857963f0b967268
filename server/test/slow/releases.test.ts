// Every release must open the data of every release before it. `npm run fixture` adds this one's.
import { execFileSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { readFile, truncate } from 'node:fs/promises';
import { join } from 'node:path';
import { brotliDecompressSync } from 'node:zlib';
import { describe, expect, test } from 'vitest';
import { openEmbeddedStore } from '../../src/adapters/database/embedded';
import { openPostgresStore } from '../../src/adapters/database/postgres';
import { serverPath } from '../../src/core/paths';
import { hasS3 } from '../bucket';
import { createPost } from '../builders/feed';
import { uploadPhoto } from '../builders/media';
import {
  bucketSettings,
  embeddedSettings,
  fileFrom,
  operate,
  postgresSettings,
  register,
  serve,
  temporaryFolder,
} from '../installation';
import { openApp, replay } from '../release/replies';
import { runCommand } from '../serverProcess';
import { onPostgres } from '../testStore';

const fixtures = readdirSync(serverPath('test/release')).filter((name) => name.endsWith('.tar.br'));

async function unpack(fixture) {
  const folder = await temporaryFolder();
  const input = brotliDecompressSync(await readFile(serverPath('test/release', fixture)));
  execFileSync('tar', ['-x'], { cwd: folder, input });
  return folder;
}

/** Rows that tie in a list's order may change places when their table is written anew. */
const withListsById = (reads) =>
  JSON.parse(JSON.stringify(reads), (_, value) =>
    Array.isArray(value) && value[0]?.id
      ? value.toSorted((a, b) => a.id.localeCompare(b.id))
      : value,
  );

async function expectSameAnswers(folder, { DATA_DIR, DATABASE_URL }) {
  const { now, reads } = JSON.parse(await readFile(join(folder, 'answers.json'), 'utf8'));
  const store = await (DATABASE_URL
    ? openPostgresStore(DATABASE_URL)
    : openEmbeddedStore(join(DATA_DIR, 'database')));
  const world = await openApp(store, DATA_DIR, now);
  try {
    expect(withListsById(await replay(world, reads))).toMatchObject(withListsById(reads));
    // Sequences must carry on from where they stood.
    const author = { api: world.connect(reads.find(({ name }) => name === 'getFeed').token) };
    const { asOf } = await author.api.getFeed();
    await createPost(author);
    expect((await author.api.getFeed()).asOf).toBeGreaterThan(asOf);
  } finally {
    await world.close();
  }
}

describe.each(fixtures)('release %s', (fixture) => {
  test('its data folder opens', async () => {
    const folder = await unpack(fixture);
    await expectSameAnswers(folder, { DATA_DIR: join(folder, 'data') });
  });

  test.each([
    ['the embedded store', embeddedSettings],
    ...(onPostgres ? [['PostgreSQL', postgresSettings]] : []),
  ])('its backup restores into %s', async (_, makeSettings) => {
    const [folder, settings] = [await unpack(fixture), await makeSettings()];
    await operate(settings, 'restore', join(folder, 'backup'));
    await expectSameAnswers(folder, settings);
  });
});

test.runIf(onPostgres && hasS3)(
  'a running embedded server moves to PostgreSQL and S3',
  async () => {
    const [from, folder] = [await embeddedSettings(), await temporaryFolder()];
    const to = { ...(await postgresSettings()), ...(await bucketSettings()) };
    const [whole, cut, again] = ['whole', 'cut', 'again'].map((name) => join(folder, name));
    const refusalOf = async (settings, ...args) => (await runCommand(args, settings)).stderr;

    const old = await serve(from);
    const sam = await register(() => old);
    const photo = await uploadPhoto(sam);
    const post = await createPost(sam, {
      text: 'Line one\n"two" \\N 🎉\u2028ليلة',
      mediaIds: [photo.id],
    });
    await operate(from, 'backup', whole);
    expect(await refusalOf(from, 'backup', whole)).toMatch(/is not empty/);

    await operate(from, 'backup', cut);
    await truncate(join(cut, 'tables/posts.jsonl'));
    expect(await refusalOf(to, 'restore', cut)).toMatch(/damaged: posts has 0 rows, not 1/);
    expect(await refusalOf(to, 'restore', folder)).toMatch(/not a finished backup/);

    await operate(to, 'restore', whole);
    expect(await refusalOf(to, 'restore', whole)).toMatch(/This store is in use/);
    await operate(to, 'backup', again);
    const contents = (name) =>
      execFileSync('sh', ['-c', 'sort tables/*; cksum files/*/*'], { cwd: name }).toString();
    expect(contents(again)).toBe(contents(whole));

    const moved = await serve(to);
    const { text } = await moved.connect(sam.token).getPost({ params: { id: post.id } });
    expect(text).toBe(post.text);
    expect(await fileFrom(moved, photo.url)).toEqual(await fileFrom(old, photo.url));
  },
);

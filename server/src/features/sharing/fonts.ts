import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import type { FastifyReply } from 'fastify';
import { DAY, SECOND } from '../../core/clock';

const { resolve } = createRequire(import.meta.url);

const FILES = {
  'regular.ttf': '@expo-google-fonts/figtree/400Regular/Figtree_400Regular.ttf',
  'bold.ttf': '@expo-google-fonts/figtree/700Bold/Figtree_700Bold.ttf',
};

export async function sendFont(name: keyof typeof FILES, reply: FastifyReply) {
  const font = await readFile(resolve(FILES[name]));
  return reply
    .type('font/ttf')
    .header('cache-control', `public, max-age=${(30 * DAY) / SECOND}`)
    .send(font);
}

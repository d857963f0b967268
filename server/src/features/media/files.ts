import type { MediaFileName } from '@nightlife/contract';
import { sql } from 'drizzle-orm';
import parseRange from 'range-parser';
import { DAY, SECOND } from '../../core/clock';
import type { Context } from '../../core/context';
import { statement } from '../../core/database/statement';
import type { Http } from '../../core/http/route';
import type { ByteRange } from '../../core/ports/storage';
import { found, notFound } from '../../core/refusal';
import { storageKey } from './prepared';
import { storageFault } from './refusals';

/** Private, because a proxy or CDN would go on handing out a photo after its deletion. */
const CACHING = `private, max-age=${DAY / SECOND}, immutable`;

const readStatus = statement<{ fileKey: string }, { status: string }>(
  ({ fileKey }) => sql`select status from media where file_key = ${fileKey}`,
);

/** HTTP lets a server answer a malformed or multiple range with the whole file. */
function rangeOf(header: string, size: number): ByteRange | 'unsatisfiable' | undefined {
  const ranges = parseRange(size, header, { combine: true });
  if (ranges === -1) return 'unsatisfiable';
  return ranges !== -2 && ranges.type === 'bytes' && ranges.length === 1 ? ranges[0] : undefined;
}

export async function serveFile(
  ctx: Context,
  { fileKey, name }: { fileKey: string; name: MediaFileName },
  { request, reply }: Http,
) {
  // The row decides, not storage: a deleted upload is gone at once, even while its files linger.
  const isVideo = name === 'video.mp4';
  const { status } = found((await readStatus(ctx.db, { fileKey }))[0], 'file');
  if (isVideo && status !== 'ready') throw notFound('file');

  const { storage } = ctx.ports;
  const key = storageKey(fileKey, name);
  const refuse = (error: unknown) => Promise.reject(storageFault(ctx, error));
  const etag = `"${fileKey}-${name}"`;
  const answer = (code: number) =>
    reply.code(code).headers({
      'content-type': isVideo ? 'video/mp4' : 'image/jpeg',
      'cache-control': CACHING,
      'accept-ranges': 'bytes',
      'cross-origin-resource-policy': 'cross-origin',
      'x-content-type-options': 'nosniff',
      'x-robots-tag': 'noindex',
      etag,
    });
  if (request.headers['if-none-match']?.includes(etag)) return answer(304).send();

  const asked = request.headers.range;
  const size = asked ? found(await storage.sizeOf(key).catch(refuse), 'file') : 0;
  const range = asked ? rangeOf(asked, size) : undefined;
  if (range === 'unsatisfiable')
    return reply.code(416).header('content-range', `bytes */${size}`).send();

  const { body, length } = found(await storage.read(key, range).catch(refuse), 'file');
  if (range) reply.header('content-range', `bytes ${range.start}-${range.end}/${size}`);
  return answer(range ? 206 : 200)
    .header('content-length', length)
    .send(body);
}

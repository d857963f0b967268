import { createHash } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { limits } from '@nightlife/contract';
import type { FastifyRequest } from 'fastify';
import { MINUTE } from '../../core/clock';
import { invalidField, Refusal } from '../../core/refusal';
import { fileTooLarge, isDiskFault, unsupportedFile } from './refusals';
import { sniff, SNIFFED_BYTES, type FileFormat } from './sniff';

export interface ReceivedFile {
  path: string;
  format: FileFormat;
  bytes: number;
  contentHash: string;
}

/** Room in a request's length for the form around the file. */
const FORM_BYTES = 64 * 1024;
const STALLED_AFTER = MINUTE;

export const FORM_LIMITS = { fileSize: Infinity, fields: 20, fieldSize: 1024, parts: 21 };

const noFile = () => invalidField('file', 'required', 'Send a form with one whole part, "file".');

function checkSize(format: FileFormat, bytes: number): void {
  const limit = format === 'video' ? limits.videoBytes : limits.photoBytes;
  if (bytes > limit) throw fileTooLarge(format === 'video' ? 'video' : 'photo', limit);
}

function formatOf(head: Buffer): FileFormat {
  const format = sniff(head);
  if (!format) throw unsupportedFile();
  return format;
}

async function save(file: Readable, path: string, leastBytes: number, onChunk: () => void) {
  const hash = createHash('sha256');
  let head = Buffer.alloc(0);
  let format: FileFormat | undefined;
  let bytes = 0;
  async function* inspect(chunks: AsyncIterable<Buffer>) {
    for await (const chunk of chunks) {
      onChunk();
      bytes += chunk.length;
      if (!format) {
        head = Buffer.concat([head, chunk], Math.min(bytes, SNIFFED_BYTES));
        if (head.length === SNIFFED_BYTES) format = formatOf(head);
      }
      if (format) checkSize(format, Math.max(bytes, leastBytes));
      hash.update(chunk);
      yield chunk;
    }
  }
  await pipeline(inspect(file), createWriteStream(path));
  return { path, format: format ?? formatOf(head), bytes, contentHash: hash.digest('hex') };
}

/** Streams the form's file to `path`, and refuses as soon as its first bytes or size call for it. */
export async function receiveFile(request: FastifyRequest, path: string): Promise<ReceivedFile> {
  const { raw, headers } = request;
  if (!request.isMultipart() || raw.destroyed) throw noFile();
  const leastBytes = Number(headers['content-length'] ?? 0) - FORM_BYTES;
  const stall = setTimeout(() => raw.destroy(), STALLED_AFTER);
  try {
    const part = await request.file();
    if (part?.fieldname !== 'file') throw noFile();
    return await save(part.file, path, leastBytes, () => stall.refresh());
  } catch (error) {
    throw error instanceof Refusal || isDiskFault(error) ? error : noFile();
  } finally {
    clearTimeout(stall);
    // Most clients read the answer only after they have sent everything.
    raw.unpipe().resume();
  }
}

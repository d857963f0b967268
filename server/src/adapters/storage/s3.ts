import { openAsBlob } from 'node:fs';
import { Readable } from 'node:stream';
import type { ReadableStream } from 'node:stream/web';
import { AwsV4Signer } from 'aws4fetch';
import { MINUTE, SECOND } from '../../core/clock';
import type { Storage } from '../../core/ports/storage';

export interface S3Settings {
  /** The bucket's own address: `https://HOST/BUCKET` or `https://BUCKET.HOST`. */
  url: string;
  accessKeyId: string;
  secretAccessKey: string;
  region?: string;
}

const ANSWER_WITHIN = 15 * SECOND;
const SLOWEST_BYTES_PER_MS = (30 * 1024 * 1024) / MINUTE;

interface Call {
  headers?: Record<string, string>;
  body?: Blob;
}

const XML_ESCAPES: Record<string, string> = { amp: '&', lt: '<', gt: '>', quot: '"', apos: "'" };

const textsOf = (xml: string, tag: string) =>
  [...xml.matchAll(new RegExp(`<${tag}>([^<]+)</${tag}>`, 'g'))].map(([, text = '']) =>
    text.replace(/&(\w+);/g, (whole, name: string) => XML_ESCAPES[name] ?? whole),
  );

export function s3Storage({ url, region = 'us-east-1', ...credentials }: S3Settings): Storage {
  const bucket = url.replace(/\/+$/, '');
  const pathOf = (key: string) => `/${key.split('/').map(encodeURIComponent).join('/')}`;

  async function send(method: string, path: string, { headers, body }: Call = {}) {
    const request = { method, url: bucket + path, headers, service: 's3', region };
    const signed = await new AwsV4Signer({ ...request, ...credentials }).sign();
    // The deadline is for the answer's start: a slow phone may take long over a video's body.
    const deadline = new AbortController();
    const allowed = ANSWER_WITHIN + (body?.size ?? 0) / SLOWEST_BYTES_PER_MS;
    const timer = setTimeout(() => deadline.abort(), allowed);
    return fetch(signed.url, {
      method,
      headers: signed.headers,
      body,
      signal: deadline.signal,
      // To be able to follow a redirect, fetch would keep the whole body in memory.
      redirect: 'error',
      window: null,
    }).finally(() => clearTimeout(timer));
  }

  async function succeeded(response: Response): Promise<Response> {
    if (response.ok) return response;
    const [code = 'no code'] = textsOf(await response.text(), 'Code');
    throw new Error(`The bucket answered ${response.status} (${code})`);
  }

  async function unlessAbsent(response: Response): Promise<Response | null> {
    if (response.status !== 404) return succeeded(response);
    await response.body?.cancel();
    return null;
  }

  const lengthOf = (response: Response) => Number(response.headers.get('content-length'));

  return {
    async write(key, localPath) {
      await send('PUT', pathOf(key), { body: await openAsBlob(localPath) }).then(succeeded);
    },

    async read(key, range) {
      const headers = range && { range: `bytes=${range.start}-${range.end}` };
      const response = await send('GET', pathOf(key), { headers }).then(unlessAbsent);
      if (!response) return null;
      return {
        body: Readable.fromWeb(response.body as ReadableStream),
        length: lengthOf(response),
      };
    },

    async sizeOf(key) {
      const response = await send('HEAD', pathOf(key)).then(unlessAbsent);
      return response && lengthOf(response);
    },

    async remove(key) {
      await send('DELETE', pathOf(key)).then(unlessAbsent);
    },

    async *list() {
      let token: string | undefined;
      do {
        const from = token ? `&continuation-token=${encodeURIComponent(token)}` : '';
        const page = await (await send('GET', `/?list-type=2${from}`).then(succeeded)).text();
        yield* textsOf(page, 'Key');
        [token] = textsOf(page, 'NextContinuationToken');
      } while (token);
    },
  };
}

import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { notFound } from '../refusal';
import type { Settings } from '../settings';
import { webAppPolicy } from './securityHeaders';

const PREFIX = '/app';

/** Metro puts a hash of the content in the name, so such a file never changes. */
const HASHED_NAME = /[.-][0-9a-f]{32}(@\d+x)?\.\w+$/;

/** The paths of screens have no extension. */
const FILE_PATH = /^[^?]*\.\w+(\?|$)/;

export async function serveWebApp(app: FastifyInstance, root: string, settings: Settings) {
  const policy = webAppPolicy(settings);
  app.get('/', (_, reply) => reply.redirect(`${PREFIX}/`));
  app.get(PREFIX, (request, reply) => reply.redirect(request.url.replace(PREFIX, `${PREFIX}/`)));
  await app.register(
    async (web) => {
      await web.register(fastifyStatic, { root, serve: false, cacheControl: false });
      web.get<{ Params: { '*': string } }>('/*', (request, reply) => {
        const file = FILE_PATH.test(request.url) ? request.params['*'] : 'index.html';
        const caching = HASHED_NAME.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache';
        reply.header('content-security-policy', policy).header('cache-control', caching);
        return reply.sendFile(file);
      });
      web.setNotFoundHandler(() => Promise.reject(notFound('file')));
    },
    { prefix: PREFIX },
  );
}

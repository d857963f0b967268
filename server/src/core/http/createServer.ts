import compress from '@fastify/compress';
import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import { limits } from '@nightlife/contract';
import Fastify, { errorCodes, type FastifyInstance, type FastifyServerOptions } from 'fastify';
import { notFound } from '../refusal';
import type { Settings } from '../settings';
import { RequestLog } from './logging';
import { sendRefusal } from './refusals';
import { securityHeaders } from './securityHeaders';
import { serveWebApp } from './webApp';

/** Expo's development server gives the web build an origin of its own. */
const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

/** Fastify with all that holds for every route. */
export async function createServer(
  settings: Settings,
  logger: FastifyServerOptions['logger'],
): Promise<FastifyInstance> {
  const app = Fastify({
    logger,
    logController: new RequestLog(),
    // A request that arrives on an open connection during a shutdown is still answered.
    return503OnClosing: false,
    bodyLimit: limits.jsonBytes,
    trustProxy: settings.trustedProxies ?? false,
    frameworkErrors: sendRefusal,
  });
  app.setErrorHandler(sendRefusal);
  app.setNotFoundHandler(() => Promise.reject(notFound('route')));
  acceptEmptyBodies(app);
  const headers = securityHeaders(settings);
  app.addHook('onRequest', (_, reply, done) => {
    reply.headers(headers);
    done();
  });
  await app.register(cors, {
    origin: LOOPBACK_ORIGIN,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
  });
  await app.register(rateLimit, { global: false });
  await app.register(compress, { encodings: ['br', 'gzip'], globalDecompression: false });
  if (settings.webRoot) await serveWebApp(app, settings.webRoot, settings);
  return app;
}

/** Many clients label a request that has no body: as JSON, or, like axios on Node, as a form. */
function acceptEmptyBodies(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => (body === '' ? done(null) : parseJson(request, body, done)),
  );
  app.addContentTypeParser('*', ({ headers, is404 }, _, done) => {
    const hasBody = Number(headers['content-length']) > 0 || 'transfer-encoding' in headers;
    done(hasBody && !is404 ? new errorCodes.FST_ERR_CTP_INVALID_MEDIA_TYPE() : null);
  });
}

import type { Socket } from 'node:net';
import type { FastifyInstance } from 'fastify';
import { SECOND } from '../core/clock';

/** Less than the 30 s after which most process managers stop waiting. */
const DRAIN_LIMIT = 20 * SECOND;

const IDLE_CHECK_MS = 50;

/** The handlers stay, because npm passes on a Ctrl-C that the terminal has already delivered. */
export const stopRequested = () =>
  new Promise<void>((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));

/**
 * Gives the way to drain: to take no new connections, and to close each open one once its request
 * has been answered. Call it before the server listens.
 */
export function prepareToDrain(app: FastifyInstance): () => Promise<void> {
  const sockets = new Set<Socket>();
  app.server.on('connection', (socket) => {
    sockets.add(socket.once('close', () => sockets.delete(socket)));
  });
  function closeIdle() {
    app.server.closeIdleConnections();
    // Node counts one that has asked nothing yet, such as a browser's spare, as busy.
    for (const socket of sockets) if (socket.bytesRead === 0) socket.destroy();
  }
  return async () => {
    const idleCheck = setInterval(closeIdle, IDLE_CHECK_MS);
    const deadline = setTimeout(() => app.server.closeAllConnections(), DRAIN_LIMIT);
    await app.close();
    clearInterval(idleCheck);
    clearTimeout(deadline);
  };
}

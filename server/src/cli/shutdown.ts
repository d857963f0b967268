import type { FastifyInstance } from 'fastify';
import { SECOND } from '../core/clock';

/** Less than the 30 s after which most process managers stop waiting. */
const DRAIN_LIMIT = 20 * SECOND;

const IDLE_CHECK_MS = 50;

/** The handlers stay, because npm passes on a Ctrl-C that the terminal has already delivered. */
export const stopRequested = () =>
  new Promise<void>((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));

/** Takes no new connections, and closes each open one once its request has been answered. */
export async function drain(app: FastifyInstance): Promise<void> {
  const idleCheck = setInterval(() => app.server.closeIdleConnections(), IDLE_CHECK_MS);
  const deadline = setTimeout(() => app.server.closeAllConnections(), DRAIN_LIMIT);
  await app.close();
  clearInterval(idleCheck);
  clearTimeout(deadline);
}

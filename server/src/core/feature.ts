import type { FastifyInstance } from 'fastify';
import type { Clock } from './clock';
import type { Context, Reactions } from './context';
import type { Store } from './database/database';
import type { Route } from './http/route';

/** What outlives a request. */
export interface Runtime {
  app: FastifyInstance;
  clock: Clock;
  store: Store;
  /** A context with no viewer, at this moment. */
  context(): Context;
  runSweeps(): Promise<void>;
}

export interface OperatorCommand {
  /** Such as `grant-organiser <number>`. An argument named `file` arrives as an absolute path. */
  usage: string;
  summary: string;
  /** Gives the text to print. */
  run(ctx: Context, args: (string | undefined)[]): Promise<string>;
}

export interface Feature {
  routes?: Route[];
  reactions?: Reactions;
  /** Due work. Each runs about once a minute, maybe on several servers at once. */
  sweeps?: ((ctx: Context) => Promise<unknown>)[];
  commands?: OperatorCommand[];
  /** For state that lives as long as the server, with the routes that need it. */
  start?(runtime: Runtime): Route[] | Promise<Route[]>;
}

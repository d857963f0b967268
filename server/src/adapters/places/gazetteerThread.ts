import { Worker } from 'node:worker_threads';
import { MINUTE } from '../../core/clock';
import { workerPath } from '../../core/paths';
import type { Gazetteer } from './gazetteer';

/** The lists take over 100 MB, which an idle server gives back. */
const IDLE_LIFETIME = 15 * MINUTE;

interface Thread {
  worker: Worker;
  /** The worker answers in the order asked. */
  waiting: { resolve(answer: never): void; reject(fault: unknown): void }[];
  idle: NodeJS.Timeout;
}

let running: Thread | undefined;

function start(): Thread {
  const worker = new Worker(workerPath('gazetteer'));
  const waiting: Thread['waiting'] = [];
  function stop(fault: unknown) {
    if (running?.worker === worker) running = undefined;
    for (const { reject } of waiting.splice(0)) reject(fault);
    void worker.terminate();
  }
  worker.on('error', stop);
  worker.on('message', (answer) => {
    waiting.shift()?.resolve(answer as never);
    if (!waiting.length) worker.unref();
  });
  const idle = setTimeout(stop, IDLE_LIFETIME, new Error('The gazetteer did not answer'));
  return { worker, waiting, idle: idle.unref() };
}

/** Starts the thread at the first question, so that it delays neither start-up nor any request. */
export function askGazetteer<Question extends keyof Gazetteer>(
  question: Question,
  input: Parameters<Gazetteer[Question]>[0],
): Promise<ReturnType<Gazetteer[Question]>> {
  const { worker, waiting, idle } = (running ??= start());
  idle.refresh();
  worker.ref();
  worker.postMessage([question, input]);
  return new Promise((resolve, reject) => waiting.push({ resolve, reject }));
}

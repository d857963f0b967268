import { fork } from 'node:child_process';
import type { RefusalBody } from '@nightlife/contract';
import { workerPath } from '../../core/paths';
import { Refusal } from '../../core/refusal';
import { damagedFile, isDiskFault } from './refusals';

type Outcome<Result> = { result: Result } | { refusal: RefusalBody } | { fault: string };

/** How a decoder dies on a bad file, as against being stopped or running out of memory. */
const CRASHES = ['SIGSEGV', 'SIGABRT', 'SIGFPE'];

interface Bounds {
  timeoutMs: number;
  signal?: AbortSignal;
}

/**
 * Runs one job in a process of its own, so a decoder that blocks, leaks or crashes on a strange
 * file takes nothing else with it, and its memory is returned when it ends.
 */
export function runInWorker<Result>(name: string, job: object, { timeoutMs, signal }: Bounds) {
  return new Promise<Result>((resolve, reject) => {
    const child = fork(workerPath(name), {
      execArgv: [],
      stdio: ['ignore', 'ignore', 'pipe', 'ipc'],
      timeout: timeoutMs,
      killSignal: 'SIGKILL',
      signal,
    });
    let outcome: Outcome<Result> | undefined;
    let complaint = '';
    child.stderr?.on('data', (text: Buffer) => (complaint = (complaint + text).slice(-2000)));
    child.on('message', (message: Outcome<Result>) => {
      outcome = message;
      child.kill('SIGKILL');
    });
    child.on('error', reject);
    child.on('close', (code, endedBy) => {
      if (!outcome && CRASHES.includes(endedBy ?? '')) return reject(damagedFile());
      outcome ??= { fault: `The ${name} worker ended with ${endedBy ?? code}: ${complaint}` };
      if ('result' in outcome) resolve(outcome.result);
      else if ('fault' in outcome) reject(new Error(outcome.fault));
      else
        reject(new Refusal(outcome.refusal.code, outcome.refusal.message, outcome.refusal.details));
    });
    child.send(job);
  });
}

function outcomeOf(error: unknown): Outcome<never> {
  if (isDiskFault(error)) return { fault: String(error) };
  const { code, message, details } = error instanceof Refusal ? error : damagedFile();
  return { refusal: { code, message, details } };
}

/** The worker's side of `runInWorker`. */
export function serveJob<Job>(work: (job: Job) => Promise<unknown>): void {
  process.on('disconnect', () => process.kill(process.pid, 'SIGKILL'));
  process.on('uncaughtException', (error) => process.send?.(outcomeOf(error)));
  process.on('message', (job) => {
    void work(job as Job)
      .then((result) => ({ result: result ?? null }), outcomeOf)
      .then((outcome) => process.send?.(outcome));
  });
}

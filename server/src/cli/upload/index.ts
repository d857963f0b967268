import { creditField, limits } from '@nightlife/contract';
import { SingleBar } from 'cli-progress';
import { Command, InvalidArgumentError, Option } from 'commander';
import { OperatorError } from '../../core/operatorError';
import { deliver, reasonFor, type Delivery } from './deliver';
import { readFolder, type Shot } from './folder';
import { httpClient } from './httpClient';
import { signInByCode } from './signIn';
import { printable, summarise } from './summary';

interface Options {
  server: string;
  mobile?: string;
  credit?: string;
  parallel: number;
}

const MAX_PARALLEL = 16;

function parseEventId(text: string): string {
  const id = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/i.exec(text)?.[0];
  if (!id) throw new InvalidArgumentError("Give the event's id, or its shared link.");
  return id;
}

function parseServer(text: string): string {
  const url = URL.parse(text.includes('://') ? text : `https://${text.trim()}`);
  if (!url?.protocol.startsWith('http')) {
    throw new InvalidArgumentError('Give an address like https://nightlife.example.');
  }
  return url.origin;
}

function parseCredit(text: string): string {
  const { data } = creditField.safeParse(text);
  if (data !== undefined) return data;
  throw new InvalidArgumentError(`Use at most ${limits.nameLength} characters.`);
}

function parseParallel(text: string): number {
  const count = Number(text);
  if (Number.isInteger(count) && count >= 1 && count <= MAX_PARALLEL) return count;
  throw new InvalidArgumentError(`Give a whole number from 1 to ${MAX_PARALLEL}.`);
}

async function deliverWithBar(delivery: Delivery, shots: Shot[]) {
  const bar = new SingleBar({ format: '[{bar}] {value}/{total} {note}' });
  bar.start(shots.length, 0, { note: '' });
  const outcomes = await deliver(
    {
      ...delivery,
      onOutcome: ({ name }) => bar.increment({ note: printable(name) }),
      onWait: (seconds) => bar.update({ note: `waiting ${seconds} s for the upload limit` }),
    },
    shots,
  );
  bar.stop();
  return outcomes;
}

async function upload(eventId: string, folder: string, { server, mobile, ...options }: Options) {
  const { shots, skipped } = await readFolder(folder);
  if (!shots.length) throw new OperatorError(`There are no photos or videos in ${folder}.`);
  const visitor = httpClient(server);
  await visitor.getHealth().catch((error: unknown) => {
    throw new OperatorError(`${reasonFor(error)} Is ${server} right? Set it with --server.`);
  });

  const api = httpClient(server, await signInByCode(visitor, mobile));
  try {
    const params = { id: eventId };
    // Asking about no files still refuses, with its reason, someone who may not upload now.
    await api.findGalleryFiles({ params, body: { hashes: [] } });
    const gallery = await api.getGalleryOutline({ params });
    console.error(`Adding ${shots.length} files to ${printable(gallery.title)}.`);
    const outcomes = await deliverWithBar({ api, eventId, ...options }, shots);
    console.log(`${summarise(outcomes, skipped)}\n${gallery.shareUrl}`);
    if (outcomes.some(({ result }) => result === 'failed')) process.exitCode = 1;
  } finally {
    await api.signOut().catch(() => undefined);
  }
}

export const uploadCommand = new Command('upload')
  .description("add a folder's photos and videos to an event's gallery; safe to run again")
  .argument('<event>', "the event's id or shared link", parseEventId)
  .argument('<folder>', 'read with the folders inside it')
  .addOption(
    new Option('--server <url>', "the server's address")
      .env('NIGHTLIFE_URL')
      .default(`http://127.0.0.1:${process.env.PORT ?? 4000}`)
      .argParser(parseServer),
  )
  .option('--mobile <number>', 'the number to sign in with; asked for if left out')
  .option('--credit <text>', 'shown under each item in place of your name', parseCredit)
  .option('--parallel <count>', 'how many files to send at once', parseParallel, 4)
  .action(upload);

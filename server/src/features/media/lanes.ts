import { availableParallelism } from 'node:os';
import PQueue from 'p-queue';

export type Lane = <Result>(work: () => Promise<Result>) => Promise<Result>;

/** How much of each kind of work one server does at once. The rest waits its turn. */
export interface Lanes {
  photos: Lane;
  heavyPhotos: Lane;
  videos: Lane;
  /** Keeps one account's batch from filling the scratch disk, or the queue ahead of others. */
  ofAccount(userId: string): Lane;
}

const MOST_PHOTOS = 4;
const VIDEOS = 2;
const UPLOADS_PER_ACCOUNT = 8;

function laneOf(queue: PQueue): Lane {
  return (work) => queue.add(work);
}

export function createLanes(): Lanes {
  // sharp shares Node's thread pool with all file access, which must keep a thread.
  const spareThreads = Math.max(1, (Number(process.env.UV_THREADPOOL_SIZE) || 4) - 1);
  const concurrency = Math.min(availableParallelism(), spareThreads, MOST_PHOTOS);
  const photos = laneOf(new PQueue({ concurrency }));
  const oneAtATime = laneOf(new PQueue({ concurrency: 1 }));
  const accounts = new Map<string, PQueue>();

  function queueOf(userId: string): PQueue {
    const queue = new PQueue({ concurrency: UPLOADS_PER_ACCOUNT });
    accounts.set(userId, queue);
    return queue.once('idle', () => accounts.delete(userId));
  }

  return {
    photos,
    heavyPhotos: (work) => oneAtATime(() => photos(work)),
    videos: laneOf(new PQueue({ concurrency: VIDEOS })),
    ofAccount: (userId) => laneOf(accounts.get(userId) ?? queueOf(userId)),
  };
}

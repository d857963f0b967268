import { limits, type Area, type FeedFilter } from '@nightlife/contract';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useOnline } from '@/hooks/data';
import { api } from '@/services/api';
import { listenToFeed } from '@/services/api/feedStream';
import { findEntity, removeEntity } from '@/services/cache';
import { pinPosts, postRef } from '@/services/cache/posts';

function onAppState(listener: () => void) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

const isAwake = () => AppState.currentState !== 'background';

const NONE: string[] = [];

/** The ids of posts made since the page marked `since` was read, oldest first. */
export function useLiveFeed(filter: FeedFilter, area: Area | null, since: number | undefined) {
  const online = useOnline();
  const awake = useSyncExternalStore(onAppState, isAwake);
  const pass = JSON.stringify([filter, area, since]);
  const [heard, setHeard] = useState({ pass, ids: NONE });
  const [isUp, setUp] = useState(true);

  useEffect(() => {
    if (since === undefined || !online || !awake) return;
    const change = (id: string, added: string[]) =>
      setHeard((old) => ({
        pass,
        ids: [...(old.pass === pass ? old.ids : NONE).filter((each) => each !== id), ...added],
      }));
    return listenToFeed(
      { ...area, filter, since },
      {
        onPost: (id) => change(id, [id]),
        onRemoved(id) {
          change(id, []);
          if (findEntity(postRef(id))) removeEntity(id);
        },
        onHealth: setUp,
      },
    );
  }, [pass, filter, area, since, online, awake]);

  /** Puts the posts above the feed, wherever they would rank. */
  async function reveal(ids: string[]) {
    const { items } = await api.getPosts({ query: { ids: ids.slice(-limits.maxPage) } });
    pinPosts(items);
    setHeard((old) => ({ ...old, ids: old.ids.filter((id) => !ids.includes(id)) }));
  }

  return {
    arrivals: heard.pass === pass && online ? heard.ids : NONE,
    isDown: online && !isUp,
    reveal,
  };
}

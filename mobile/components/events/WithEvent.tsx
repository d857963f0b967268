import type { NightEvent } from '@nightlife/contract';
import type { ReactNode } from 'react';
import { Pending, Screen } from '@/components/ui';
import { useEvent } from '@/hooks/events/useEvent';
import { hasCode } from '@/services/api';

interface Props {
  id: string;
  title?: string;
  /** Waits for the server, so that a form does not start from an old copy. */
  fresh?: boolean;
  children: (event: NightEvent) => ReactNode;
}

/** A screen that needs its event, or what stands in while it loads or when it is gone. */
export function WithEvent({ id, title = '', fresh, children }: Props) {
  const query = useEvent(id);
  const waiting = fresh && !query.isFetchedAfterMount;
  if (query.data && !waiting && !hasCode(query.error, 'not_found')) return children(query.data);
  return (
    <Screen title={title} scroll>
      <Pending query={query} />
    </Screen>
  );
}

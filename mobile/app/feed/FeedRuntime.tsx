import { useEffect } from 'react';
import { ReportSheet } from '@/components/moderation/ReportSheet';
import { MediaViewer } from '@/components/viewer/MediaViewer';
import { useNow } from '@/hooks/data';
import { reporting, useSignal, viewing } from '@/hooks/feed/signals';
import { dropEndedSpecials } from '@/services/cache/posts';

function SpecialsClock() {
  const now = useNow('second');
  useEffect(() => dropEndedSpecials(now), [now]);
  return null;
}

function closeOverlays() {
  viewing.set(null);
  reporting.set(null);
}

/** Mounted for as long as someone is signed in: one viewer and one report sheet serve every card. */
export function FeedRuntime() {
  const viewed = useSignal(viewing);
  const reported = useSignal(reporting);
  useEffect(() => closeOverlays, []);
  return (
    <>
      <SpecialsClock />
      <MediaViewer
        items={viewed?.media.map((item) => ({ ...item, alt: item.altText })) ?? []}
        index={viewed?.index ?? null}
        onClose={closeOverlays}
      />
      <ReportSheet target={reported} onClose={closeOverlays} />
    </>
  );
}

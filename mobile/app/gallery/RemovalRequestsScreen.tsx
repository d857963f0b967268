import type { GalleryItem } from '@nightlife/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RemovalRequestCard } from '@/components/gallery/RemovalRequestCard';
import { PagedList, Screen } from '@/components/ui';
import { MediaViewer } from '@/components/viewer/MediaViewer';
import { useRemovalRequests } from '@/hooks/gallery/useRemovalRequests';

export default function RemovalRequestsScreen() {
  const { t } = useTranslation();
  const query = useRemovalRequests();
  const [viewed, setViewed] = useState<GalleryItem>();
  return (
    <Screen title={t('gallery.removal.listTitle')}>
      <PagedList
        query={query}
        keyExtractor={({ item }) => item.id}
        empty={{
          icon: 'hand-left-outline',
          title: t('gallery.removal.emptyTitle'),
          body: t('gallery.removal.emptyBody'),
        }}
        renderItem={({ item: request }) => (
          <RemovalRequestCard
            key={request.item.id}
            request={request}
            onView={() => setViewed(request.item)}
          />
        )}
      />
      {viewed && <MediaViewer items={[viewed]} index={0} onClose={() => setViewed(undefined)} />}
    </Screen>
  );
}

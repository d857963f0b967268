import type { ScreenProps } from '@/app/navigation/params';
import { Gallery } from '@/components/gallery/Gallery';
import { Pending, Screen } from '@/components/ui';
import { useGalleryOutline } from '@/hooks/gallery/useGallery';
import { hasCode } from '@/services/api';

export default function GalleryScreen({ route }: ScreenProps<'Gallery'>) {
  const { eventId } = route.params;
  const outline = useGalleryOutline(eventId);
  if (!outline.data || hasCode(outline.error, 'not_found')) {
    return (
      <Screen title="" scroll>
        <Pending query={outline} />
      </Screen>
    );
  }
  return (
    <Gallery
      key={eventId}
      gallery={outline.data}
      outlinedAt={outline.dataUpdatedAt}
      onRefresh={outline.refetch}
    />
  );
}

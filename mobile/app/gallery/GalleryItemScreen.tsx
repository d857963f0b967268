import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { ScreenProps } from '@/app/navigation/params';
import { ItemViewer } from '@/components/gallery/ItemViewer';
import { Pending, Screen } from '@/components/ui';
import { useGalleryItem, useGalleryOutline } from '@/hooks/gallery/useGallery';
import { hasCode } from '@/services/api';

/** Where a link to one photo or video leads. Closing or hiding it leaves the user in its gallery. */
export default function GalleryItemScreen({ route, navigation }: ScreenProps<'GalleryItem'>) {
  const query = useGalleryItem(route.params.id);
  const item = hasCode(query.error, 'not_found') ? undefined : query.data;
  const outline = useGalleryOutline(item?.eventId);
  const focused = useIsFocused();
  const [closed, setClosed] = useState(false);
  const [eventId, setEventId] = useState<string>();
  if (item && item.eventId !== eventId) setEventId(item.eventId);

  const leaveFor = closed || !item ? eventId : undefined;
  useEffect(() => {
    if (leaveFor) navigation.replace('Gallery', { eventId: leaveFor });
  }, [leaveFor, navigation]);

  return (
    <Screen title="" scroll>
      <Pending query={item ? outline : query} />
      {item && outline.data && focused && !closed && (
        <ItemViewer
          gallery={outline.data}
          items={[item]}
          index={0}
          onClose={() => setClosed(true)}
        />
      )}
    </Screen>
  );
}

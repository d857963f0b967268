import type { GalleryOutline } from '@nightlife/contract';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailScreen, EmptyState } from '@/components/ui';
import { useSelection } from '@/hooks/gallery/useSelection';
import { useShareLink } from '@/hooks/sharing/useShareLink';
import { layOutGallery } from '@/utils/galleryLayout';
import { GalleryGrid } from './GalleryGrid';
import { GalleryHeader, type GalleryFilter } from './GalleryHeader';
import type { Opening } from './GalleryTile';
import { GalleryViewer } from './GalleryViewer';
import { SelectionBar } from './SelectionBar';

interface Props {
  gallery: GalleryOutline;
  outlinedAt: number;
  onRefresh: () => Promise<unknown>;
}

export function Gallery({ gallery, outlinedAt, onRefresh }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const shareLink = useShareLink();
  const [chosenFilter, setFilter] = useState<GalleryFilter>('all');
  const [opening, setOpening] = useState<Opening>();
  const [selected, selection] = useSelection();
  usePreventRemove(selected !== null, selection.stop);

  const { eventId, title, mediaCount, videoCount } = gallery;
  const filter = videoCount > 0 && videoCount < mediaCount ? chosenFilter : undefined;
  const layout = layOutGallery(gallery.spans, filter === 'all' ? undefined : filter);
  const view = { eventId, layout, outlinedAt };
  if (opening && !layout.total) setOpening(undefined);

  return (
    <>
      <DetailScreen
        title={title}
        pictureShare={0.32}
        actions={[
          mediaCount > 0 && {
            icon: selected ? 'checkmark-circle' : 'checkmark-circle-outline',
            label: t('gallery.select.start'),
            selected: selected !== null,
            onPress: () => (selected ? selection.stop() : selection.replace([])),
          },
          {
            icon: 'share-outline',
            label: t('gallery.grid.share'),
            onPress: () => void shareLink({ url: gallery.shareUrl, title }),
          },
        ]}
        footer={
          selected && (
            <SelectionBar
              gallery={gallery}
              items={[...selected.values()]}
              onLeft={selection.replace}
              onStop={selection.stop}
            />
          )
        }
      >
        {(onScroll) => (
          <GalleryGrid
            {...{ gallery, view, selected, onScroll, onRefresh }}
            onOpen={setOpening}
            onToggle={selection.toggle}
            header={<GalleryHeader gallery={gallery} filter={filter} onFilter={setFilter} />}
            empty={
              <EmptyState
                icon="images-outline"
                title={t('gallery.grid.emptyTitle')}
                body={t(
                  gallery.viewer.canUpload
                    ? 'gallery.grid.emptyTeamBody'
                    : 'gallery.grid.emptyBody',
                )}
                action={
                  gallery.viewer.canUpload
                    ? undefined
                    : {
                        label: t('gallery.grid.seeEvent'),
                        onPress: () => navigation.navigate('Event', { id: eventId }),
                      }
                }
              />
            }
          />
        )}
      </DetailScreen>
      {opening && (
        <GalleryViewer
          {...opening}
          gallery={gallery}
          view={view}
          onClose={() => setOpening(undefined)}
        />
      )}
    </>
  );
}

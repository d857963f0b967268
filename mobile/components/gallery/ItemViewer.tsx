import type { GalleryItem, GalleryOutline } from '@nightlife/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ReportSheet } from '@/components/moderation/ReportSheet';
import { IconButton } from '@/components/ui';
import { MediaViewer } from '@/components/viewer/MediaViewer';
import type { ViewerProps } from '@/components/viewer/viewerTypes';
import type { TaskName } from '@/hooks/gallery/itemTasks';
import { useSetCover } from '@/hooks/gallery/useItemEdits';
import { useItemTask } from '@/hooks/gallery/useItemTask';
import { forgetItem, refreshGallery } from '@/services/cache/galleries';
import { showActions, showToast } from '@/services/overlays';
import { CreditSheet } from './CreditSheet';
import { ItemFooter } from './ItemFooter';
import { RemovalSheet } from './RemovalSheet';

type Props = Omit<ViewerProps<GalleryItem>, 'renderFooter' | 'renderAction' | 'children'> & {
  gallery: GalleryOutline;
};

interface OpenSheet {
  name: 'removal' | 'credit' | 'report';
  item: GalleryItem;
}

/** The viewer with all that can be done to a gallery's item. */
export function ItemViewer({ gallery, ...viewer }: Props) {
  const { t } = useTranslation();
  const task = useItemTask(gallery);
  const setCover = useSetCover();
  const [sheet, setSheet] = useState<OpenSheet>();
  const [reporting, setReporting] = useState(false);
  const closeSheet = () => setSheet(undefined);

  async function run(name: TaskName, item: GalleryItem) {
    const failure = (await task.start(name, [item]))?.failures[0];
    if (failure) showToast(failure.reason);
  }

  function offerMore(item: GalleryItem) {
    const { canEdit, removalRequested } = item.viewer;
    showActions([
      canEdit && {
        label: t('gallery.edit.cover'),
        icon: 'image-outline',
        onPress: () => setCover.mutate(item),
      },
      canEdit && {
        label: t('gallery.edit.credit'),
        icon: 'create-outline',
        onPress: () => setSheet({ name: 'credit', item }),
      },
      !canEdit && {
        label: t(removalRequested ? 'gallery.removal.asked' : 'gallery.removal.ask'),
        icon: 'hand-left-outline',
        onPress: () =>
          removalRequested
            ? showToast(t('gallery.removal.askedBody'))
            : setSheet({ name: 'removal', item }),
      },
      !canEdit && {
        label: t('gallery.report'),
        icon: 'flag-outline',
        onPress() {
          setSheet({ name: 'report', item });
          setReporting(true);
        },
      },
      canEdit && {
        label: t('gallery.delete.action'),
        icon: 'trash-outline',
        destructive: true,
        onPress: () => void run('delete', item),
      },
    ]);
  }

  function forgetReported() {
    if (sheet) forgetItem(sheet.item);
    void refreshGallery(gallery.eventId);
  }

  return (
    <MediaViewer
      {...viewer}
      renderAction={(item) => (
        <IconButton
          icon="ellipsis-horizontal"
          variant="frosted"
          label={t('common.more')}
          busy={task.progress?.name === 'delete'}
          onPress={() => offerMore(item)}
        />
      )}
      renderFooter={(item) => (
        <ItemFooter
          gallery={gallery}
          item={item}
          busyWith={task.progress?.name}
          onTask={(name) => void run(name, item)}
        />
      )}
    >
      {sheet?.name === 'removal' && <RemovalSheet item={sheet.item} onClosed={closeSheet} />}
      {sheet?.name === 'credit' && <CreditSheet item={sheet.item} onClosed={closeSheet} />}
      <ReportSheet
        target={reporting && sheet ? { type: 'media', id: sheet.item.id } : null}
        onClose={() => setReporting(false)}
        onReported={forgetReported}
      />
    </MediaViewer>
  );
}

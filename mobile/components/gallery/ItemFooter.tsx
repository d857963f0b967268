import type { GalleryItem, GalleryOutline } from '@nightlife/contract';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Icon, Text, Touchable, type IconName } from '@/components/ui';
import { radii, sizes, spacing } from '@/constants/theme';
import type { TaskName } from '@/hooks/gallery/itemTasks';
import { useShareFile } from '@/hooks/gallery/useItemEdits';
import { useShareLink } from '@/hooks/sharing/useShareLink';
import { themedStyles, useTheme } from '@/hooks/theme';
import { formatDateTime } from '@/services/format';
import { showActions } from '@/services/overlays';

interface Props {
  gallery: GalleryOutline;
  item: GalleryItem;
  busyWith?: TaskName;
  onTask: (name: TaskName) => void;
}

export function ItemFooter({ gallery, item, busyWith, onTask }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const shareLink = useShareLink();
  const shareFile = useShareFile(gallery);
  const linkTo = (url: string) => () => void shareLink({ url, title: gallery.title });

  const offerSharing = () =>
    showActions(
      [
        {
          label: t(`gallery.share.${item.kind}`),
          icon: item.kind === 'video' ? 'videocam-outline' : 'image-outline',
          onPress: () => shareFile.mutate(item),
        },
        { label: t('gallery.share.link'), icon: 'link-outline', onPress: linkTo(item.shareUrl) },
        {
          label: t('gallery.share.gallery'),
          icon: 'albums-outline',
          onPress: linkTo(gallery.shareUrl),
        },
      ],
      t('common.share'),
    );

  return (
    <>
      <View>
        <Text variant="name" color="white">
          {formatDateTime(item.takenAt, gallery.timeZone)}
        </Text>
        {!!item.credit && (
          <Text color="onDarkMuted" numberOfLines={1}>
            {t('gallery.viewer.credit', { credit: item.credit })}
          </Text>
        )}
      </View>
      <View style={styles.actions}>
        <Action
          icon="share-outline"
          label={t('common.share')}
          busy={shareFile.isPending}
          onPress={offerSharing}
        />
        <Action
          icon="download-outline"
          label={t('common.save')}
          busy={busyWith === 'save'}
          onPress={() => onTask('save')}
        />
        <Action
          icon="eye-off-outline"
          label={t('gallery.hide.action')}
          busy={busyWith === 'hide'}
          onPress={() => onTask('hide')}
        />
      </View>
    </>
  );
}

interface ActionProps {
  icon: IconName;
  label: string;
  busy: boolean;
  onPress: () => void;
}

function Action({ icon, label, busy, onPress }: ActionProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable
      label={label}
      aria-busy={busy}
      onPress={busy ? undefined : onPress}
      style={styles.action}
    >
      {busy ? (
        <ActivityIndicator color={colors.white} aria-hidden />
      ) : (
        <Icon name={icon} color="white" />
      )}
      <Text variant="chip" color="white" numberOfLines={1}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: sizes.target + spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.onDarkPill,
  },
}));

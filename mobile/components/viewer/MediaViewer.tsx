import { lazy, Suspense } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Modal, View } from 'react-native';
import { DarkScope, OverlayHost } from '@/components/ui';
import { themedStyles, useTheme } from '@/hooks/theme';
import type { ViewerMedia, ViewerProps } from './viewerTypes';

// The only way to the gesture and animation libraries, which keeps them out of the first bundle.
const ViewerStage = lazy(() => import('./ViewerStage')) as typeof import('./ViewerStage').default;

type Props<Item> = Omit<ViewerProps<Item>, 'index'> & {
  /** The item to open at; `null` keeps the viewer closed. */
  index: number | null;
};

/** Photos and videos on the whole screen: swipe to page, pinch to zoom, pull down to close. */
export function MediaViewer<Item extends ViewerMedia>({ index, children, ...stage }: Props<Item>) {
  const { t } = useTranslation();
  if (index === null || !stage.items.length) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="none"
      aria-label={t('gallery.viewer.title')}
      onRequestClose={stage.onClose}
    >
      <DarkScope>
        <Suspense fallback={<Arriving />}>
          <ViewerStage {...stage} index={index} />
        </Suspense>
        {children}
        <OverlayHost />
      </DarkScope>
    </Modal>
  );
}

function Arriving() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.arriving}>
      <ActivityIndicator color={colors.white} aria-label={t('common.loading')} />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  arriving: { flex: 1, justifyContent: 'center', backgroundColor: colors.scrim },
}));

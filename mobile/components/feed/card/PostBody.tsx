import type { Post } from '@nightlife/contract';
import { useRecyclingState } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { PixelRatio, Pressable, StyleSheet } from 'react-native';
import { Text, Touchable } from '@/components/ui';
import { sizes, spacing } from '@/constants/theme';
import { useColumnWidth } from '@/hooks/theme';
import { estimateLines } from '@/utils/postText';
import { RichText } from '../RichText';

const SHOWN_LINES = 4;
const CHARACTER_WIDTH = 7.2;

interface Props {
  post: Post;
  whole: boolean;
  onTap: () => void;
}

export function PostBody({ post: { id, text }, whole, onTap }: Props) {
  const { t } = useTranslation();
  const [opened, setOpened] = useRecyclingState(false, [id]);
  const lineWidth = (useColumnWidth() - 4 * spacing.gutter) / PixelRatio.getFontScale();
  // An estimate spares a second layout pass, and text is only ever cut where "more" is offered.
  const isCut = !whole && !opened && estimateLines(text, lineWidth / CHARACTER_WIDTH) > SHOWN_LINES;
  return (
    <>
      <Pressable accessible={false} tabIndex={-1} onPress={onTap}>
        <RichText
          text={text}
          variant="post"
          selectable={whole}
          numberOfLines={isCut ? SHOWN_LINES : undefined}
          style={styles.text}
        />
      </Pressable>
      {isCut && (
        <Touchable
          label={t('feed.post.readMore')}
          onPress={() => setOpened(true)}
          style={styles.more}
        >
          <Text variant="chip" color="muted">
            {t('feed.post.more')}
          </Text>
        </Touchable>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  text: { paddingHorizontal: spacing.xs },
  more: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    minWidth: sizes.target,
    minHeight: sizes.target,
    marginTop: -20,
    marginBottom: -spacing.md,
    paddingHorizontal: spacing.xs,
  },
});

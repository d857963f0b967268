import type { Post } from '@nightlife/contract';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, View } from 'react-native';
import { Icon, IconButton, Text, Touchable } from '@/components/ui';
import { radii, sizes, spacing } from '@/constants/theme';
import { useOnline } from '@/hooks/data';
import { usePulse } from '@/hooks/feed/usePulse';
import { themedStyles } from '@/hooks/theme';
import { formatCount } from '@/services/format';

interface Props {
  post: Post;
  onLike: () => void;
  onComment: () => void;
  onShare: () => void;
  onMenu: () => void;
}

const POP = { inputRange: [0, 0.4, 0.75, 1], outputRange: [0.6, 1.4, 0.9, 1] };

export function PostFooter({ post, onLike, onComment, onShare, onMenu }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const online = useOnline();
  const { pulse, play } = usePulse(360);
  const { liked } = post.viewer;
  const heart = <Icon name={liked ? 'heart' : 'heart-outline'} color={liked ? 'like' : 'ink'} />;

  function toggle() {
    if (!liked) play();
    onLike();
  }

  return (
    <View style={styles.footer}>
      <CountPill
        label={t('feed.post.like', { count: post.likeCount })}
        count={post.likeCount}
        selected={liked}
        disabled={!online}
        onPress={toggle}
      >
        {pulse ? (
          <Animated.View style={{ transform: [{ scale: pulse.interpolate(POP) }] }}>
            {heart}
          </Animated.View>
        ) : (
          heart
        )}
      </CountPill>
      <CountPill
        label={t('feed.post.comment', { count: post.commentCount })}
        count={post.commentCount}
        disabled={!online}
        onPress={onComment}
      >
        <Icon name="chatbubble-outline" />
      </CountPill>
      <IconButton
        icon="ellipsis-horizontal"
        variant="plain"
        color="muted"
        label={t('feed.post.options')}
        onPress={onMenu}
        style={styles.pushedRight}
      />
      <IconButton
        icon="share-outline"
        variant="soft"
        label={t('feed.post.share')}
        onPress={onShare}
      />
    </View>
  );
}

function CountPill({
  count,
  children,
  ...props
}: ComponentProps<typeof Touchable> & { count: number }) {
  const styles = useStyles();
  return (
    <Touchable
      {...props}
      style={[styles.pill, props.selected && styles.liked, props.disabled && styles.disabled]}
    >
      {children}
      {count > 0 && (
        <Text variant="chip" color={props.selected ? 'danger' : 'ink'} maxFontSizeMultiplier={1.3}>
          {formatCount(count)}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  footer: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  pushedRight: { marginLeft: 'auto' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: sizes.target,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.inset,
  },
  liked: { backgroundColor: colors.dangerSoft },
  disabled: { opacity: 0.4 },
}));

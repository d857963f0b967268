import type { Post } from '@nightlife/contract';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet } from 'react-native';
import { Card, Icon } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { usePostActions } from '@/hooks/feed/usePostActions';
import { useLike } from '@/hooks/feed/usePosts';
import { usePulse } from '@/hooks/feed/usePulse';
import { useTaps } from '@/hooks/feed/useTaps';
import { PostBody } from './card/PostBody';
import { PostFooter } from './card/PostFooter';
import { PostHeader } from './card/PostHeader';
import { GalleryPreview, PostMedia } from './card/PostMedia';
import { PostTags } from './card/PostTags';

interface Props {
  post: Post;
  /** Given on the post's own screen, where nothing is cut and the card does not open. */
  detail?: { onComment: () => void; onGone: () => void };
}

const STEPS = [0, 0.2, 0.35, 0.75, 1];

const burstStyle = (pulse: Animated.Value) => ({
  opacity: pulse.interpolate({ inputRange: STEPS, outputRange: [0, 1, 1, 1, 0] }),
  transform: [
    { scale: pulse.interpolate({ inputRange: STEPS, outputRange: [0.3, 1.2, 1, 1, 1.3] }) },
  ],
});

export const PostCard = memo(function PostCard({ post, detail }: Props) {
  const { t } = useTranslation();
  const { open, share, showMenu } = usePostActions(post, detail?.onGone);
  const { like, toggleLike } = useLike(post);
  const { pulse, play } = usePulse(700);
  const tap = useTaps(() => {
    play();
    like();
  });
  const whole = detail !== undefined;

  return (
    <Card
      role="article"
      aria-label={t('feed.post.by', { name: post.author.name })}
      style={styles.card}
    >
      <PostHeader post={post} />
      {!!post.text && (
        <PostBody post={post} whole={whole} onTap={() => tap(whole ? undefined : open)} />
      )}
      {post.media.length > 0 && <PostMedia post={post} whole={whole} onTap={tap} />}
      {post.gallery && post.event && (
        <GalleryPreview event={post.event} previews={post.gallery.previews} />
      )}
      <PostTags post={post} />
      <PostFooter
        post={post}
        onLike={toggleLike}
        onComment={detail?.onComment ?? open}
        onShare={share}
        onMenu={showMenu}
      />
      {pulse && (
        <Animated.View style={[styles.burst, burstStyle(pulse)]}>
          <Icon name="heart" size={96} color="like" />
        </Animated.View>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  // The margin makes room for the capsule inside the row, where Android delivers its touches.
  card: { gap: spacing.md, marginTop: 20, padding: spacing.lg, paddingTop: 0 },
  burst: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});

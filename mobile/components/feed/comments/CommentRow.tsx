import type { Post, PostComment } from '@nightlife/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, Badge, IconButton, Text, Touchable } from '@/components/ui';
import { radii, sizes, spacing } from '@/constants/theme';
import { useNow, useOnline } from '@/hooks/data';
import { reporting } from '@/hooks/feed/signals';
import { barAfterAsking } from '@/hooks/feed/useBars';
import { SENDING } from '@/hooks/feed/useComments';
import { useBlockAction, useOpenAuthor } from '@/hooks/feed/usePostActions';
import { useMe } from '@/hooks/session';
import { themedStyles } from '@/hooks/theme';
import { formatAgo } from '@/services/format';
import { showActions } from '@/services/overlays';
import { RichText } from '../RichText';

interface Props {
  post: Post;
  comment: PostComment;
  /** It answers a comment that this viewer cannot see. */
  isOrphan: boolean;
  onReply: (comment: PostComment) => void;
  onDelete: (comment: PostComment) => void;
}

export function CommentRow({ post, comment, isOrphan, onReply, onDelete }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const now = useNow();
  const online = useOnline();
  const myId = useMe()?.id;
  const openAuthor = useOpenAuthor();
  const blockAction = useBlockAction();
  const { id, author, viewer } = comment;
  const isSending = id === SENDING;
  const isIndented = comment.parentId !== null && !isOrphan;
  const isMine =
    author.type === 'user' ? author.id === myId : viewer.canDelete && author.id === post.authorId;

  const showMenu = () =>
    showActions([
      !isMine && {
        label: t('feed.comments.report'),
        icon: 'flag-outline',
        onPress: () => reporting.set({ type: 'comment', id }),
      },
      viewer.canBar && {
        label: t('feed.bars.bar'),
        icon: 'hand-left-outline',
        onPress: () => void barAfterAsking(post.author, author),
      },
      !isMine && author.type === 'user' && blockAction(author),
      viewer.canDelete && {
        label: t('feed.comments.delete'),
        icon: 'trash-outline',
        destructive: true,
        onPress: () => onDelete(comment),
      },
    ]);

  return (
    <View style={[styles.row, isIndented && styles.reply]}>
      <Touchable label={author.name} onPress={() => openAuthor(author)} style={styles.face}>
        <Avatar name={author.name} url={author.avatarUrl} size={isIndented ? 28 : 36} />
      </Touchable>
      <View style={styles.content}>
        <View style={styles.bubble}>
          <View style={styles.line}>
            <Text variant="chip" weight="bold" numberOfLines={1} style={styles.name}>
              {author.name}
            </Text>
            {author.id === post.authorId && (
              <Badge tone="accent" label={t('feed.comments.author')} style={styles.badge} />
            )}
          </View>
          {isOrphan && <Text variant="meta">{t('feed.comments.toHidden')}</Text>}
          <RichText text={comment.text} color="ink" selectable />
        </View>
        <View style={[styles.line, styles.actions]}>
          <Text variant="meta">
            {isSending ? t('feed.comments.sending') : formatAgo(comment.createdAt, now)}
          </Text>
          {!isSending && online && post.viewer.canComment && (
            <Touchable
              label={t('feed.comments.replyTo', { name: author.name })}
              onPress={() => onReply(comment)}
              style={styles.answer}
            >
              <Text variant="tag">{t('feed.comments.reply')}</Text>
            </Touchable>
          )}
          {!isSending && (
            <IconButton
              icon="ellipsis-horizontal"
              variant="plain"
              color="muted"
              label={t('feed.comments.options', { name: author.name })}
              onPress={showMenu}
            />
          )}
        </View>
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.xs },
  reply: { paddingLeft: 36 },
  face: {
    width: sizes.target,
    height: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
  },
  content: { flex: 1 },
  bubble: {
    gap: 2,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radii.panel,
    backgroundColor: colors.surface,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { flexShrink: 1 },
  badge: { paddingVertical: 0 },
  actions: { minHeight: sizes.target, paddingLeft: 14, marginTop: -6 },
  answer: {
    minWidth: sizes.target,
    minHeight: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));

import type { Post, PostComment } from '@nightlife/contract';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import { PagedList, Screen, SectionTitle, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { SENDING, useComments } from '@/hooks/feed/useComments';
import { useGoBack } from '@/hooks/useGoBack';
import { PostCard } from '../PostCard';
import { CommentBox } from './CommentBox';
import { CommentRow } from './CommentRow';

/** A post with its comments below it and the box for a new one. */
export function PostThread({ post, onRefresh }: { post: Post; onRefresh: () => unknown }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { query, rows, add, remove } = useComments(post);
  const [answeredId, setAnsweredId] = useState<string | null>(null);
  const input = useRef<TextInput>(null);
  const list = useRef<FlashListRef<PostComment>>(null);
  const replyingTo = rows.find(({ id }) => id === answeredId) ?? null;
  const shownIds = new Set(rows.map(({ id }) => id));

  const sendingAt = rows.findIndex(({ id }) => id === SENDING);
  useEffect(() => {
    if (sendingAt >= 0) void list.current?.scrollToIndex({ index: sendingAt, viewPosition: 0.5 });
  }, [sendingAt]);

  function replyTo({ id }: PostComment) {
    setAnsweredId(id);
    input.current?.focus();
  }

  return (
    <Screen
      title={t('feed.post.title')}
      footer={
        <CommentBox
          post={post}
          inputRef={input}
          replyingTo={replyingTo}
          onStopReplying={() => setAnsweredId(null)}
          onSend={async (text, author) => {
            await add(text, author, replyingTo && threadOf(replyingTo, shownIds));
            setAnsweredId(null);
          }}
        />
      }
    >
      <PagedList
        listRef={list}
        query={query}
        data={rows}
        gap={0}
        skeleton="row"
        onRefresh={onRefresh}
        header={
          <View style={styles.header}>
            <PostCard
              post={post}
              detail={{ onComment: () => input.current?.focus(), onGone: goBack }}
            />
            <SectionTitle title={t('feed.comments.title')} />
          </View>
        }
        renderItem={({ item }) => (
          <CommentRow
            post={post}
            comment={item}
            isOrphan={item.parentId !== null && !shownIds.has(item.parentId)}
            onReply={replyTo}
            onDelete={(comment) => void remove(comment)}
          />
        )}
        empty={<Text style={styles.none}>{t('feed.comments.none')}</Text>}
      />
    </Screen>
  );
}

/** The comment that starts the thread, or the reply itself if that one is hidden. */
const threadOf = ({ id, parentId }: PostComment, shownIds: Set<string>) =>
  parentId && shownIds.has(parentId) ? parentId : id;

const styles = StyleSheet.create({
  header: { gap: spacing.lg, paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  none: { paddingHorizontal: spacing.gutter },
});

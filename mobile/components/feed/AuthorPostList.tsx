import type { AuthorType } from '@nightlife/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PagedList, SectionTitle, type ScrollHandler } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useAuthorPosts } from '@/hooks/feed/usePosts';
import { PostCard } from './PostCard';
import { postListProps } from './postListProps';

interface Props {
  authorType: AuthorType;
  authorId: string;
  /** The profile's own content, above the posts. */
  header: ReactNode;
  onScroll?: ScrollHandler;
  onRefresh?: () => unknown;
}

export function AuthorPostList({ authorType, authorId, header, ...list }: Props) {
  const { t } = useTranslation();
  const query = useAuthorPosts(authorType, authorId);
  return (
    <PagedList
      {...postListProps}
      {...list}
      query={query}
      renderItem={({ item }) => <PostCard post={item} />}
      header={
        <>
          {header}
          {query.items.length > 0 && (
            <View style={styles.title}>
              <SectionTitle title={t('feed.posts.title')} />
            </View>
          )}
        </>
      }
      empty={{ icon: 'chatbubbles-outline', title: t('feed.posts.none') }}
    />
  );
}

const styles = StyleSheet.create({
  title: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.section,
    marginBottom: -spacing.md,
  },
});

import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/params';
import { PostThread } from '@/components/feed/comments/PostThread';
import { EmptyState, Pending, Screen } from '@/components/ui';
import { usePost } from '@/hooks/feed/usePosts';
import { hasCode } from '@/services/api';

export default function PostScreen({ route, navigation }: ScreenProps<'Post'>) {
  const { t } = useTranslation();
  const query = usePost(route.params.id);
  if (query.data)
    return <PostThread key={query.data.id} post={query.data} onRefresh={query.refetch} />;
  return (
    <Screen title={t('feed.post.title')} scroll>
      {hasCode(query.error, 'special_ended') ? (
        <EmptyState
          icon="flash-off-outline"
          title={t('feed.post.ended')}
          body={t('feed.errors.special_ended')}
          action={{
            label: t('feed.post.endedAction'),
            onPress: () => navigation.navigate('Tabs', { screen: 'News' }, { pop: true }),
          }}
        />
      ) : (
        <Pending query={query} />
      )}
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ScreenProps } from '@/app/navigation/params';
import { EventStrip } from '@/components/events/EventStrip';
import { AuthorPostList } from '@/components/feed/AuthorPostList';
import { ProfileCard } from '@/components/feed/ProfileCard';
import { RichText } from '@/components/feed/RichText';
import { GalleryStrip } from '@/components/gallery/GalleryStrip';
import { IconButton, Pending, Screen } from '@/components/ui';
import { FollowButton } from '@/components/venues/FollowButton';
import { spacing } from '@/constants/theme';
import { usePromoter } from '@/hooks/feed/usePosts';
import { useShareLink } from '@/hooks/sharing/useShareLink';
import { formatCount } from '@/services/format';
import { joinFacts } from '@/services/venueWords';

export default function PromoterScreen({ route, navigation }: ScreenProps<'Promoter'>) {
  const { id } = route.params;
  const { t } = useTranslation();
  const share = useShareLink();
  const query = usePromoter(id);

  if (!query.data) {
    return (
      <Screen title="" background="home" scroll>
        <Pending query={query} />
      </Screen>
    );
  }

  const { name, bio, avatarUrl, followerCount: count, shareUrl, viewer } = query.data;
  const followers = t('feed.promoter.followers', { count, value: formatCount(count) });
  const header = (
    <View style={styles.sections}>
      <ProfileCard
        name={name}
        avatarUrl={avatarUrl}
        line={joinFacts(t('feed.promoter.kind'), followers)}
      >
        {!!bio && <RichText text={bio} style={styles.bio} />}
        <View style={styles.actions}>
          <FollowButton type="promoter" id={id} name={name} following={viewer.following} grow />
          <IconButton
            icon="share-outline"
            label={t('common.share')}
            onPress={() => void share({ url: shareUrl, title: name })}
          />
        </View>
      </ProfileCard>
      <EventStrip promoterId={id} />
      <GalleryStrip promoterId={id} />
    </View>
  );

  return (
    <Screen
      title=""
      background="home"
      right={
        viewer.canManage && (
          <IconButton
            icon="create-outline"
            variant="plain"
            label={t('common.edit')}
            onPress={() => navigation.navigate('PromoterEditor', { id })}
          />
        )
      }
    >
      <AuthorPostList
        authorType="promoter"
        authorId={id}
        header={header}
        onRefresh={query.refetch}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.lg },
  bio: { textAlign: 'center' },
  actions: { flexDirection: 'row', gap: spacing.sm },
});

import type { Post } from '@nightlife/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, Capsule, Icon, Text } from '@/components/ui';
import { radii, shadows, spacing } from '@/constants/theme';
import { useNow } from '@/hooks/data';
import { useOpenAuthor } from '@/hooks/feed/usePostActions';
import { themedStyles, useColumnWidth } from '@/hooks/theme';
import { formatAgo, formatSpan } from '@/services/format';
import { joinFacts } from '@/services/venueWords';
import { isolate } from '@/utils/postText';

/** The author's capsule and the Special badge, which straddle the card's top edge. */
export function PostHeader({ post }: { post: Post }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const now = useNow();
  const isRoomy = useColumnWidth() >= 375;
  const openAuthor = useOpenAuthor();
  const { author, venue, promoEndsAt } = post;
  const facts = [
    formatAgo(post.createdAt, now),
    post.editedAt && t('feed.post.edited'),
    venue && venue.id !== author.id && isolate(venue.name),
  ];
  return (
    <View style={styles.header}>
      <Capsule
        title={author.name}
        subtitle={`\u200e${joinFacts(...facts.filter((fact): fact is string => !!fact))}`}
        leading={<Avatar name={author.name} url={author.avatarUrl} size={36} />}
        onPress={() => openAuthor(author)}
      />
      {promoEndsAt && (
        <View style={styles.badge}>
          {isRoomy && <Icon name="flash" size={16} color="white" />}
          <View>
            <Text variant="tag" color="white" weight="bold" maxFontSizeMultiplier={1.3}>
              {t('feed.post.special')}
            </Text>
            <Text variant="meta" color="onDarkMuted" maxFontSizeMultiplier={1.3}>
              {t('feed.post.timeLeft', {
                span: formatSpan(Date.parse(promoEndsAt) - now.getTime()),
              })}
            </Text>
          </View>
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    marginTop: -20,
    marginHorizontal: -spacing.sm,
  },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.plum,
    ...shadows.capsule,
  },
}));

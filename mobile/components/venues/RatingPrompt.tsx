import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar, Card, IconButton, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useRatingPrompt } from '@/hooks/venues/useRating';
import { StarPicker } from './StarPicker';

/** Asks for a rating after a night out, and most days draws nothing. It brings its own gutter. */
export function RatingPrompt() {
  const { t } = useTranslation();
  const { venue, answer } = useRatingPrompt();
  if (!venue) return null;
  const { id, name } = venue;
  return (
    <Card style={styles.card}>
      <View style={styles.question}>
        <Avatar name={name} url={venue.cover?.thumbUrl} />
        <Text variant="name" role="heading" style={styles.words}>
          {t('venues.rating.prompt', { name })}
        </Text>
        <IconButton
          icon="close"
          variant="plain"
          label={t('venues.rating.decline')}
          disabled={answer.isPending}
          onPress={() => answer.mutate({ id, stars: null })}
        />
      </View>
      <StarPicker
        value={answer.isPending ? answer.variables.stars : null}
        disabled={answer.isPending}
        onChange={(stars) => answer.mutate({ id, stars })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, marginHorizontal: spacing.gutter, marginTop: spacing.md, padding: spacing.md },
  question: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  words: { flex: 1 },
});

import type { VenueDetail } from '@nightlife/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, InsetPanel, Text } from '@/components/ui';
import { radii, spacing } from '@/constants/theme';
import { themedStyles } from '@/hooks/theme';
import { useRating } from '@/hooks/venues/useRating';
import { formatCount } from '@/services/format';
import { formatRating } from '@/services/venueWords';
import { StarPicker, STARS } from '../StarPicker';
import { Section } from './Section';

export function Ratings({ venue }: { venue: VenueDetail }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const rate = useRating(venue);
  const { canRate, rating, onTeam, going } = venue.viewer;
  const barrier = onTeam ? 'team' : going ? 'tomorrow' : 'visit';
  return (
    <Section title={t('venues.rating.title')}>
      {venue.ratingCount ? <Spread venue={venue} /> : <Text>{t('venues.rating.none')}</Text>}
      <InsetPanel style={styles.own}>
        <Text variant={canRate ? 'chip' : 'body'} align="center">
          {canRate
            ? t(rating ? 'venues.rating.yours' : 'venues.rating.invite')
            : t(`venues.rating.barrier.${barrier}`)}
        </Text>
        {canRate && <StarPicker value={rating} onChange={rate} />}
        {!!rating && (
          <Button variant="plain" label={t('venues.rating.remove')} onPress={() => rate(null)} />
        )}
      </InsetPanel>
    </Section>
  );
}

function Spread({ venue: { ratingAvg, ratingCount, ratingSpread } }: { venue: VenueDetail }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const most = Math.max(...ratingSpread);
  return (
    <View style={styles.summary}>
      <View accessible style={styles.average}>
        <Text variant="statistic">{formatRating(ratingAvg)}</Text>
        <Text variant="meta">
          {t('venues.rating.count', { count: ratingCount, total: formatCount(ratingCount) })}
        </Text>
      </View>
      <View style={styles.bars}>
        {[...STARS].reverse().map((stars) => {
          const total = ratingSpread[stars - 1] ?? 0;
          return (
            <View
              key={stars}
              accessible
              role="img"
              aria-label={t('venues.rating.bar', { count: stars, total })}
              style={styles.bar}
            >
              <Text variant="meta" style={styles.stars}>
                {stars}
              </Text>
              <View style={styles.track}>
                <View style={[styles.fill, { width: `${(100 * total) / most}%` }]} />
              </View>
            </View>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.gutter },
  average: { alignItems: 'center' },
  bars: { flex: 1 },
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  stars: { minWidth: 8, fontVariant: ['tabular-nums'] },
  track: { flex: 1, height: 6, borderRadius: radii.pill, backgroundColor: colors.divider },
  fill: { height: 6, borderRadius: radii.pill, backgroundColor: colors.star },
  own: { gap: 0, paddingHorizontal: 10 },
}));

import type { VenueWeek } from '@nightlife/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Tag, Text } from '@/components/ui';
import { radii, spacing } from '@/constants/theme';
import { themedStyles } from '@/hooks/theme';
import { formatCount, formatNight } from '@/services/format';
import { formatRating } from '@/services/venueWords';

interface Props {
  weeks: VenueWeek[];
  measure: 'going' | 'newFollowers' | 'ratings';
  /** The figure as it stands now. */
  standing: string;
}

const TALLEST_BAR = 72;
const EMPTY_BAR = 4;

export function WeeklyChart({ weeks, measure, standing }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const most = Math.max(1, ...weeks.map((week) => week[measure]));
  const [first] = weeks;
  return (
    <Card style={styles.card}>
      <View style={styles.ends}>
        <Text variant="title" role="heading">
          {t(`venues.insights.${measure}`)}
        </Text>
        <Tag label={standing} />
      </View>
      <View style={styles.bars}>
        {weeks.map((week, index) => {
          const total = week[measure];
          const average = measure === 'ratings' && week.ratingAvg;
          return (
            <View
              key={week.firstNight}
              accessible
              role="img"
              aria-label={t('venues.insights.week', { date: formatNight(week.firstNight), total })}
              style={styles.column}
            >
              {!!average && (
                <Text variant="meta" numberOfLines={1} maxFontSizeMultiplier={1}>
                  {`★${formatRating(average)}`}
                </Text>
              )}
              <Text variant="tag" maxFontSizeMultiplier={1}>
                {formatCount(total)}
              </Text>
              <View
                style={[
                  styles.bar,
                  index === weeks.length - 1 && styles.latest,
                  { height: Math.max(EMPTY_BAR, (TALLEST_BAR * total) / most) },
                ]}
              />
            </View>
          );
        })}
      </View>
      <View style={styles.ends}>
        <Text variant="meta">{first && formatNight(first.firstNight)}</Text>
        <Text variant="meta">{t('venues.insights.latest')}</Text>
      </View>
    </Card>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  card: { gap: spacing.md },
  ends: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  bars: { flexDirection: 'row', alignItems: 'flex-end', minHeight: TALLEST_BAR },
  column: { flex: 1, alignItems: 'center', gap: 2 },
  bar: { width: '76%', borderRadius: radii.badge, backgroundColor: colors.outline },
  latest: { backgroundColor: colors.accent },
}));

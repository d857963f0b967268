import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/params';
import { Pending, Screen, Text } from '@/components/ui';
import { WeeklyChart } from '@/components/venues/WeeklyChart';
import { useVenue, useVenueInsights } from '@/hooks/venues/useVenue';
import { formatCount } from '@/services/format';
import { ratingWords } from '@/services/venueWords';

export default function VenueInsightsScreen({ route }: ScreenProps<'VenueInsights'>) {
  const { t } = useTranslation();
  const { venue } = useVenue(route.params.id);
  const insights = useVenueInsights(route.params.id);
  const weeks = insights.data?.weeks;
  return (
    <Screen title={t('venues.insights.title')} scroll>
      {weeks && venue ? (
        <>
          <Text>{t('venues.insights.intro', { name: venue.name })}</Text>
          <WeeklyChart
            weeks={weeks}
            measure="going"
            standing={t('venues.going.tonight', { total: formatCount(venue.goingCount) })}
          />
          <WeeklyChart
            weeks={weeks}
            measure="newFollowers"
            standing={t('venues.followers', {
              count: venue.followerCount,
              total: formatCount(venue.followerCount),
            })}
          />
          <WeeklyChart weeks={weeks} measure="ratings" standing={ratingWords(venue)} />
        </>
      ) : (
        <Pending query={insights} />
      )}
    </Screen>
  );
}

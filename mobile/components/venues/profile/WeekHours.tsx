import {
  dateOfDay,
  dayOfDate,
  hasWeeklyHours,
  intervalsOn,
  weekdayOfDay,
  type Interval,
  type Venue,
} from '@nightlife/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice, Text } from '@/components/ui';
import { radii, spacing } from '@/constants/theme';
import { themedStyles } from '@/hooks/theme';
import { deviceTimeZone, formatNight } from '@/services/format';
import { dayHoursWords, joinFacts } from '@/services/venueWords';
import { Section } from './Section';

/** The week from tonight on. At 01:30 on a Saturday, tonight is still Friday's row. */
export function WeekHours({ venue }: { venue: Venue }) {
  const { t } = useTranslation();
  const { hours, hourExceptions, timeZone } = venue;
  const tonight = dayOfDate(venue.opening.night);
  const known = hasWeeklyHours(hours);
  const week = known ? [0, 1, 2, 3, 4, 5, 6].map((ahead) => tonight + ahead) : [];
  const later = hourExceptions
    .filter(({ date }) => dayOfDate(date) >= tonight + week.length)
    .sort((a, b) => a.date.localeCompare(b.date));

  return (
    <Section title={t('venues.hours.title')}>
      {venue.temporarilyClosed && <Notice tone="warning" text={t('venues.hours.suspended')} />}
      {!known && <Text>{t('venues.hours.unknown')}</Text>}
      <View>
        {week.map((day) => (
          <Row
            key={day}
            name={t(`venues.weekdays.${weekdayOfDay(day)}`)}
            note={joinFacts(
              day === tonight && t('venues.hours.tonight'),
              hourExceptions.some(({ date }) => date === dateOfDay(day)) &&
                t('venues.hours.special'),
            )}
            intervals={intervalsOn(venue, day)}
            marked={day === tonight}
          />
        ))}
        {later.map(({ date, intervals }) => (
          <Row
            key={date}
            name={formatNight(date)}
            note={t('venues.hours.special')}
            {...{ intervals }}
          />
        ))}
      </View>
      {known && timeZone !== deviceTimeZone() && (
        <Text variant="meta">
          {t('venues.hours.zone', { zone: timeZone.replaceAll('_', ' ') })}
        </Text>
      )}
    </Section>
  );
}

interface RowProps {
  name: string;
  note: string;
  intervals: Interval[];
  marked?: boolean;
}

function Row({ name, note, intervals, marked }: RowProps) {
  const styles = useStyles();
  const look = marked ? ({ weight: 'bold', color: 'ink' } as const) : {};
  return (
    <View accessible style={[styles.row, marked && styles.marked]}>
      <View style={styles.day}>
        <Text {...look}>{name}</Text>
        {!!note && (
          <Text variant="meta" color="accent">
            {note}
          </Text>
        )}
      </View>
      <Text {...look} align="right" style={styles.times}>
        {dayHoursWords(intervals)}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    marginHorizontal: -10,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: radii.toast,
  },
  marked: { backgroundColor: colors.inset },
  day: { flexShrink: 1 },
  times: { flexGrow: 1 },
}));

import type { NightEvent } from '@nightlife/contract';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar, Button, FactGrid, FactTile, InsetPanel, MenuRow, Text } from '@/components/ui';
import { RideSheet } from '@/components/venues/RideSheet';
import { spacing } from '@/constants/theme';
import { addToCalendar } from '@/services/device/calendar';
import { zoneName } from '@/services/events/wording';
import { formatDateTime, formatDay, formatTime } from '@/services/format';
import { showToast } from '@/services/overlays';

interface Props {
  event: NightEvent;
  /** The ride and the calendar, for an event that one can still go to. */
  showsPlans: boolean;
}

export function EventFacts({ event, showsPlans }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [riding, setRiding] = useState(false);
  const { venue, promoter, startsAt, endsAt, timeZone } = event;
  const inAnotherZone = formatDateTime(startsAt, timeZone) !== formatDateTime(startsAt);
  const dayOverTime = (instant: string) =>
    `${formatDay(instant, timeZone)}\n${formatTime(instant, timeZone)}`;

  const saveDate = () =>
    addToCalendar(event).then(
      (allowed) => allowed || showToast(t('events.detail.calendarRefused')),
      () => showToast(t('events.detail.calendarFailed')),
    );

  return (
    <View style={styles.facts}>
      <InsetPanel>
        <MenuRow
          label={venue.name}
          detail={venue.address}
          leading={<Avatar name={venue.name} url={venue.cover?.thumbUrl} size={44} />}
          onPress={() => navigation.navigate('Venue', { id: venue.id })}
          style={styles.host}
        />
        {promoter && (
          <MenuRow
            label={promoter.name}
            detail={t('events.detail.promoter')}
            leading={<Avatar name={promoter.name} url={promoter.avatarUrl} size={44} />}
            onPress={() => navigation.navigate('Promoter', { id: promoter.id })}
            style={styles.host}
          />
        )}
      </InsetPanel>
      <FactGrid>
        <FactTile
          icon="moon-outline"
          label={t('events.detail.starts')}
          value={dayOverTime(startsAt)}
        />
        <FactTile icon="time-outline" label={t('events.detail.ends')} value={dayOverTime(endsAt)} />
      </FactGrid>
      {inAnotherZone && (
        <Text variant="meta">{t('events.detail.venueTime', { zone: zoneName(timeZone) })}</Text>
      )}
      {showsPlans && (
        <View style={styles.plans}>
          <Button
            variant="secondary"
            icon="car-outline"
            label={t('events.actions.ride')}
            onPress={() => setRiding(true)}
            style={styles.plan}
          />
          <Button
            variant="secondary"
            icon="calendar-outline"
            label={t('events.actions.calendar')}
            onPress={() => void saveDate()}
            style={styles.plan}
          />
        </View>
      )}
      <RideSheet visible={riding} onClose={() => setRiding(false)} destination={venue} />
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { gap: spacing.md },
  host: { minHeight: 44, paddingHorizontal: 0, paddingVertical: 0 },
  plans: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  plan: { flexGrow: 1 },
});

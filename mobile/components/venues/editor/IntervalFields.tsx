import { MAX_INTERVALS_A_DAY, type Interval } from '@nightlife/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton, Text } from '@/components/ui';
import { DateTimeField } from '@/components/ui/forms';
import { spacing } from '@/constants/theme';
import { problemMessage } from '@/services/errorMessages';

interface Props {
  intervals: Interval[];
  onChange: (intervals: Interval[]) => void;
}

const USUAL_NIGHT: Interval = { open: '20:00', close: '02:00' };

export const allTimesSet = (intervals: Interval[]) =>
  intervals.every(({ open, close }) => open && close);

/** One day's openings. */
export function IntervalFields({ intervals, onChange }: Props) {
  const { t } = useTranslation();
  const change = (at: number, times: Partial<Interval>) =>
    onChange(intervals.map((each, index) => (index === at ? { ...each, ...times } : each)));
  const missing = (time: string) => (time ? null : problemMessage('required'));
  return (
    <>
      {!intervals.length && <Text>{t('venues.editor.closedAllDay')}</Text>}
      {intervals.map(({ open, close }, at) => (
        <View key={at}>
          <View style={styles.heading}>
            <Text variant="meta" style={styles.note}>
              {t('venues.editor.interval', { position: at + 1 })}
              {!!close &&
                close <= open &&
                ` · ${t(close === open ? 'venues.editor.wholeDay' : 'venues.editor.nextDay')}`}
            </Text>
            <IconButton
              icon="trash-outline"
              variant="plain"
              color="danger"
              label={t('venues.editor.removeInterval', { position: at + 1 })}
              onPress={() => onChange(intervals.filter((_, index) => index !== at))}
            />
          </View>
          <View style={styles.times}>
            <DateTimeField
              mode="time"
              label={t('venues.editor.opens')}
              value={open}
              error={missing(open)}
              onChange={(time) => change(at, { open: time })}
              style={styles.time}
            />
            <DateTimeField
              mode="time"
              label={t('venues.editor.closes')}
              value={close}
              error={missing(close)}
              onChange={(time) => change(at, { close: time })}
              style={styles.time}
            />
          </View>
        </View>
      ))}
      {intervals.length < MAX_INTERVALS_A_DAY && (
        <Button
          variant="soft"
          icon="add"
          label={t(intervals.length ? 'venues.editor.addAnother' : 'venues.editor.addInterval')}
          onPress={() => onChange([...intervals, USUAL_NIGHT])}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center' },
  note: { flex: 1 },
  times: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  time: { flexGrow: 1, flexBasis: 136 },
});

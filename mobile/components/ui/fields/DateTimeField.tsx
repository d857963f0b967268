import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { DateTime } from 'luxon';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import { useTheme } from '@/hooks/theme';
import { now } from '@/services/clock';
import { deviceTimeZone, formatClockTime, formatDateTime, formatNight } from '@/services/format';
import { Icon } from '../basics/Icon';
import { Text } from '../basics/Text';
import { Button } from '../controls/Button';
import { Touchable } from '../controls/Touchable';
import { Sheet } from '../overlays/Sheet';
import {
  readValue,
  toValue,
  zoneFor,
  type DateTimeFieldProps,
  type DateTimeMode,
} from './dateTimeValue';
import { Field, useFieldStyles } from './Field';

const formats: Record<DateTimeMode, (value: string, zone: string) => string> = {
  datetime: formatDateTime,
  date: formatNight,
  time: formatClockTime,
};

export function DateTimeField(props: DateTimeFieldProps) {
  const { mode = 'datetime', value, onChange, timeZone, min, ...frame } = props;
  const { t } = useTranslation();
  const { scheme } = useTheme();
  const field = useFieldStyles();
  const [draft, setDraft] = useState(now);
  const [open, setOpen] = useState(false);
  const localZone = timeZone ?? deviceTimeZone();
  const zone = zoneFor(mode, localZone);
  const shown = value ? formats[mode](value, zone) : t('common.choose');
  const picker = {
    timeZoneName: zone,
    minimumDate: min ? readValue(min, zone).toJSDate() : undefined,
  };
  const commit = (date: Date) => onChange(toValue(DateTime.fromJSDate(date, { zone }), mode));

  /** Android has a dialog for a date and one for a time, so an instant takes both in turn. */
  function askAndroid(step: 'date' | 'time', from: Date) {
    DateTimePickerAndroid.open({
      ...picker,
      mode: step,
      value: from,
      onValueChange: (_, date) =>
        mode === 'datetime' && step === 'date' ? askAndroid('time', date) : commit(date),
    });
  }

  function start() {
    const first = value || min || toValue(DateTime.fromJSDate(now(), { zone: localZone }), mode);
    const from = readValue(first, zone).toJSDate();
    Keyboard.dismiss();
    if (Platform.OS === 'android') return askAndroid(mode === 'time' ? 'time' : 'date', from);
    setDraft(from);
    setOpen(true);
  }

  function finish() {
    commit(draft);
    setOpen(false);
  }

  return (
    <Field {...frame}>
      <Touchable
        label={frame.label}
        aria-valuetext={shown}
        feedback="dim"
        onPress={start}
        style={[field.box, !!frame.error && field.invalid]}
      >
        <Text variant="post" color={value ? 'ink' : 'muted'} style={styles.value}>
          {shown}
        </Text>
        <Icon name={mode === 'time' ? 'time-outline' : 'calendar-outline'} color="muted" />
      </Touchable>
      <Sheet
        visible={open}
        title={frame.label}
        onClose={() => setOpen(false)}
        footer={<Button size="page" label={t('common.done')} onPress={finish} />}
      >
        <DateTimePicker
          {...picker}
          mode={mode}
          display={mode === 'date' ? 'inline' : 'spinner'}
          themeVariant={scheme}
          value={draft}
          onValueChange={(_, date) => setDraft(date)}
          style={styles.picker}
        />
      </Sheet>
    </Field>
  );
}

const styles = StyleSheet.create({ value: { flex: 1 }, picker: { alignSelf: 'center' } });

import { hasWeeklyHours, weekdays, type Interval, type Weekday } from '@nightlife/contract';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Chip, ChipRow, Field, SectionTitle, Sheet, Text } from '@/components/ui';
import type { VenueControl } from '@/hooks/venues/useVenueForm';
import { HoursRow } from './HoursRow';
import { allTimesSet, IntervalFields } from './IntervalFields';

interface Draft {
  day: Weekday;
  intervals: Interval[];
  alsoOn: Weekday[];
}

export function WeekEditor({ control }: { control: VenueControl }) {
  const { t } = useTranslation();
  const { value: hours = {}, onChange } = useController({ control, name: 'hours' }).field;
  const [draft, setDraft] = useState<Draft>({ day: 'mon', intervals: [], alsoOn: [] });
  const [editing, setEditing] = useState(false);
  const complete = allTimesSet(draft.intervals);

  function edit(day: Weekday) {
    setDraft({ day, intervals: hours[day] ?? [], alsoOn: [] });
    setEditing(true);
  }

  // However the sheet is closed, what was entered is kept.
  function finish() {
    const days = [draft.day, ...draft.alsoOn];
    const changed = Object.fromEntries(days.map((day) => [day, draft.intervals]));
    if (complete) onChange({ ...hours, ...changed });
    setEditing(false);
  }

  const toggleDay = (day: Weekday) =>
    setDraft({
      ...draft,
      alsoOn: weekdays.filter((each) => draft.alsoOn.includes(each) !== (each === day)),
    });

  return (
    <View>
      <SectionTitle title={t('venues.hours.title')} />
      {!hasWeeklyHours(hours) && <Text variant="meta">{t('venues.editor.hoursHint')}</Text>}
      {weekdays.map((day) => (
        <HoursRow
          key={day}
          name={t(`venues.weekdays.${day}`)}
          intervals={hours[day]}
          onPress={() => edit(day)}
        />
      ))}
      <Sheet
        visible={editing}
        onClose={finish}
        title={t(`venues.weekdays.${draft.day}`)}
        footer={
          <Button size="page" label={t('common.done')} disabled={!complete} onPress={finish} />
        }
      >
        <IntervalFields
          intervals={draft.intervals}
          onChange={(intervals) => setDraft({ ...draft, intervals })}
        />
        <Field label={t('venues.editor.alsoOn')}>
          <ChipRow wrap>
            {weekdays
              .filter((day) => day !== draft.day)
              .map((day) => (
                <Chip
                  key={day}
                  inset
                  label={t(`venues.weekdays.${day}`)}
                  selected={draft.alsoOn.includes(day)}
                  onPress={() => toggleDay(day)}
                />
              ))}
          </ChipRow>
        </Field>
      </Sheet>
    </View>
  );
}

import { dateField, MAX_HOUR_EXCEPTIONS, type HourException } from '@nightlife/contract';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, SectionTitle, Sheet } from '@/components/ui';
import { DateTimeField } from '@/components/ui/forms';
import { spacing } from '@/constants/theme';
import type { VenueControl } from '@/hooks/venues/useVenueForm';
import { problemMessage } from '@/services/errorMessages';
import { formatNight } from '@/services/format';
import { HoursRow } from './HoursRow';
import { allTimesSet, IntervalFields } from './IntervalFields';

const NEW: HourException = { date: '', intervals: [] };

/** Dates whose hours replace those of their weekday. */
export function ExceptionsEditor({ control }: { control: VenueControl }) {
  const { t } = useTranslation();
  const { value: all = [], onChange } = useController({ control, name: 'hourExceptions' }).field;
  const [opened, setOpened] = useState(NEW);
  const [draft, setDraft] = useState(NEW);
  const [editing, setEditing] = useState(false);
  const others = all.filter(({ date }) => date !== opened.date);
  const repeated = editing && others.some(({ date }) => date === draft.date);
  const complete =
    dateField.safeParse(draft.date).success && !repeated && allTimesSet(draft.intervals);

  function edit(exception: HourException) {
    setOpened(exception);
    setDraft(exception);
    setEditing(true);
  }

  function closeWith(exceptions: HourException[]) {
    onChange([...exceptions].sort((a, b) => a.date.localeCompare(b.date)));
    setEditing(false);
  }

  const finish = () => closeWith(complete ? [...others, draft] : all);

  return (
    <View>
      <SectionTitle title={t('venues.editor.exceptions')} />
      {all.map((exception) => (
        <HoursRow
          key={exception.date}
          name={formatNight(exception.date)}
          intervals={exception.intervals}
          onPress={() => edit(exception)}
        />
      ))}
      {all.length < MAX_HOUR_EXCEPTIONS && (
        <Button
          variant="soft"
          icon="add"
          label={t('venues.editor.addException')}
          onPress={() => edit(NEW)}
          style={styles.add}
        />
      )}
      <Sheet
        visible={editing}
        onClose={finish}
        title={t('venues.hours.special')}
        footer={
          <Button size="page" label={t('common.done')} disabled={!complete} onPress={finish} />
        }
      >
        <DateTimeField
          mode="date"
          label={t('venues.editor.date')}
          value={draft.date}
          error={repeated ? problemMessage('repeated_date') : null}
          onChange={(date) => setDraft({ ...draft, date })}
        />
        <IntervalFields
          intervals={draft.intervals}
          onChange={(intervals) => setDraft({ ...draft, intervals })}
        />
        {opened !== NEW && (
          <Button
            variant="destructive"
            label={t('venues.editor.removeException')}
            onPress={() => closeWith(others)}
          />
        )}
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({ add: { marginTop: spacing.sm } });

import { dateField, nightOf, type Mood } from '@nightlife/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { openPlaceSheet } from '@/components/location/placeSheetState';
import { Button, Chip, ChipRow, Sheet } from '@/components/ui';
import { DateTimeField } from '@/components/ui/forms';
import { useNow } from '@/hooks/data';
import { formatRadius } from '@/services/distanceFormat';
import { deviceTimeZone, formatNight } from '@/services/format';
import { MoodChips } from './MoodChips';

interface Filters {
  /** `tonight`, `weekend` or a night's date. */
  when?: string;
  mood: Mood[];
}

export const NO_FILTERS: Filters = { mood: [] };

const isDate = (text: string | undefined): text is string => dateField.safeParse(text).success;

interface Props {
  value: Filters;
  radiusKm: number;
  onChange: (value: Filters) => void;
}

export function EventFilters({ value, radiusKm, onChange }: Props) {
  const { t } = useTranslation();
  const tonight = nightOf(useNow(), deviceTimeZone());
  const [picking, setPicking] = useState(false);
  const [night, setNight] = useState(tonight);
  const { when } = value;
  const picked = isDate(when) ? formatNight(when) : null;
  const toggle = (choice?: string) =>
    onChange({ ...value, when: choice === when ? undefined : choice });

  function showNight() {
    onChange({ ...value, when: night });
    setPicking(false);
  }

  return (
    <>
      <ChipRow>
        <Chip
          label={t('events.tonight')}
          selected={when === 'tonight'}
          onPress={() => toggle('tonight')}
        />
        <Chip
          label={t('events.filters.weekend')}
          selected={when === 'weekend'}
          onPress={() => toggle('weekend')}
        />
        <Chip
          icon={picked ? 'close' : 'calendar-outline'}
          label={picked ?? t('events.filters.pickDate')}
          selected={!!picked}
          onPress={() => (picked ? toggle(when) : setPicking(true))}
        />
        <MoodChips value={value.mood} onChange={(mood) => onChange({ ...value, mood })} />
        <Chip
          icon="navigate-outline"
          label={t('events.filters.distance', { radius: formatRadius(radiusKm) })}
          onPress={openPlaceSheet}
        />
      </ChipRow>
      <Sheet
        visible={picking}
        onClose={() => setPicking(false)}
        title={t('events.filters.pickDate')}
        footer={
          <Button
            size="page"
            label={t('events.filters.showNight')}
            disabled={!isDate(night)}
            onPress={showNight}
          />
        }
      >
        <DateTimeField
          mode="date"
          label={t('events.filters.night')}
          hint={t('events.filters.nightHint')}
          value={night}
          min={tonight}
          onChange={setNight}
        />
      </Sheet>
    </>
  );
}

import { DRESS_CODE_LENGTH, MAX_PRICE_LEVEL } from '@nightlife/contract';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow, Field, SectionTitle } from '@/components/ui';
import { FormTextField } from '@/components/ui/forms';
import type { VenueControl } from '@/hooks/venues/useVenueForm';
import { priceWords } from '@/services/venueWords';

const PRICE_LEVELS = Array.from({ length: MAX_PRICE_LEVEL }, (_, index) => index + 1);

export function FactsEditor({ control }: { control: VenueControl }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionTitle title={t('venues.facts.title')} />
      <FormTextField
        control={control}
        name="minimumAge"
        label={t('venues.facts.minimumAge')}
        inputMode="numeric"
        maxLength={2}
      />
      <FormTextField
        control={control}
        name="dressCode"
        label={t('venues.facts.dressCode')}
        limit={DRESS_CODE_LENGTH}
      />
      <OneOrNone
        control={control}
        name="priceLevel"
        label={t('venues.facts.priceLevel')}
        options={PRICE_LEVELS.map((level) => [level, priceWords(level)])}
      />
      <OneOrNone
        control={control}
        name="stepFree"
        label={t('venues.facts.access')}
        options={[
          [true, t('venues.facts.stepFree')],
          [false, t('venues.facts.hasSteps')],
        ]}
      />
      <FormTextField
        control={control}
        name="phone"
        label={t('venues.facts.phone')}
        inputMode="tel"
      />
      <FormTextField
        control={control}
        name="website"
        label={t('venues.facts.website')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </>
  );
}

interface ChoiceProps {
  control: VenueControl;
  name: 'priceLevel' | 'stepFree';
  label: string;
  options: [value: number | boolean, label: string][];
}

/** Pressing the chosen chip again leaves the fact unstated. */
function OneOrNone({ control, name, label, options }: ChoiceProps) {
  const { value: chosen, onChange } = useController({ control, name }).field;
  return (
    <Field label={label}>
      <ChipRow wrap>
        {options.map(([value, words]) => (
          <Chip
            key={words}
            inset
            label={words}
            selected={value === chosen}
            onPress={() => onChange(value === chosen ? null : value)}
          />
        ))}
      </ChipRow>
    </Field>
  );
}

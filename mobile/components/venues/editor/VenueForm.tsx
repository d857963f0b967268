import { limits, moods, type Mood, type VenueDetail } from '@nightlife/contract';
import { useState } from 'react';
import { useController, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip, ChipRow, Field, SwitchRow } from '@/components/ui';
import { FormScreen, FormTextField } from '@/components/ui/forms';
import { useVenueForm } from '@/hooks/venues/useVenueForm';
import { ExceptionsEditor } from './ExceptionsEditor';
import { FactsEditor } from './FactsEditor';
import { PhotosEditor } from './PhotosEditor';
import { PlaceEditor } from './PlaceEditor';
import { WeekEditor } from './WeekEditor';

export function VenueForm({
  venue,
  onSaved,
}: {
  venue?: VenueDetail;
  onSaved: (id: string) => void;
}) {
  const { t } = useTranslation();
  const { form, save } = useVenueForm(venue, onSaved);
  const { control } = form;
  const { isDirty, isSubmitting, errors } = useFormState({ control });
  const { value: chosenMoods = [], onChange: setMoods } = useController({
    control,
    name: 'moodTags',
  }).field;
  const { value: closed = false, onChange: setClosed } = useController({
    control,
    name: 'temporarilyClosed',
  }).field;
  const [uploading, setUploading] = useState(false);

  const toggleMood = (mood: Mood) =>
    setMoods(moods.filter((each) => chosenMoods.includes(each) !== (each === mood)));

  return (
    <FormScreen
      title={t(venue ? 'venues.manage.edit' : 'venues.editor.newTitle')}
      dirty={isDirty || uploading}
      error={Object.keys(errors).length ? t('venues.editor.check') : null}
      submit={{
        label: t(venue ? 'common.save' : 'venues.editor.create'),
        busy: isSubmitting,
        disabled: uploading,
        onPress: () => void save(),
      }}
    >
      <PhotosEditor control={control} onBusyChange={setUploading} />
      <FormTextField
        control={control}
        name="name"
        label={t('venues.editor.name')}
        limit={limits.nameLength}
      />
      <FormTextField
        multiline
        control={control}
        name="description"
        label={t('venues.editor.description')}
        limit={limits.descriptionLength}
      />
      <Field label={t('venues.editor.moods')}>
        <ChipRow wrap>
          {moods.map((mood) => (
            <Chip
              key={mood}
              inset
              label={t(`common.moods.${mood}`)}
              selected={chosenMoods.includes(mood)}
              onPress={() => toggleMood(mood)}
            />
          ))}
        </ChipRow>
      </Field>
      <PlaceEditor control={control} />
      <WeekEditor control={control} />
      <ExceptionsEditor control={control} />
      <SwitchRow
        label={t('venues.editor.temporarilyClosed')}
        detail={t('venues.editor.temporarilyClosedHint')}
        value={closed}
        onChange={setClosed}
        style={styles.flush}
      />
      <FactsEditor control={control} />
    </FormScreen>
  );
}

const styles = StyleSheet.create({ flush: { paddingHorizontal: 0 } });

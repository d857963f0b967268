import { limits, type NightEvent } from '@nightlife/contract';
import { useState } from 'react';
import { Controller, useFormState, useWatch, type Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PhotoField } from '@/components/media/PhotoField';
import { Button, ChipRow, Field } from '@/components/ui';
import { FormDateTimeField, FormScreen, FormTextField } from '@/components/ui/forms';
import { useEventSaver, useVenueTimeZone } from '@/hooks/events/useEventTools';
import { useZodForm } from '@/hooks/forms';
import { ApiError } from '@/services/api';
import { now } from '@/services/clock';
import { errorMessage } from '@/services/errorMessages';
import { zoneName } from '@/services/events/wording';
import { confirm } from '@/services/overlays';
import { eventFormSchema, type EventForm, type EventRequest } from '@/utils/eventForm';
import { MoodChips } from '../MoodChips';
import { HostFields } from './HostFields';
import { TicketTypeFields } from './TicketTypeFields';

interface Props {
  initial: EventForm;
  /** The event being edited; without one, saving creates. */
  editing?: NightEvent;
  /** The event that `initial` came from, edited or copied. */
  source?: NightEvent;
  onSaved: (event: NightEvent) => void;
}

export function EventEditor({ initial, editing, source, onSaved }: Props) {
  const { t } = useTranslation();
  const form = useZodForm(eventFormSchema, initial);
  const { control } = form;
  const { dirtyFields, isSubmitting } = useFormState({ control });
  const [venueId, startsAt] = useWatch({ control, name: ['venueId', 'startsAt'] });
  const timeZone = useVenueTimeZone(venueId) ?? source?.timeZone;
  const saveEvent = useEventSaver(editing?.id);
  const [uploading, setUploading] = useState(false);
  const [failure, setFailure] = useState<string | null>(null);
  const isLive = !!editing && editing.status !== 'draft';
  // The only venue chooses itself, which is nothing to ask about on leaving.
  const dirty = Object.keys(dirtyFields).some((name) => editing || name !== 'venueId');

  function showRefusal(error: unknown) {
    const problems = (error instanceof ApiError && error.details.fields) || {};
    for (const [path, message] of Object.entries(problems)) {
      form.setError(path as Path<EventForm>, { message });
    }
    setFailure(errorMessage(error));
  }

  /** A night in the past may be put up for its photos, but is more often a mistyped date. */
  const isMeant = async ({ endsAt }: EventRequest) =>
    new Date(endsAt) > now() ||
    confirm({
      title: t('events.editor.pastTitle'),
      body: t('events.editor.pastBody'),
      confirmLabel: t('events.editor.publish'),
    });

  function save(status: EventRequest['status']) {
    setFailure(null);
    void form.handleSubmit(
      async (request) => {
        if (status === 'published' && !isLive && !(await isMeant(request))) return;
        await saveEvent({ ...request, status }).then(onSaved, showRefusal);
      },
      () => setFailure(t('events.editor.check')),
    )();
  }

  return (
    <FormScreen
      title={t(editing ? 'events.editor.edit' : 'events.editor.new')}
      dirty={dirty}
      error={failure}
      submit={{
        label: t(isLive ? 'events.editor.saveChanges' : 'events.editor.publish'),
        busy: isSubmitting,
        disabled: uploading,
        onPress: () => save('published'),
      }}
      right={
        !isLive && (
          <Button
            variant="secondary"
            label={t('events.editor.saveDraft')}
            disabled={uploading || isSubmitting}
            onPress={() => save('draft')}
          />
        )
      }
    >
      <FormTextField
        control={control}
        name="title"
        label={t('events.editor.name')}
        limit={limits.titleLength}
      />
      <HostFields control={control} event={source} />
      <FormDateTimeField
        control={control}
        name="startsAt"
        label={t('events.editor.starts')}
        hint={timeZone && t('events.editor.zone', { zone: zoneName(timeZone) })}
        timeZone={timeZone}
      />
      <FormDateTimeField
        control={control}
        name="endsAt"
        label={t('events.editor.ends')}
        min={startsAt || undefined}
        timeZone={timeZone}
      />
      <FormTextField
        control={control}
        name="description"
        label={t('events.editor.description')}
        limit={limits.descriptionLength}
        multiline
      />
      <Controller
        control={control}
        name="moodTags"
        render={({ field }) => (
          <Field label={t('events.editor.moods')}>
            <ChipRow wrap>
              <MoodChips inset value={field.value} onChange={field.onChange} />
            </ChipRow>
          </Field>
        )}
      />
      <Controller
        control={control}
        name="flyer"
        render={({ field }) => (
          <PhotoField
            shape="flyer"
            label={t('events.editor.flyer')}
            value={field.value}
            onChange={field.onChange}
            onBusyChange={setUploading}
          />
        )}
      />
      <TicketTypeFields control={control} timeZone={timeZone} />
    </FormScreen>
  );
}

import {
  limits,
  REMOVAL_ANSWER_HOURS,
  removalNoteSchema,
  type GalleryItem,
} from '@nightlife/contract';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui';
import { FormTextField } from '@/components/ui/forms';
import { useZodForm } from '@/hooks/forms';
import { useRequestRemoval } from '@/hooks/gallery/useItemEdits';
import { TextSheet } from './TextSheet';

export function RemovalSheet({ item, onClosed }: { item: GalleryItem; onClosed: () => void }) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useZodForm(removalNoteSchema, { note: '' });
  const { isDirty } = useFormState({ control });
  const request = useRequestRemoval(item);
  return (
    <TextSheet
      title={t('gallery.removal.title')}
      submitLabel={t('gallery.removal.send')}
      dirty={isDirty}
      saving={request}
      onSubmit={() => void handleSubmit(({ note }) => request.mutate(note))()}
      onClosed={onClosed}
    >
      <Text>{t('gallery.removal.body', { hours: REMOVAL_ANSWER_HOURS })}</Text>
      <FormTextField
        control={control}
        name="note"
        label={t('gallery.removal.note')}
        multiline
        minHeight={88}
        limit={limits.reasonLength}
      />
    </TextSheet>
  );
}

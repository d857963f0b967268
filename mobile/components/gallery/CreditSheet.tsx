import { endpoints, limits, type GalleryItem } from '@nightlife/contract';
import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SwitchRow } from '@/components/ui';
import { FormTextField } from '@/components/ui/forms';
import { useZodForm } from '@/hooks/forms';
import { useSetCredit } from '@/hooks/gallery/useItemEdits';
import { TextSheet } from './TextSheet';

export function CreditSheet({ item, onClosed }: { item: GalleryItem; onClosed: () => void }) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useZodForm(endpoints.updateGalleryItem.body, {
    credit: item.credit ?? '',
  });
  const { isDirty } = useFormState({ control });
  const [forAll, setForAll] = useState(false);
  const saving = useSetCredit(item);
  return (
    <TextSheet
      title={t('gallery.edit.credit')}
      submitLabel={t('common.save')}
      dirty={isDirty}
      saving={saving}
      onSubmit={() => void handleSubmit(({ credit }) => saving.mutate({ credit, forAll }))()}
      onClosed={onClosed}
    >
      <FormTextField
        control={control}
        name="credit"
        label={t('gallery.edit.creditLabel')}
        hint={t('gallery.edit.creditHint')}
        limit={limits.nameLength}
      />
      <SwitchRow
        label={t('gallery.edit.creditAll')}
        value={forAll}
        onChange={setForAll}
        style={styles.flush}
      />
    </TextSheet>
  );
}

const styles = StyleSheet.create({ flush: { paddingHorizontal: 0 } });

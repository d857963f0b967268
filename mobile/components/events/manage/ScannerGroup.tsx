import { endpoints, type Scanner } from '@nightlife/contract';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton, MenuGroup, MenuRow, Sheet } from '@/components/ui';
import { FormPhoneField } from '@/components/ui/forms';
import { useScanners } from '@/hooks/events/useEventTools';
import { showFormError, useZodForm } from '@/hooks/forms';
import { useMe } from '@/hooks/session';
import { confirm } from '@/services/overlays';

export function ScannerGroup({ eventId }: { eventId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const me = useMe();
  const { list, add, remove } = useScanners(eventId);
  const form = useZodForm(endpoints.addScanner.body, { mobile: '' });
  const [adding, setAdding] = useState(false);

  const addNumber = (mobile: string) =>
    add.mutate(mobile, {
      onSuccess: () => setAdding(false),
      onError: (error) => showFormError(form, error),
    });
  const submit = () => void form.handleSubmit(({ mobile }) => addNumber(mobile))();

  async function askToRemove({ id, maskedMobile }: Scanner) {
    const sure = await confirm({
      title: t('events.manage.removeScannerTitle', { number: maskedMobile }),
      confirmLabel: t('common.remove'),
      destructive: true,
    });
    if (sure) remove.mutate(id);
  }

  return (
    <>
      <MenuGroup title={t('events.manage.scanners')}>
        {list.data?.map((scanner) => (
          <MenuRow
            key={scanner.id}
            icon="scan-outline"
            label={scanner.maskedMobile}
            trailing={
              <IconButton
                icon="close"
                label={t('events.manage.removeScanner', { number: scanner.maskedMobile })}
                onPress={() => void askToRemove(scanner)}
              />
            }
          />
        ))}
        <MenuRow
          icon="person-add-outline"
          label={t('events.manage.addScanner')}
          onPress={() => setAdding(true)}
        />
        <MenuRow
          icon="list-outline"
          label={t('events.manage.activity')}
          onPress={() => navigation.navigate('ScanActivity', { eventId })}
        />
      </MenuGroup>
      <Sheet
        visible={adding}
        onClose={() => setAdding(false)}
        onClosed={() => form.reset()}
        title={t('events.manage.addScanner')}
        footer={
          <Button
            size="page"
            label={t('events.manage.add')}
            busy={add.isPending}
            onPress={submit}
          />
        }
      >
        <FormPhoneField
          control={form.control}
          name="mobile"
          hint={t('events.manage.scannerHint')}
        />
        {me && (
          <Button
            variant="soft"
            label={t('events.manage.addMe')}
            onPress={() => addNumber(me.mobile)}
          />
        )}
      </Sheet>
    </>
  );
}

import type { UseMutationResult } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, Sheet } from '@/components/ui';
import { errorMessage } from '@/services/errorMessages';
import { confirm } from '@/services/overlays';

interface Props {
  title: string;
  submitLabel: string;
  dirty: boolean;
  saving: Pick<UseMutationResult, 'isPending' | 'isSuccess' | 'error'>;
  onSubmit: () => void;
  onClosed: () => void;
  children: ReactNode;
}

/** A small form in a sheet, open from when it mounts until it is saved or given up. */
export function TextSheet({
  title,
  submitLabel,
  dirty,
  saving,
  onSubmit,
  onClosed,
  children,
}: Props) {
  const { t } = useTranslation();
  const [givenUp, setGivenUp] = useState(false);

  async function close() {
    const question = {
      title: t('common.discard.title'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.keep'),
      destructive: true,
    };
    setGivenUp(!dirty || (await confirm(question)));
  }

  return (
    <Sheet
      visible={!givenUp && !saving.isSuccess}
      title={title}
      onClose={() => void close()}
      onClosed={onClosed}
      footer={<Button size="page" label={submitLabel} busy={saving.isPending} onPress={onSubmit} />}
    >
      {children}
      {saving.error && <Notice tone="danger" text={errorMessage(saving.error)} />}
    </Sheet>
  );
}

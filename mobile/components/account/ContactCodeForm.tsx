import { limits, type ContactKind } from '@nightlife/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, Text } from '@/components/ui';
import { CodeField, FormScreen } from '@/components/ui/forms';
import { useContactCode, useSaveProfile } from '@/hooks/account/useAccountChanges';
import { useHealth } from '@/hooks/session';
import { hasCode } from '@/services/api';
import { errorMessage } from '@/services/errorMessages';
import { displayContact } from '@/utils/displayContact';

interface Props {
  kind: ContactKind;
  value: string;
  onCorrect: () => void;
  onConfirmed: () => void;
}

export function ContactCodeForm({ kind, value, onCorrect, onConfirmed }: Props) {
  const { t } = useTranslation();
  const demo = useHealth()?.demo;
  const [code, setCode] = useState('');
  const save = useSaveProfile(onConfirmed);
  const resend = useContactCode(kind);
  const isSpent = hasCode(save.error, 'code_locked', 'code_expired');

  function confirmCode(entered: string) {
    if (save.isPending) return;
    save.mutate(
      { [kind]: value, code: entered },
      { onError: (error) => hasCode(error, 'code_wrong') && setCode('') },
    );
  }

  function startAfresh() {
    save.reset();
    setCode('');
  }

  const resendButton = {
    label: t('accounts.contact.resend'),
    busy: resend.isPending,
    onPress: () => resend.mutate(value, { onSuccess: startAfresh }),
  };
  const confirmButton = {
    label: t('accounts.contact.confirm'),
    busy: save.isPending,
    disabled: code.length < limits.codeDigits,
    onPress: () => confirmCode(code),
  };

  return (
    <FormScreen
      title={t(`accounts.contact.${kind}.title`)}
      leave="back"
      error={resend.error && errorMessage(resend.error)}
      submit={isSpent ? resendButton : confirmButton}
    >
      <Text>
        {t('accounts.contact.sent', {
          value: displayContact(kind, value),
          minutes: limits.codeMinutes,
        })}
      </Text>
      <CodeField
        value={code}
        onChangeText={setCode}
        onComplete={confirmCode}
        error={save.error && errorMessage(save.error)}
      />
      {resend.isSuccess && !save.error && (
        <Notice tone="success" text={t('accounts.contact.resent')} />
      )}
      {demo && <Notice text={t('auth.demo.code', { code: demo.code })} />}
      {!isSpent && <Button variant="secondary" {...resendButton} />}
      <Button variant="plain" label={t('accounts.contact.correct')} onPress={onCorrect} />
    </FormScreen>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/params';
import { ContactCodeForm } from '@/components/account/ContactCodeForm';
import { NewContactForm } from '@/components/account/NewContactForm';
import { useMe } from '@/hooks/session';
import { useGoBack } from '@/hooks/useGoBack';
import { showToast } from '@/services/overlays';

export default function ChangeContactScreen({ route }: ScreenProps<'ChangeContact'>) {
  const { kind } = route.params;
  const { t } = useTranslation();
  const goBack = useGoBack();
  const current = useMe()?.[kind] ?? '';
  const [{ value, codeSent }, setStep] = useState({ value: '', codeSent: false });

  function finish() {
    showToast(t(`accounts.contact.${kind}.changed`));
    goBack();
  }

  return codeSent ? (
    <ContactCodeForm
      kind={kind}
      value={value}
      onCorrect={() => setStep({ value, codeSent: false })}
      onConfirmed={finish}
    />
  ) : (
    <NewContactForm
      kind={kind}
      current={current}
      initial={value}
      onSent={(sentTo) => setStep({ value: sentTo, codeSent: true })}
    />
  );
}

import { limits } from '@nightlife/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice } from '@/components/ui';
import { CodeField } from '@/components/ui/forms';
import { useResendCode } from '@/hooks/auth/useAuth';
import { useHealth } from '@/hooks/session';
import { hasCode } from '@/services/api';
import { errorMessage } from '@/services/errorMessages';
import { formatMobileUnbroken } from '@/utils/phoneInput';
import { AuthScreen } from './AuthScreen';

interface Props {
  mobile: string;
  /** Why no code was sent on the way here. */
  sendProblem?: string;
  code: string;
  onChangeCode: (code: string) => void;
  onSubmit: (code: string) => void;
  onResent: () => void;
  busy: boolean;
  error: unknown;
}

export function CodeStep({
  mobile,
  code,
  onChangeCode,
  onSubmit,
  onResent,
  busy,
  error,
  ...props
}: Props) {
  const { t } = useTranslation();
  const demo = useHealth()?.demo;
  const resend = useResendCode();
  const [incomplete, setIncomplete] = useState(false);
  const spent = hasCode(error, 'code_locked', 'code_expired');
  const sendProblem = resend.isIdle
    ? props.sendProblem
    : resend.error && errorMessage(resend.error);
  const codeProblem = error ? errorMessage(error) : incomplete ? t('problems.invalid_code') : null;

  const resendButton = {
    label: t('auth.verify.resend'),
    busy: resend.isPending,
    onPress: () => resend.mutate(mobile, { onSuccess: onResent }),
  };
  const verifyButton = {
    label: t('auth.verify.submit'),
    busy,
    onPress: () => (code.length === limits.codeDigits ? onSubmit(code) : setIncomplete(true)),
  };

  return (
    <AuthScreen
      title={t('auth.verify.title')}
      intro={t('auth.verify.intro', {
        mobile: formatMobileUnbroken(mobile),
        minutes: limits.codeMinutes,
      })}
      error={sendProblem}
      submit={spent ? resendButton : verifyButton}
    >
      <CodeField
        value={code}
        onChangeText={(typed) => {
          setIncomplete(false);
          onChangeCode(typed);
        }}
        onComplete={onSubmit}
        error={codeProblem}
      />
      {resend.isSuccess && !error && <Notice tone="success" text={t('auth.verify.resent')} />}
      {demo && <Notice text={t('auth.demo.code', { code: demo.code })} />}
      {!spent && <Button variant="plain" {...resendButton} />}
    </AuthScreen>
  );
}

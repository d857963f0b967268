import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AuthScreen } from '@/components/auth/AuthScreen';
import { CodeStep } from '@/components/auth/CodeStep';
import { ProfileStep } from '@/components/auth/ProfileStep';
import { Button } from '@/components/ui';
import { useVerifyCode, type Attempt } from '@/hooks/auth/useAuth';
import { hasCode } from '@/services/api';
import { haptic } from '@/services/device/haptics';
import { errorMessage } from '@/services/errorMessages';
import { formatDate } from '@/services/format';
import type { AuthScreenProps } from './params';

type Step = { name: 'code' | 'profile' } | { name: 'reactivate'; erasesAt: string };

export function VerifyCodeScreen({ route, navigation }: AuthScreenProps<'VerifyCode'>) {
  const { t } = useTranslation();
  const { mobile, profile, sendProblem } = route.params;
  const [attempt, setAttempt] = useState<Attempt>({ mobile, profile, code: '' });
  const [step, setStep] = useState<Step>({ name: 'code' });
  const verify = useVerifyCode();
  const status = { busy: verify.isPending || verify.isSuccess, error: verify.error };
  const setCode = (code: string) => setAttempt((earlier) => ({ ...earlier, code }));

  function refused(error: Error) {
    if (hasCode(error, 'code_wrong', 'code_expired', 'code_locked')) {
      haptic('error');
      setCode('');
      setStep({ name: 'code' });
    } else if (hasCode(error, 'profile_required', 'email_taken', 'under_age')) {
      setStep({ name: 'profile' });
    } else if (hasCode(error, 'account_deactivated')) {
      setStep({ name: 'reactivate', erasesAt: String(error.details.erasesAt) });
    }
  }

  function submit(change: Partial<Attempt>) {
    if (status.busy) return;
    const next = { ...attempt, ...change };
    setAttempt(next);
    verify.mutate(next, { onError: refused });
  }

  if (step.name === 'profile') {
    return (
      <ProfileStep
        {...status}
        profile={profile}
        onSubmit={(given) => submit({ profile: given })}
        onReadTerms={() => navigation.navigate('Terms')}
      />
    );
  }

  if (step.name === 'reactivate') {
    const failed = verify.error && !hasCode(verify.error, 'account_deactivated');
    return (
      <AuthScreen
        title={t('auth.reactivate.title')}
        intro={t('auth.reactivate.intro', { date: formatDate(step.erasesAt) })}
        error={failed ? errorMessage(verify.error) : null}
        submit={{
          label: t('auth.reactivate.submit'),
          busy: status.busy,
          onPress: () => submit({ reactivate: true }),
        }}
      >
        <Button
          variant="secondary"
          label={t('auth.reactivate.decline')}
          onPress={() => navigation.popToTop()}
        />
      </AuthScreen>
    );
  }

  return (
    <CodeStep
      {...status}
      mobile={mobile}
      sendProblem={sendProblem}
      code={attempt.code}
      onChangeCode={setCode}
      onSubmit={(code) => submit({ code })}
      onResent={() => {
        verify.reset();
        setCode('');
      }}
    />
  );
}

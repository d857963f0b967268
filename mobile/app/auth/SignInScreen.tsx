import { mobileField } from '@nightlife/contract';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { AuthScreen } from '@/components/auth/AuthScreen';
import { FormPhoneField } from '@/components/ui/forms';
import { useFirstCode } from '@/hooks/auth/useAuth';
import { useZodForm } from '@/hooks/forms';
import { errorMessage } from '@/services/errorMessages';
import type { AuthScreenProps } from './params';

const schema = z.object({ mobile: mobileField });

export function SignInScreen({ navigation }: AuthScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const form = useZodForm(schema, { mobile: '' });
  const send = useFirstCode();
  const submit = form.handleSubmit(({ mobile }) =>
    send.mutate(mobile, {
      onSuccess: (sent) => navigation.navigate('VerifyCode', { mobile, ...sent }),
    }),
  );

  return (
    <AuthScreen
      title={t('auth.signIn.title')}
      intro={t('auth.signIn.intro')}
      error={send.error && errorMessage(send.error)}
      submit={{ label: t('auth.sendCode'), busy: send.isPending, onPress: () => void submit() }}
    >
      <FormPhoneField
        control={form.control}
        name="mobile"
        autoFocus
        onSubmitEditing={() => void submit()}
      />
    </AuthScreen>
  );
}

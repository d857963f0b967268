import { mobileField } from '@nightlife/contract';
import { FormProvider, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AuthScreen } from '@/components/auth/AuthScreen';
import { ProfileFields } from '@/components/auth/ProfileFields';
import { FormPhoneField } from '@/components/ui/forms';
import { emptyProfile, profileFormSchema } from '@/hooks/auth/profileForm';
import { useFirstCode } from '@/hooks/auth/useAuth';
import { useDiscardGuard, useZodForm } from '@/hooks/forms';
import { errorMessage } from '@/services/errorMessages';
import type { AuthScreenProps } from './params';

const schema = profileFormSchema.extend({ mobile: mobileField });

export function SignUpScreen({ navigation }: AuthScreenProps<'SignUp'>) {
  const { t } = useTranslation();
  const form = useZodForm(schema, { ...emptyProfile(), mobile: '' });
  useDiscardGuard(useFormState({ control: form.control }).isDirty);
  const send = useFirstCode();
  const submit = form.handleSubmit(({ mobile, ...profile }) =>
    send.mutate(mobile, {
      onSuccess: (sent) => navigation.navigate('VerifyCode', { mobile, profile, ...sent }),
    }),
  );

  return (
    <AuthScreen
      title={t('auth.signUp.title')}
      intro={t('auth.signUp.intro')}
      error={send.error && errorMessage(send.error)}
      submit={{ label: t('auth.sendCode'), busy: send.isPending, onPress: () => void submit() }}
    >
      <FormProvider {...form}>
        <ProfileFields onReadTerms={() => navigation.navigate('Terms')}>
          <FormPhoneField control={form.control} name="mobile" />
        </ProfileFields>
      </FormProvider>
    </AuthScreen>
  );
}

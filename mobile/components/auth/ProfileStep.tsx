import type { SignUpProfile } from '@nightlife/contract';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { emptyProfile, profileFormSchema } from '@/hooks/auth/profileForm';
import { useZodForm } from '@/hooks/forms';
import { hasCode } from '@/services/api';
import { errorMessage } from '@/services/errorMessages';
import { AuthScreen } from './AuthScreen';
import { ProfileFields } from './ProfileFields';

interface Props {
  /** What the server turned down, if the user has already given their details. */
  profile?: SignUpProfile;
  onSubmit: (profile: SignUpProfile) => void;
  onReadTerms: () => void;
  busy: boolean;
  error: unknown;
}

/** The code was right but the account's details are missing or refused; the same code is used again. */
export function ProfileStep({ profile, onSubmit, onReadTerms, busy, error }: Props) {
  const { t } = useTranslation();
  const form = useZodForm(profileFormSchema, profile ?? emptyProfile());
  const submit = form.handleSubmit((values) => onSubmit(values));
  return (
    <AuthScreen
      title={t('auth.finish.title')}
      intro={t(profile ? 'auth.finish.correct' : 'auth.finish.intro')}
      error={error && !hasCode(error, 'profile_required') ? errorMessage(error) : null}
      submit={{ label: t('auth.finish.submit'), busy, onPress: () => void submit() }}
    >
      <FormProvider {...form}>
        <ProfileFields onReadTerms={onReadTerms} />
      </FormProvider>
    </AuthScreen>
  );
}

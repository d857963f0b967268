import { signUpProfileSchema, limits, type User } from '@nightlife/contract';
import { useTranslation } from 'react-i18next';
import { PhotoField } from '@/components/media/PhotoField';
import { Screen, Skeleton } from '@/components/ui';
import { FormScreen, FormTextField } from '@/components/ui/forms';
import { useSaveProfile } from '@/hooks/account/useAccountChanges';
import { useAvatarChoice } from '@/hooks/account/useAvatarChoice';
import { useZodForm } from '@/hooks/forms';
import { useMe } from '@/hooks/session';
import { useGoBack } from '@/hooks/useGoBack';
import { errorMessage } from '@/services/errorMessages';
import { showToast } from '@/services/overlays';

const schema = signUpProfileSchema.pick({ name: true });

export default function EditProfileScreen() {
  const me = useMe();
  if (me) return <ProfileForm me={me} />;
  return (
    <Screen title="" scroll>
      <Skeleton shape="row" />
    </Screen>
  );
}

function ProfileForm({ me }: { me: User }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const form = useZodForm(schema, { name: me.name });
  const avatar = useAvatarChoice(me.avatarUrl);
  const save = useSaveProfile(() => {
    showToast(t('accounts.profile.saved'));
    goBack();
  });
  const submit = form.handleSubmit(({ name }) => save.mutate({ name, avatarId: avatar.avatarId }));

  return (
    <FormScreen
      title={t('accounts.profile.edit')}
      dirty={form.formState.isDirty || avatar.isDirty}
      error={save.error && errorMessage(save.error)}
      submit={{
        label: t('common.save'),
        busy: save.isPending,
        disabled: avatar.isUploading,
        onPress: () => void submit(),
      }}
    >
      <PhotoField label={t('accounts.profile.photo')} {...avatar.field} />
      <FormTextField
        control={form.control}
        name="name"
        label={t('accounts.profile.name')}
        hint={t('accounts.profile.shown')}
        limit={limits.nameLength}
        autoComplete="name"
        autoCapitalize="words"
      />
    </FormScreen>
  );
}

import { limits, promoterInputSchema, type Promoter } from '@nightlife/contract';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/params';
import { PhotoField } from '@/components/media/PhotoField';
import { Pending, Screen } from '@/components/ui';
import { FormScreen, FormTextField } from '@/components/ui/forms';
import { useAvatarChoice } from '@/hooks/account/useAvatarChoice';
import { useZodForm } from '@/hooks/forms';
import { usePromoterToEdit, useSavePromoter } from '@/hooks/teams/usePromoterEditing';
import { useGoBack } from '@/hooks/useGoBack';
import { errorMessage } from '@/services/errorMessages';
import { showToast } from '@/services/overlays';

export default function PromoterEditorScreen({ route, navigation }: ScreenProps<'PromoterEditor'>) {
  const id = route.params?.id;
  const { t } = useTranslation();
  const goBack = useGoBack();
  const query = usePromoterToEdit(id);

  function finish(saved: Promoter) {
    showToast(t('accounts.promoter.saved'));
    if (id) goBack();
    else navigation.replace('HostTools', { id: saved.id });
  }

  if (!id || query.data) return <PromoterForm promoter={query.data} onSaved={finish} />;
  return (
    <Screen title={t('accounts.promoter.editTitle')} leave="close" scroll>
      <Pending query={query} shape="row" />
    </Screen>
  );
}

interface FormProps {
  promoter: Promoter | undefined;
  onSaved: (promoter: Promoter) => void;
}

function PromoterForm({ promoter, onSaved }: FormProps) {
  const { t } = useTranslation();
  const form = useZodForm(promoterInputSchema, {
    name: promoter?.name ?? '',
    bio: promoter?.bio ?? '',
  });
  const avatar = useAvatarChoice(promoter?.avatarUrl);
  const save = useSavePromoter(promoter?.id, onSaved);
  const submit = form.handleSubmit((values) =>
    save.mutate({ ...values, avatarId: avatar.avatarId }),
  );

  return (
    <FormScreen
      title={t(promoter ? 'accounts.promoter.editTitle' : 'accounts.promoter.createTitle')}
      dirty={form.formState.isDirty || avatar.isDirty}
      error={save.error && errorMessage(save.error)}
      submit={{
        label: t(promoter ? 'common.save' : 'accounts.promoter.create'),
        busy: save.isPending,
        disabled: avatar.isUploading,
        onPress: () => void submit(),
      }}
    >
      <PhotoField label={t('accounts.promoter.photo')} {...avatar.field} />
      <FormTextField
        control={form.control}
        name="name"
        label={t('accounts.promoter.name')}
        limit={limits.nameLength}
        autoCapitalize="words"
      />
      <FormTextField
        control={form.control}
        name="bio"
        label={t('accounts.promoter.bio')}
        limit={limits.bioLength}
        multiline
      />
    </FormScreen>
  );
}

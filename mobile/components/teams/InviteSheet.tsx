import { invitationInputSchema, invitedRoles } from '@nightlife/contract';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Notice, Segmented, Sheet, Text } from '@/components/ui';
import { FormPhoneField } from '@/components/ui/forms';
import { useZodForm } from '@/hooks/forms';
import { useInvite } from '@/hooks/teams/useTeam';
import { errorMessage } from '@/services/errorMessages';
import { showToast } from '@/services/overlays';

interface Props {
  hostId: string;
  visible: boolean;
  onClose: () => void;
}

export function InviteSheet({ hostId, visible, onClose }: Props) {
  const { t } = useTranslation();
  const form = useZodForm(invitationInputSchema, { mobile: '', role: 'manager' });
  const { field: role } = useController({ control: form.control, name: 'role' });
  const invite = useInvite(hostId);

  function finish() {
    onClose();
    form.reset();
    showToast(t('accounts.team.sent'));
  }
  const submit = form.handleSubmit((values) => invite.mutate(values, { onSuccess: finish }));

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title={t('accounts.team.invite')}
      footer={
        <Button
          size="page"
          label={t('accounts.team.send')}
          busy={invite.isPending}
          onPress={() => void submit()}
        />
      }
    >
      <Segmented
        inset
        options={invitedRoles.map((value) => ({ value, label: t(`accounts.team.roles.${value}`) }))}
        value={role.value}
        onChange={role.onChange}
      />
      <Text align="center">{t(`accounts.team.duties.${role.value}`)}</Text>
      <FormPhoneField
        control={form.control}
        name="mobile"
        hint={t('accounts.team.inviteHint')}
        autoComplete="off"
      />
      {invite.error && <Notice tone="danger" text={errorMessage(invite.error)} />}
    </Sheet>
  );
}

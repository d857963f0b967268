import type { ReceivedInvitation } from '@nightlife/contract';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui';
import { useAcceptInvitation, useDeleteInvitation } from '@/hooks/teams/useInvitations';
import { IdentityCard, sharesRow } from '../account/IdentityCard';

export function InvitationCard({ invitation }: { invitation: ReceivedInvitation }) {
  const { id, host, role } = invitation;
  const { t } = useTranslation();
  const accept = useAcceptInvitation();
  const decline = useDeleteInvitation();
  return (
    <IdentityCard
      name={host.name}
      avatarUrl={host.avatarUrl}
      line={t(`accounts.invitation.as.${role}`)}
    >
      <Button
        variant="secondary"
        label={t('accounts.invitation.decline')}
        busy={decline.isPending}
        disabled={accept.isPending}
        onPress={() => decline.mutate(id)}
        style={sharesRow}
      />
      <Button
        label={t('accounts.invitation.accept')}
        busy={accept.isPending}
        disabled={decline.isPending}
        onPress={() => accept.mutate(invitation)}
        style={sharesRow}
      />
    </IdentityCard>
  );
}

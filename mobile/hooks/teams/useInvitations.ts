import type { ReceivedInvitation } from '@nightlife/contract';
import { useQuery } from '@tanstack/react-query';
import { api } from '@/services/api';
import { i18n } from '@/services/i18n';
import { showToast } from '@/services/overlays';
import { refreshAccess, useTeamChange } from './useTeamChange';

export const useMyInvitations = () =>
  useQuery({
    queryKey: ['teams', 'invitations'],
    queryFn: async ({ signal }) => (await api.listMyInvitations({ signal })).items,
    staleTime: 0,
  });

async function accept({ id, host }: ReceivedInvitation) {
  await api.acceptInvitation({ params: { id } });
  showToast(i18n.t('accounts.invitation.joined', { name: host.name }));
}

export const useAcceptInvitation = () => useTeamChange(accept, refreshAccess);

/** Declines the user's own invitation, or withdraws one that their team sent. */
export const useDeleteInvitation = () =>
  useTeamChange((id: string) => api.deleteInvitation({ params: { id } }));

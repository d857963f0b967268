import type { InvitedRole } from '@nightlife/contract';
import { useMutation, useQuery } from '@tanstack/react-query';
import { api } from '@/services/api';
import { refreshAccess, refreshTeams, useTeamChange } from './useTeamChange';

export const useTeam = (id: string) =>
  useQuery({
    queryKey: ['teams', 'members', id],
    queryFn: ({ signal }) => api.getTeam({ params: { id }, signal }),
    staleTime: 0,
  });

export const useInvite = (id: string) =>
  useMutation({
    mutationFn: (body: { mobile: string; role: InvitedRole }) =>
      api.inviteToTeam({ params: { id }, body }),
    onSuccess: refreshTeams,
  });

export const useRemoveMember = (id: string) =>
  useTeamChange((userId: string) => api.removeTeamMember({ params: { id, userId } }));

export const useLeaveTeam = (id: string, onLeft: () => void) =>
  useTeamChange(
    (userId: string) => api.removeTeamMember({ params: { id, userId } }).then(onLeft),
    refreshAccess,
  );

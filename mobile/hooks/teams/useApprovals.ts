import { skipToken, useQuery } from '@tanstack/react-query';
import { api } from '@/services/api';
import { useTeamChange } from './useTeamChange';

/** A venue's approved promoters, or the venues that approved a promoter. For its managers. */
export const useApprovals = (hostId: string | undefined) =>
  useQuery({
    queryKey: ['teams', 'approvals', hostId],
    queryFn: hostId
      ? async ({ signal }) => (await api.listApprovals({ params: { id: hostId }, signal })).items
      : skipToken,
  });

export const useSetApproval = (venueId: string) =>
  useTeamChange(({ promoterId, approved }: { promoterId: string; approved: boolean }) => {
    const params = { id: venueId, promoterId };
    return approved ? api.approvePromoter({ params }) : api.withdrawApproval({ params });
  });

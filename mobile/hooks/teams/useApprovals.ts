import { skipToken, useQuery } from '@tanstack/react-query';
import { api } from '@/services/api';

/** A venue's approved promoters, or the venues that approved a promoter. For its managers. */
export const useApprovals = (hostId: string | undefined) =>
  useQuery({
    queryKey: ['teams', 'approvals', hostId],
    queryFn: hostId
      ? async ({ signal }) => (await api.listApprovals({ params: { id: hostId }, signal })).items
      : skipToken,
  });

import { useQuery } from '@tanstack/react-query';
import { api } from '@/services/api';

/** The venues and promoters that the user runs or shoots for. */
export const useMyHosts = () =>
  useQuery({
    queryKey: ['teams', 'mine'],
    queryFn: async ({ signal }) => (await api.listMyHosts({ signal })).items,
  });

import type { Author, Promoter, PromoterInput } from '@nightlife/contract';
import { skipToken, useMutation, useQuery } from '@tanstack/react-query';
import { api } from '@/services/api';
import { patchEntity } from '@/services/cache';
import { useDebounced, usePagedQuery } from '../data';
import { refreshTeams } from './useTeamChange';

export function usePromoterSearch(typed: string) {
  const q = useDebounced(typed.trim());
  return usePagedQuery({
    queryKey: ['promoterSearch', q],
    fetchPage: (cursor, signal) => api.listPromoters({ query: { q, cursor }, signal }),
    keepPrevious: true,
    meta: { persist: false },
  });
}

/** Never from the cache: saving an old copy would undo another manager's edit. */
export const usePromoterToEdit = (id: string | undefined) =>
  useQuery({
    queryKey: ['promoterToEdit', id],
    queryFn: id ? ({ signal }) => api.getPromoter({ params: { id }, signal }) : skipToken,
    gcTime: 0,
    meta: { persist: false },
  });

async function savePromoter(id: string | undefined, body: PromoterInput): Promise<Promoter> {
  const saved = await (id
    ? api.updatePromoter({ params: { id }, body })
    : api.createPromoter({ body }));
  const { name, avatarUrl } = saved;
  patchEntity<Author>({ id: saved.id, has: 'avatarUrl' }, (author) => ({
    ...author,
    name,
    avatarUrl,
  }));
  patchEntity<Promoter>({ id: saved.id, has: 'bio' }, () => saved);
  await refreshTeams();
  return saved;
}

export const useSavePromoter = (id: string | undefined, onSaved: (promoter: Promoter) => void) =>
  useMutation({ mutationFn: (body: PromoterInput) => savePromoter(id, body), onSuccess: onSaved });

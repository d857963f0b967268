import { usePagedQuery } from '@/hooks/data';
import { api } from '@/services/api';

export const blockedPeopleKey = ['blockedPeople'];

export const useBlockedPeople = () =>
  usePagedQuery({
    queryKey: blockedPeopleKey,
    fetchPage: (cursor, signal) => api.listBlockedPeople({ query: { cursor }, signal }),
  });

import type { ReportTargetType } from '@nightlife/contract';
import { useMutation } from '@tanstack/react-query';
import { api } from '@/services/api';
import { queryClient, removeEntity } from '@/services/cache';
import { forgetPeople } from './forgetPeople';

export interface ReportTarget {
  type: ReportTargetType;
  id: string;
}

export const useReport = () =>
  useMutation({
    mutationFn: ({ target, reason }: { target: ReportTarget; reason: string }) =>
      api.createReport({ body: { targetType: target.type, targetId: target.id, reason } }),
  });

/** Takes what was reported off every screen, as the server has for this user. */
export function hideReported({ type, id }: ReportTarget): void {
  if (type === 'user') return forgetPeople();
  removeEntity(id);
  // Counts and covers may have changed with it.
  void queryClient.invalidateQueries({ refetchType: 'none' });
}

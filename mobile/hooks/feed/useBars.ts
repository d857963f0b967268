import type { Author } from '@nightlife/contract';
import { useMutation } from '@tanstack/react-query';
import { usePagedQuery } from '@/hooks/data';
import { api } from '@/services/api';
import { queryClient } from '@/services/cache';
import { showError } from '@/services/errorMessages';
import { i18n } from '@/services/i18n';
import { confirm, showToast } from '@/services/overlays';

const barsKey = (hostId: string) => ['commentBars', hostId];

const reload = (hostId: string) => queryClient.invalidateQueries({ queryKey: barsKey(hostId) });

export const useBarredPeople = (hostId: string) =>
  usePagedQuery({
    queryKey: barsKey(hostId),
    fetchPage: (cursor, signal) =>
      api.listBarredPeople({ params: { hostId }, query: { cursor }, signal }),
  });

export const useLiftBar = (hostId: string) =>
  useMutation({
    mutationFn: (userId: string) => api.liftCommentBar({ params: { hostId, userId } }),
    onSuccess: () => reload(hostId),
    onError: showError,
  });

export async function barAfterAsking(host: Author, { id, name }: Author): Promise<void> {
  const isSure = await confirm({
    title: i18n.t('feed.bars.barTitle', { name }),
    body: i18n.t('feed.bars.barBody', { host: host.name }),
    confirmLabel: i18n.t('feed.bars.confirm'),
    destructive: true,
  });
  if (!isSure) return;
  await api.barFromCommenting({ params: { hostId: host.id, userId: id } }).then(() => {
    showToast(i18n.t('feed.bars.barred', { name }));
    return reload(host.id);
  }, showError);
}

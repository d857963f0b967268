import { useFocusEffect } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { queryClient } from '@/services/cache';
import { showError } from '@/services/errorMessages';
import { refreshMe } from '../session';

export const refreshTeams = () => queryClient.invalidateQueries({ queryKey: ['teams'] });

const refreshOnReturn = () => void refreshTeams();

/** For a screen that stays mounted under the editors that it opens. */
export const useFreshTeams = () => useFocusEffect(refreshOnReturn);

/** Joining or leaving changes the user's roles, and what they may do on screens already loaded. */
export async function refreshAccess(): Promise<void> {
  await queryClient.invalidateQueries({ refetchType: 'none' });
  await Promise.all([refreshTeams(), refreshMe()]);
}

/** A change made from a list: a failure is a toast, and the list is read again either way. */
export const useTeamChange = <Input = void>(
  change: (input: Input) => Promise<unknown>,
  refresh = refreshTeams,
) => useMutation({ mutationFn: change, onError: showError, onSettled: () => refresh() });

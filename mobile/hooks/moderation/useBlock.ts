import type { Author } from '@nightlife/contract';
import { api } from '@/services/api';
import { queryClient } from '@/services/cache';
import { showError } from '@/services/errorMessages';
import { i18n } from '@/services/i18n';
import { confirm, showToast } from '@/services/overlays';
import { forgetPeople } from './forgetPeople';
import { blockedPeopleKey } from './useBlockedPeople';

type Person = Pick<Author, 'id' | 'name'>;

async function change(action: 'block' | 'unblock', { id, name }: Person): Promise<boolean> {
  const isSure = await confirm({
    title: i18n.t(`media.${action}.title`, { name }),
    body: i18n.t(`media.${action}.body`),
    confirmLabel: i18n.t(`media.${action}.confirm`),
    destructive: action === 'block',
  });
  if (!isSure) return false;
  try {
    await api[`${action}User`]({ params: { id } });
  } catch (error) {
    showError(error);
    return false;
  }
  forgetPeople();
  void queryClient.invalidateQueries({ queryKey: blockedPeopleKey });
  showToast(i18n.t(`media.${action}.done`, { name }));
  return true;
}

const actions = {
  block: (person: Person) => change('block', person),
  unblock: (person: Person) => change('unblock', person),
};

/** Each asks first, reports its own failure, and resolves to whether it was done. */
export const useBlock = () => actions;

import {
  DEACTIVATION_WORD,
  type Author,
  type ContactKind,
  type ProfileChanges,
  type User,
} from '@nightlife/contract';
import { useMutation } from '@tanstack/react-query';
import { api } from '@/services/api';
import { patchEntity } from '@/services/cache';
import { i18n } from '@/services/i18n';
import { showToast } from '@/services/overlays';
import { setMe, signOut } from '../session';

async function saveProfile(body: ProfileChanges): Promise<User> {
  const user = await api.updateMe({ body });
  const { id, name, avatarUrl } = user;
  setMe(user);
  patchEntity<Author>({ id, has: 'avatarUrl' }, (author) => ({ ...author, name, avatarUrl }));
  return user;
}

export const useSaveProfile = (onSaved: () => void) =>
  useMutation({ mutationFn: saveProfile, onSuccess: onSaved });

export const useContactCode = (kind: ContactKind) =>
  useMutation({
    mutationFn: (value: string) => api.requestContactCode({ body: { [kind]: value } }),
  });

export const useDeactivate = () =>
  useMutation({
    async mutationFn() {
      await api.deactivate({ body: { confirm: DEACTIVATION_WORD } });
      await signOut({ tokenRevoked: true });
      showToast(i18n.t('accounts.deactivate.done'));
    },
  });

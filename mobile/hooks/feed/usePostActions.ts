import type { Author, Post } from '@nightlife/contract';
import { useNavigation } from '@react-navigation/native';
import { useBlock } from '@/hooks/moderation/useBlock';
import { useShareLink } from '@/hooks/sharing/useShareLink';
import { api, hasCode } from '@/services/api';
import { queryClient, removeEntity } from '@/services/cache';
import { postKey } from '@/services/cache/posts';
import { showError } from '@/services/errorMessages';
import { i18n } from '@/services/i18n';
import { confirm, showActions, showToast, type MenuAction } from '@/services/overlays';
import { reporting } from './signals';

const pages = { user: 'Person', venue: 'Venue', promoter: 'Promoter' } as const;

export function useOpenAuthor() {
  const navigation = useNavigation();
  return ({ type, id }: Author) => navigation.navigate(pages[type], { id });
}

/** Asks, then deletes. What has gone already counts as deleted. */
export async function deleteAfterAsking(kind: 'post' | 'comments', request: () => Promise<void>) {
  const isSure = await confirm({
    title: i18n.t(`feed.${kind}.deleteTitle`),
    body: i18n.t(`feed.${kind}.deleteBody`),
    confirmLabel: i18n.t('common.delete'),
    destructive: true,
  });
  if (!isSure) return false;
  return request().then(
    () => true,
    (error: unknown) => hasCode(error, 'not_found') || (showError(error), false),
  );
}

export function useBlockAction() {
  const { block } = useBlock();
  return (person: Author, onBlocked?: () => void): MenuAction => ({
    label: i18n.t('feed.block', { name: person.name }),
    icon: 'ban-outline',
    destructive: true,
    onPress: () => void block(person).then((done) => done && onBlocked?.()),
  });
}

export function usePostActions(post: Post, onGone?: () => void) {
  const navigation = useNavigation();
  const shareLink = useShareLink();
  const blockAction = useBlockAction();
  const { id, author, viewer } = post;

  /** The next screen starts from this copy, and checks it meanwhile. */
  const handOver = () => queryClient.setQueryData(postKey(id), post);

  async function remove() {
    if (!(await deleteAfterAsking('post', () => api.deletePost({ params: { id } })))) return;
    onGone?.();
    removeEntity(id);
    showToast(i18n.t('feed.post.deleted'));
  }

  const authorActions = (): (MenuAction | false)[] => [
    !post.gallery && {
      label: i18n.t('feed.post.edit'),
      icon: 'create-outline',
      onPress: () => {
        handOver();
        navigation.navigate('Compose', { postId: id });
      },
    },
    {
      label: i18n.t('feed.post.delete'),
      icon: 'trash-outline',
      destructive: true,
      onPress: () => void remove(),
    },
  ];

  const readerActions = (): (MenuAction | false)[] => [
    {
      label: i18n.t('feed.post.report'),
      icon: 'flag-outline',
      onPress: () => reporting.set({ type: 'post', id }),
    },
    author.type === 'user' && blockAction(author, onGone),
  ];

  return {
    open: () => {
      handOver();
      navigation.navigate('Post', { id });
    },
    share: () =>
      void shareLink({ url: post.shareUrl, title: i18n.t('feed.post.by', { name: author.name }) }),
    showMenu: () => showActions(viewer.canManage ? authorActions() : readerActions()),
  };
}

import type { AuthorType, Post } from '@nightlife/contract';
import { skipToken, useQuery } from '@tanstack/react-query';
import { usePagedQuery, useQueuedToggle } from '@/hooks/data';
import { api, hasCode } from '@/services/api';
import { findEntity, removeEntity } from '@/services/cache';
import { authorPostsKey, postKey, postRef, replacePost } from '@/services/cache/posts';
import { haptic } from '@/services/device/haptics';

async function fetchPost(id: string, signal: AbortSignal): Promise<Post> {
  const before = findEntity(postRef(id));
  try {
    const post = await api.getPost({ params: { id }, signal });
    const cached = findEntity(postRef(id));
    // A like or comment made while the request was out is newer than its answer.
    if (cached && cached !== before) return cached;
    replacePost(post);
    return post;
  } catch (error) {
    if (before && hasCode(error, 'not_found', 'special_ended')) removeEntity(id);
    throw error;
  }
}

export const usePost = (id: string | undefined) =>
  useQuery({
    queryKey: postKey(id ?? ''),
    queryFn: id ? ({ signal }) => fetchPost(id, signal) : skipToken,
    staleTime: 0,
  });

const listers = {
  user: 'listUserPosts',
  venue: 'listVenuePosts',
  promoter: 'listPromoterPosts',
} as const;

export const useAuthorPosts = (type: AuthorType, id: string) =>
  usePagedQuery({
    queryKey: authorPostsKey(id),
    fetchPage: (cursor, signal) =>
      api[listers[type]]({ params: { id }, query: { cursor }, signal }),
  });

export const usePerson = (id: string) =>
  useQuery({
    queryKey: ['person', id],
    queryFn: ({ signal }) => api.getPerson({ params: { id }, signal }),
  });

export const usePromoter = (id: string) =>
  useQuery({
    queryKey: ['promoter', id],
    queryFn: ({ signal }) => api.getPromoter({ params: { id }, signal }),
  });

const withLike = (post: Post, liked: boolean): Post =>
  post.viewer.liked === liked
    ? post
    : {
        ...post,
        likeCount: Math.max(0, post.likeCount + (liked ? 1 : -1)),
        viewer: { ...post.viewer, liked },
      };

export function useLike({ id, viewer }: Post) {
  const { set } = useQueuedToggle<Post>({
    name: 'like',
    entity: postRef(id),
    value: viewer.liked,
    apply: withLike,
    send: (liked) => api[liked ? 'likePost' : 'unlikePost']({ params: { id } }),
  });

  function setLiked(liked: boolean) {
    haptic(liked ? 'tap' : 'select');
    set(liked);
  }

  return {
    like: () => setLiked(true),
    // Read from the cache, because quick taps can outrun the card's redraw.
    toggleLike: () => setLiked(!(findEntity(postRef(id))?.viewer ?? viewer).liked),
  };
}

import type { Page, Post } from '@nightlife/contract';
import type { InfiniteData } from '@tanstack/react-query';
import { patchEntity, removeEntity, type EntityRef } from './entities';
import { queryClient } from './queryClient';

export const postRef = (id: string): EntityRef<Post> => ({ id, has: 'likeCount' });

export const postKey = (id: string) => ['post', id];
export const authorPostsKey = (authorId: string) => ['posts', authorId];

/** What shows above the feed until it is refreshed: the user's new posts, and those the pill brought. */
export const pinnedKey = ['posts', 'pinned'];

export function pinPosts(posts: Post[]): void {
  queryClient.setQueryData<Post[]>(pinnedKey, (pinned = []) => [
    ...posts,
    ...pinned.filter((old) => !posts.some(({ id }) => id === old.id)),
  ]);
}

export const unpinPosts = () => void queryClient.setQueryData<Post[]>(pinnedKey, []);

/** Shows the server's copy of a post wherever it is cached. */
export const replacePost = (post: Post) =>
  patchEntity(postRef(post.id), (cached) => ({ ...cached, ...post }));

export const changeCommentCount = (postId: string, by: number) =>
  patchEntity(postRef(postId), (post) => ({
    ...post,
    commentCount: Math.max(0, post.commentCount + by),
  }));

type PostData = Post | Post[] | InfiniteData<Page<Post>>;

function postsIn(data: PostData | undefined): Post[] {
  if (!data || Array.isArray(data)) return data ?? [];
  return 'pages' in data ? data.pages.flatMap((page) => page.items) : [data];
}

export function dropEndedSpecials(now: Date): void {
  const instant = now.toISOString();
  const ended = ['feed', 'posts', 'post']
    .flatMap((name) => queryClient.getQueriesData<PostData>({ queryKey: [name] }))
    .flatMap(([, data]) => postsIn(data))
    .filter(({ promoEndsAt }) => promoEndsAt !== null && promoEndsAt <= instant);
  new Set(ended.map(({ id }) => id)).forEach(removeEntity);
}

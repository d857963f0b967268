import type { Author, NewComment, Post, PostComment } from '@nightlife/contract';
import { useRef, useState } from 'react';
import { usePagedQuery } from '@/hooks/data';
import { api, newIdempotencyKey } from '@/services/api';
import { queryClient, removeEntity } from '@/services/cache';
import { changeCommentCount, postKey } from '@/services/cache/posts';
import { now } from '@/services/clock';
import { withOwnComments } from '@/utils/feedRows';
import { deleteAfterAsking } from './usePostActions';

/** The id of a comment that is on its way. */
export const SENDING = 'sending';

export function useComments(post: Post) {
  const params = { id: post.id };
  const query = usePagedQuery({
    queryKey: ['comments', post.id],
    fetchPage: (cursor, signal) => api.listComments({ params, query: { cursor }, signal }),
    staleTime: 0,
  });
  // Kept apart, because their place in the list may be on a page that is not loaded yet.
  const [own, setOwn] = useState<PostComment[]>([]);
  const [sending, setSending] = useState<PostComment[]>([]);
  const attempt = useRef({ request: '', idempotencyKey: '' });

  /** Shows the comment at once, and takes it back if it fails. */
  function add(text: string, author: Author, parentId: string | null): Promise<void> {
    const body: NewComment = { text, parentId, authorType: author.type, authorId: author.id };
    const request = JSON.stringify(body);
    if (attempt.current.request !== request) {
      attempt.current = { request, idempotencyKey: newIdempotencyKey() };
    }
    const viewer = { canDelete: false, canBar: false };
    const shown = { id: SENDING, postId: post.id, userId: null, createdAt: now().toISOString() };
    setSending([{ ...shown, parentId, author, text, viewer }]);
    return api
      .addComment({ params, body, idempotencyKey: attempt.current.idempotencyKey })
      .then((comment) => {
        attempt.current.request = '';
        setOwn((earlier) => [...earlier, comment]);
        changeCommentCount(post.id, 1);
      })
      .finally(() => setSending([]));
  }

  const rows = withOwnComments(query.items, [...own, ...sending]);

  async function remove({ id }: PostComment) {
    if (!(await deleteAfterAsking('comments', () => api.deleteComment({ params: { id } })))) return;
    const thread = rows.filter((row) => row.id === id || row.parentId === id).map((row) => row.id);
    thread.forEach(removeEntity);
    setOwn((earlier) => earlier.filter((comment) => !thread.includes(comment.id)));
    changeCommentCount(post.id, -thread.length);
    void queryClient.invalidateQueries({ queryKey: postKey(post.id) });
  }

  return { query, rows, add, remove };
}

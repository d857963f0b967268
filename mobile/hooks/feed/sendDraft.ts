import type { Area, NewPost, Post } from '@nightlife/contract';
import { api, ApiError, hasCode, newIdempotencyKey } from '@/services/api';
import { queryClient } from '@/services/cache';
import { authorPostsKey, pinPosts, replacePost } from '@/services/cache/posts';
import { store } from '@/store';
import { draftChanged, draftFileChanged, NEW_POST, type Draft } from '@/store/drafts';
import { saveStore } from '@/store/persistence';
import { draftOf, upload } from './draftFiles';

export class UploadsUnfinished extends Error {}

function bodyOf(
  { text, files, host, venueId, eventId, endsAt }: Draft,
  area: Area | null,
): NewPost {
  const uploaded = files.flatMap(({ media, altText }) => (media ? [{ ...media, altText }] : []));
  return {
    text,
    mediaIds: uploaded.map(({ id }) => id),
    altTexts: Object.fromEntries(uploaded.map(({ id, altText }) => [id, altText])),
    authorType: host?.type,
    authorId: host?.id,
    venueId,
    eventId,
    isPromotion: endsAt !== null,
    promoEndsAt: endsAt,
    lat: area?.lat,
    lng: area?.lng,
  };
}

const contentOf = (body: NewPost) => JSON.stringify({ ...body, lat: undefined, lng: undefined });

const remember = (unanswered: Draft['unanswered']) =>
  store.dispatch(draftChanged({ key: NEW_POST, unanswered }));

/** Repeats a send that got no answer, then applies as an edit whatever has changed since. */
async function createOnce(body: NewPost): Promise<Post> {
  const attempt = draftOf(NEW_POST).unanswered ?? { idempotencyKey: newIdempotencyKey(), body };
  remember(attempt);
  await saveStore();
  const isCurrent = contentOf(attempt.body) === contentOf(body);
  let post: Post;
  try {
    post = await api.createPost(attempt);
  } catch (error) {
    // Only a refusal from the handler itself proves that the first send made no post.
    if (!hasCode(error, 'invalid_input', 'not_allowed', 'not_found', 'too_many_posts')) throw error;
    remember(undefined);
    if (isCurrent) throw error;
    return createOnce(body);
  }
  return isCurrent ? post : api.updatePost({ params: { id: post.id }, body });
}

/** An upload left unattached for a week is swept, so the next try sends the files again. */
function forgetSweptUploads(key: string, error: unknown) {
  if (!(error instanceof ApiError) || error.details.fields?.mediaIds !== 'unknown_upload') return;
  for (const { id, name } of draftOf(key).files) {
    if (name) store.dispatch(draftFileChanged({ key, id, media: undefined }));
  }
}

/** Finishes the draft's uploads, then posts it or saves the edit. */
export async function sendDraft(key: string, area: Area | null): Promise<Post> {
  await Promise.all(draftOf(key).files.map((file) => upload(key, file)));
  if (draftOf(key).files.some(({ media }) => !media)) throw new UploadsUnfinished();
  const body = bodyOf(draftOf(key), area);
  const sending =
    key === NEW_POST ? createOnce(body) : api.updatePost({ params: { id: key }, body });
  const post = await sending.catch((error: unknown) => {
    forgetSweptUploads(key, error);
    throw error;
  });
  if (key === NEW_POST) pinPosts([post]);
  else replacePost(post);
  void queryClient.invalidateQueries({ queryKey: authorPostsKey(post.authorId) });
  return post;
}

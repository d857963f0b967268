import * as z from 'zod';
import { endpoint } from '../endpoint';
import { authorSchema } from '../entities';
import {
  areaFields,
  idField,
  idParams,
  instantSchema,
  pageFields,
  pageOf,
  pageQuery,
  queryList,
  queryNumber,
} from '../fields';
import { limits } from '../limits';
import { commentSchema, newCommentSchema } from './comment';
import { feedFilters, feedPageSchema, newPostSchema, postChangesSchema, postSchema } from './post';

const feedFields = { ...areaFields, filter: z.enum(feedFilters).default('all') };

const likeSchema = z.object({ liked: z.boolean(), likeCount: z.int() });

const personSchema = authorSchema.extend({ joinedAt: instantSchema });
export type Person = z.infer<typeof personSchema>;

const barParams = z.object({ hostId: idField, userId: idField });

const postsOf = (path: string, whose: string) =>
  endpoint({
    method: 'GET',
    path,
    summary: `${whose} posts, newest first`,
    params: idParams,
    query: pageQuery,
    reply: pageOf(postSchema),
  });

export const feedEndpoints = {
  getFeed: endpoint({
    method: 'GET',
    path: '/feed',
    summary: 'Posts of followed venues and promoters, then nearby posts, each newest first',
    query: z.object({ ...feedFields, ...pageFields }),
    reply: feedPageSchema,
  }),
  streamFeed: endpoint({
    method: 'GET',
    path: '/feed/stream',
    summary: 'Server-sent events: `post` and `removed` with `{id}`, and `ping`',
    query: z.object({ ...feedFields, since: queryNumber(z.int().min(0)).optional() }),
    produces: 'text/event-stream',
  }),

  createPost: endpoint({
    method: 'POST',
    path: '/posts',
    summary: 'Post as yourself, or as a venue or promoter that you manage',
    body: newPostSchema,
    reply: postSchema,
    status: 201,
    idempotent: true,
  }),
  getPosts: endpoint({
    method: 'GET',
    path: '/posts',
    summary: 'Those of the named posts that you may see, newest first',
    query: z.object({ ids: queryList(idField).pipe(z.array(z.string()).max(limits.maxPage)) }),
    reply: pageOf(postSchema),
  }),
  getPost: endpoint({
    method: 'GET',
    path: '/posts/:id',
    summary: 'One post. A Special that is over is refused as `special_ended`',
    params: idParams,
    reply: postSchema,
  }),
  updatePost: endpoint({
    method: 'PATCH',
    path: '/posts/:id',
    summary: 'Edit a post, which marks it as edited',
    params: idParams,
    body: postChangesSchema,
    reply: postSchema,
  }),
  deletePost: endpoint({
    method: 'DELETE',
    path: '/posts/:id',
    summary: 'Delete a post with its comments and files',
    params: idParams,
  }),
  likePost: endpoint({
    method: 'PUT',
    path: '/posts/:id/like',
    summary: 'Like a post',
    params: idParams,
    reply: likeSchema,
  }),
  unlikePost: endpoint({
    method: 'DELETE',
    path: '/posts/:id/like',
    summary: 'Take a like back',
    params: idParams,
    reply: likeSchema,
  }),

  listVenuePosts: postsOf('/venues/:id/posts', "A venue's"),
  listPromoterPosts: postsOf('/promoters/:id/posts', "A promoter's"),
  listUserPosts: postsOf('/users/:id/posts', "A person's"),
  getPerson: endpoint({
    method: 'GET',
    path: '/users/:id',
    summary: 'The public face of a person',
    params: idParams,
    reply: personSchema,
  }),

  listComments: endpoint({
    method: 'GET',
    path: '/posts/:id/comments',
    summary: 'Comments oldest first, each followed by its replies',
    params: idParams,
    query: pageQuery,
    reply: pageOf(commentSchema),
  }),
  addComment: endpoint({
    method: 'POST',
    path: '/posts/:id/comments',
    summary: 'Comment on a post. A reply to a reply joins the same thread',
    params: idParams,
    body: newCommentSchema,
    reply: commentSchema,
    status: 201,
    idempotent: true,
  }),
  deleteComment: endpoint({
    method: 'DELETE',
    path: '/comments/:id',
    summary: "Delete a comment and its replies, as its writer or the post's author",
    params: idParams,
  }),

  listBarredPeople: endpoint({
    method: 'GET',
    path: '/comment-bars/:hostId',
    summary: "The people barred from commenting on a venue's or promoter's posts",
    params: barParams.pick({ hostId: true }),
    query: pageQuery,
    reply: pageOf(authorSchema),
  }),
  barFromCommenting: endpoint({
    method: 'PUT',
    path: '/comment-bars/:hostId/:userId',
    summary: 'Bar a person from commenting on the posts of a venue or promoter that you manage',
    params: barParams,
  }),
  liftCommentBar: endpoint({
    method: 'DELETE',
    path: '/comment-bars/:hostId/:userId',
    summary: 'Let a barred person comment again',
    params: barParams,
  }),
};

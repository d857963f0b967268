import { endpoints } from '@nightlife/contract';
import type { Feature } from '../../core/feature';
import { route } from '../../core/http/route';
import { barFromCommenting, liftCommentBar, listBarredPeople } from './bars';
import { addComment, deleteComment, listComments } from './comments';
import { readFeed, sweepFollowChanges } from './feed';
import { setLiked } from './likes';
import { sweepRecentWrites } from './pace';
import { postReactions } from './reactions';
import { listPostsBy, readPerson, readPost, readPosts } from './reading';
import { sweepRemovals } from './removal';
import { startStreams } from './stream';
import { createPost, deletePost, updatePost } from './writing';

export const postsFeature: Feature = {
  routes: [
    route(endpoints.getFeed, (ctx, { query }) => readFeed(ctx, query)),

    route(endpoints.createPost, (ctx, { body }) => createPost(ctx, body)),
    route(endpoints.getPosts, (ctx, { query }) => readPosts(ctx, query.ids)),
    route(endpoints.getPost, (ctx, { params }) => readPost(ctx, params.id)),
    route(endpoints.updatePost, (ctx, { params, body }) => updatePost(ctx, params.id, body)),
    route(endpoints.deletePost, (ctx, { params }) => deletePost(ctx, params.id)),
    route(endpoints.likePost, (ctx, { params }) => setLiked(ctx, params.id, true)),
    route(endpoints.unlikePost, (ctx, { params }) => setLiked(ctx, params.id, false)),

    route(endpoints.listVenuePosts, (ctx, { params, query }) =>
      listPostsBy(ctx, 'venue', params.id, query),
    ),
    route(endpoints.listPromoterPosts, (ctx, { params, query }) =>
      listPostsBy(ctx, 'promoter', params.id, query),
    ),
    route(endpoints.listUserPosts, (ctx, { params, query }) =>
      listPostsBy(ctx, 'user', params.id, query),
    ),
    route(endpoints.getPerson, (ctx, { params }) => readPerson(ctx, params.id)),

    route(endpoints.listComments, (ctx, { params, query }) => listComments(ctx, params.id, query)),
    route(endpoints.addComment, (ctx, { params, body }) => addComment(ctx, params.id, body)),
    route(endpoints.deleteComment, (ctx, { params }) => deleteComment(ctx, params.id)),

    route(endpoints.listBarredPeople, (ctx, { params, query }) =>
      listBarredPeople(ctx, params.hostId, query),
    ),
    route(endpoints.barFromCommenting, (ctx, { params }) => barFromCommenting(ctx, params)),
    route(endpoints.liftCommentBar, (ctx, { params }) => liftCommentBar(ctx, params)),
  ],
  reactions: postReactions,
  sweeps: [sweepFollowChanges, sweepRecentWrites, sweepRemovals],
  start: startStreams,
};

export const feedErrors = {
  special_ended: 404,
  barred_from_commenting: 403,
  too_many_posts: 429,
  too_many_comments: 429,
} as const;

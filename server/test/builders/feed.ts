/** The fields that make a post or comment speak as a venue or promoter. */
export const asVenue = (venue) => ({ authorType: 'venue' as const, authorId: venue.id });
export const asPromoter = (promoter) => ({
  authorType: 'promoter' as const,
  authorId: promoter.id,
});

export const createPost = (account, overrides = {}) =>
  account.api.createPost({ body: { text: 'Who is out tonight?', ...overrides } });

export const addComment = (account, post, overrides = {}) =>
  account.api.addComment({ params: { id: post.id }, body: { text: 'Count me in', ...overrides } });

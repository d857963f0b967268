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

export const like = (account, post) => account.api.likePost({ params: { id: post.id } });

export const seePost = (account, post) => account.api.getPost({ params: { id: post.id } });

export const deletePost = (account, post) => account.api.deletePost({ params: { id: post.id } });

export const feedOf = async (account, query = {}) =>
  (await account.api.getFeed({ query: { limit: 100, ...query } })).items;

export const commentsOn = async (account, post) =>
  (await account.api.listComments({ params: { id: post.id }, query: { limit: 100 } })).items;

let placesUsed = 0;

/** A position far from every other that this gives, so that tests share a server but no feed. */
export function freshPlace() {
  placesUsed += 1;
  return { lat: 20.05 + Math.floor(placesUsed / 20) * 2, lng: (placesUsed % 20) * 2 + 0.05 };
}

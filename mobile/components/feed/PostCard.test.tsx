import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useAuthorPosts } from '@/hooks/feed/usePosts';
import { api } from '@/services/api';
import { haptic } from '@/services/device/haptics';
import { renderInApp } from '@/test/render';
import { PostCard } from './PostCard';

jest.mock('@/services/device/haptics');

const mockDrawn = [];
jest.mock('./card/PostTags', () => ({ PostTags: ({ post }) => void mockDrawn.push(post.id) }));

const post = (id, likeCount) => ({
  id,
  likeCount,
  author: { type: 'user', id: 'ann', name: 'Ann', avatarUrl: null },
  text: `Post ${id}`,
  media: [],
  commentCount: 0,
  createdAt: '2027-03-06T04:00:00.000Z',
  viewer: { liked: false, canManage: false, canComment: true },
});

function Posts() {
  return useAuthorPosts('user', 'ann').items.map((each) => <PostCard key={each.id} post={each} />);
}

test('eleven quick taps make one like, with a haptic, and redraw only that card', async () => {
  jest
    .spyOn(api, 'listUserPosts')
    .mockResolvedValue({ items: [post('a', 27), post('b', 3)], nextCursor: null });
  const like = jest.spyOn(api, 'likePost').mockResolvedValue({ liked: true, likeCount: 28 });
  const unlike = jest.spyOn(api, 'unlikePost');
  renderInApp(<Posts />);
  const button = await screen.findByLabelText('Like, 27 likes');
  mockDrawn.length = 0;

  await act(async () => {
    for (let tap = 0; tap < 11; tap += 1) fireEvent.press(button);
  });
  await waitFor(() => expect(screen.getByLabelText('Like, 28 likes')).toBeTruthy());
  expect([like.mock.calls.length, unlike.mock.calls.length]).toEqual([1, 0]);
  expect(haptic).toHaveBeenLastCalledWith('tap');
  expect(new Set(mockDrawn)).toEqual(new Set(['a']));
});

import { api, ApiError } from '@/services/api';
import { queryClient } from '@/services/cache';
import { confirm, showToast } from '@/services/overlays';
import { useBlock } from './useBlock';

jest.mock('@/services/overlays');

const mal = { id: 'mal', name: 'Mal' };
const blockUser = jest.spyOn(api, 'blockUser');
const cached = () => [['feed', 'all'], ['tickets']].map((key) => queryClient.getQueryData(key));

test('a block empties what could show that person, but only once it is confirmed and saved', async () => {
  const { block } = useBlock();
  queryClient.setQueryData(['feed', 'all'], 'posts');
  queryClient.setQueryData(['tickets'], 'tickets');

  jest.mocked(confirm).mockResolvedValueOnce(false).mockResolvedValue(true);
  expect(await block(mal)).toBe(false);
  expect(blockUser).not.toHaveBeenCalled();

  blockUser.mockRejectedValueOnce(new ApiError('network')).mockResolvedValue(undefined);
  expect(await block(mal)).toBe(false);
  expect(showToast).toHaveBeenLastCalledWith(expect.stringContaining('Couldn’t reach'));
  expect(cached()).toEqual(['posts', 'tickets']);

  expect(await block(mal)).toBe(true);
  expect(blockUser).toHaveBeenLastCalledWith({ params: { id: 'mal' } });
  expect(cached()).toEqual([undefined, 'tickets']);
});

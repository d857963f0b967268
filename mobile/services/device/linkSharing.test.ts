import { Platform, Share } from 'react-native';
import { shareLink } from './linkSharing';

test('hands the link to the system sheet in the field that this system reads', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const [url, title] = ['https://nightlife.example/s/post/1', 'Tonight'];
  await shareLink({ url, title });
  const expected = {
    ios: [{ url }, { subject: title }],
    android: [{ message: url, title }, { dialogTitle: title }],
  };
  expect(share.mock.calls).toEqual([expected[Platform.OS]]);
});

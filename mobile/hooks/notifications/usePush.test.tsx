import { act, renderHook, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { api } from '@/services/api';
import { openSettings } from '@/services/device/settings';
import { runSignOutTasks } from '@/services/session/signOutTasks';
import { Providers } from '@/test/render';
import { usePush, useTestPush } from './usePush';

const mockOpen = jest.fn();
jest.mock('./useOpenNotification', () => ({ useOpenNotification: () => mockOpen }));
jest.mock('@/services/device/settings');
jest.mock('@/services/overlays', () => ({
  ...jest.requireActual('@/services/overlays'),
  confirm: async () => true,
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationReceivedListener: jest.fn(() => ({ remove() {} })),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
}));

const alertFor = (path) => ({ request: { content: { title: 'Hi', body: '', data: { path } } } });
const mount = (hook) => renderHook(hook, { wrapper: Providers });

function allow(granted) {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted });
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted });
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(console, 'info').mockImplementation(() => {});
  jest.spyOn(api, 'registerPush').mockResolvedValue();
});

test('launch never prompts, and registers only a device that allows alerts', async () => {
  allow(false);
  mount(usePush);
  await act(async () => {});
  expect(api.registerPush).not.toHaveBeenCalled();
  allow(true);
  mount(usePush);
  await waitFor(() => expect(api.registerPush).toHaveBeenCalledTimes(1));
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('a tap opens its screen, also the one that launched the app; an arrival does not', async () => {
  allow(true);
  Notifications.getLastNotificationResponse.mockReturnValueOnce({
    notification: alertFor('event/1'),
  });
  mount(usePush);
  await act(async () => {
    Notifications.addNotificationReceivedListener.mock.calls[0][0](alertFor('post/2'));
    Notifications.addNotificationResponseReceivedListener.mock.calls[0][0]({
      notification: alertFor('post/3'),
    });
  });
  expect(mockOpen.mock.calls).toEqual([['event/1'], ['post/3']]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();

  await runSignOutTasks();
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
});

test('a test message is raised once allowed, and a refusal leads to Settings', async () => {
  const { result } = mount(useTestPush);
  allow(false);
  await act(() => result.current.mutateAsync());
  expect(openSettings).toHaveBeenCalledTimes(1);
  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();

  allow(true);
  await act(() => result.current.mutateAsync());
  const [channelId] = Notifications.setNotificationChannelAsync.mock.calls[0];
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    content: { title: 'Nightlife', body: expect.any(String), data: { path: 'notifications' } },
    trigger: { channelId },
  });
  await waitFor(() => expect(result.current.isSuccess).toBe(true));
});

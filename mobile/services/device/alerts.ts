import * as Notifications from 'expo-notifications';
import { i18n } from '../i18n';
import type { PushListener, PushMessage } from '../push/gateway';

const CHANNEL_ID = 'news';

export const alertsAllowed = async () => (await Notifications.getPermissionsAsync()).granted;

export async function askForAlerts(): Promise<boolean> {
  // Android 13 shows its prompt only once a channel exists. On iOS this does nothing.
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('accounts.notifications.title'),
    importance: Notifications.AndroidImportance.HIGH,
  });
  return (await Notifications.requestPermissionsAsync()).granted;
}

export async function showAlert({ title, text, path }: PushMessage): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    content: { title, body: text, data: { path } },
    trigger: { channelId: CHANNEL_ID },
  });
}

function messageOf({ request: { content } }: Notifications.Notification): PushMessage {
  const path = content.data?.path;
  return {
    title: content.title ?? '',
    text: content.body ?? '',
    path: typeof path === 'string' ? path : 'notifications',
  };
}

export function onAlert(listener: PushListener): () => void {
  // Without a handler, an alert that arrives while the app is open is dropped.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  function onTap({ notification }: Notifications.NotificationResponse) {
    // Otherwise the next sign-in would take it for the tap that opened the app.
    Notifications.clearLastNotificationResponse();
    listener(messageOf(notification), { tapped: true });
  }

  const subscriptions = [
    Notifications.addNotificationReceivedListener((notification) =>
      listener(messageOf(notification), { tapped: false }),
    ),
    Notifications.addNotificationResponseReceivedListener(onTap),
  ];
  const openingTap = Notifications.getLastNotificationResponse();
  if (openingTap) onTap(openingTap);
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

export const clearAlerts = () => Notifications.dismissAllNotificationsAsync();

import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { clearAlerts } from '@/services/device/alerts';
import { openSettings } from '@/services/device/settings';
import { showError } from '@/services/errorMessages';
import { i18n } from '@/services/i18n';
import { confirm } from '@/services/overlays';
import { pushGateway, raiseTestMessage, registerForPush } from '@/services/push';
import type { PushListener } from '@/services/push/gateway';
import { onSignOut } from '@/services/session/signOutTasks';
import { useOnline } from '../data';
import { refreshNotifications } from './useNotifications';
import { useOpenNotification } from './useOpenNotification';

/** A registration that fails is tried again at the next launch or reconnection. */
const register = () => void registerForPush().catch(() => undefined);

/** Keeps the device registered, and opens the screen of a tapped message. */
export function usePush(): void {
  const online = useOnline();
  const open = useOpenNotification();
  const receive = useEffectEvent<PushListener>((message, { tapped }) => {
    void refreshNotifications();
    if (tapped) open(message.path);
  });

  useEffect(() => {
    if (online) register();
  }, [online]);
  useEffect(() => pushGateway.onMessage((message, how) => receive(message, how)), []);
  useEffect(() => onSignOut(clearAlerts), []);
}

async function sendTest() {
  const shown = await raiseTestMessage({
    title: i18n.t('common.appName'),
    text: i18n.t('accounts.notifications.testText'),
    path: 'notifications',
  });
  if (shown) return register();
  const wantsSettings = await confirm({
    title: i18n.t('accounts.notifications.denied'),
    body: i18n.t('accounts.notifications.deniedBody'),
    confirmLabel: i18n.t('common.openSettings'),
  });
  if (wantsSettings) await openSettings();
}

export const useTestPush = () => useMutation({ mutationFn: sendTest, onError: showError });

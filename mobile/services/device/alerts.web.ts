import { i18n } from '../i18n';
import { showToast } from '../overlays';
import type { PushListener, PushMessage } from '../push/gateway';

// In a browser an alert is a toast, which needs no permission and clears itself.

const listeners = new Set<PushListener>();

export const alertsAllowed = async () => true;

export const askForAlerts = alertsAllowed;

export async function showAlert(message: PushMessage): Promise<void> {
  showToast(i18n.t('accounts.notifications.toast', { title: message.title, text: message.text }));
  listeners.forEach((listener) => listener(message, { tapped: false }));
}

export function onAlert(listener: PushListener): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

export async function clearAlerts(): Promise<void> {}

import type Ionicons from '@expo/vector-icons/Ionicons';
import Toast from 'react-native-toast-message';

export interface Question {
  title: string;
  body?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

export interface MenuAction {
  label: string;
  icon: keyof typeof Ionicons.glyphMap;
  destructive?: boolean;
  onPress: () => void;
}

export interface Menu {
  title?: string;
  actions: MenuAction[];
}

interface Host {
  ask: (question: Question) => Promise<boolean>;
  showMenu: (menu: Menu) => void;
}

// iOS presents a modal only from the topmost one, so each modal has a host and the newest answers.
const hosts: Host[] = [];

export function addOverlayHost(host: Host): () => void {
  hosts.push(host);
  return () => void hosts.splice(hosts.indexOf(host), 1);
}

/** Asks a yes-or-no question in a dialog, and answers once the dialog has gone. */
export async function confirm(question: Question): Promise<boolean> {
  return (await hosts.at(-1)?.ask(question)) ?? false;
}

/** Offers actions in a sheet; the chosen one runs once the sheet has gone. Falsy ones are left out. */
export function showActions(actions: (MenuAction | false | null | undefined)[], title?: string) {
  hosts.at(-1)?.showMenu({ title, actions: actions.filter((action) => !!action) });
}

/** Long enough for a sheet that closes in the same tap to hand the toast to the screen below. */
const TOAST_DELAY_MS = 80;

export function showToast(message: string): void {
  setTimeout(() => Toast.show({ type: 'message', text1: message }), TOAST_DELAY_MS);
}

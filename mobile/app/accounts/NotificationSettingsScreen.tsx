import { Screen } from '@/components/ui';

export default function NotificationSettingsScreen() {
  return <Screen title="NotificationSettings" />;
}

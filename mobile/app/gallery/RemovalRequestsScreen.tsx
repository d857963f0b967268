import { Screen } from '@/components/ui';

export default function RemovalRequestsScreen() {
  return <Screen title="RemovalRequests" />;
}

import { Screen } from '@/components/ui';

export default function PastEventsScreen() {
  return <Screen title="PastEvents" />;
}

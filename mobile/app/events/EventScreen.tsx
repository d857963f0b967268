import { Screen } from '@/components/ui';

export default function EventScreen() {
  return <Screen title="Event" />;
}

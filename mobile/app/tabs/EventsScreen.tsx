import { Screen } from '@/components/ui';

export default function EventsScreen() {
  return <Screen background="home" />;
}

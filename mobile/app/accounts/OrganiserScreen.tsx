import { Screen } from '@/components/ui';

export default function OrganiserScreen() {
  return <Screen title="Organiser" />;
}

import { Screen } from '@/components/ui';

export default function BlockedPeopleScreen() {
  return <Screen title="BlockedPeople" />;
}

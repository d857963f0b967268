import { Screen } from '@/components/ui';

export default function TeamScreen() {
  return <Screen title="Team" />;
}

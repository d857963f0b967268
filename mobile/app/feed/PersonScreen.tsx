import { Screen } from '@/components/ui';

export default function PersonScreen() {
  return <Screen title="Person" />;
}

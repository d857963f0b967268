import { Screen } from '@/components/ui';

export default function ComposeScreen() {
  return <Screen title="Compose" />;
}

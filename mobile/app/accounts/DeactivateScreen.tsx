import { Screen } from '@/components/ui';

export default function DeactivateScreen() {
  return <Screen title="Deactivate" />;
}

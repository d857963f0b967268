import { Screen } from '@/components/ui';

export default function EventEditorScreen() {
  return <Screen title="EventEditor" />;
}

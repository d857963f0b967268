import { Screen } from '@/components/ui';

export default function VenueEditorScreen() {
  return <Screen title="VenueEditor" />;
}

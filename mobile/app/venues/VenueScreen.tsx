import { Screen } from '@/components/ui';

export default function VenueScreen() {
  return <Screen title="Venue" />;
}

import { Screen } from '@/components/ui';

export default function VenueInsightsScreen() {
  return <Screen title="VenueInsights" />;
}

import { Screen } from '@/components/ui';

export default function VenuesScreen() {
  return <Screen background="home" />;
}

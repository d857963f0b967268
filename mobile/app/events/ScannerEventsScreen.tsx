import { Screen } from '@/components/ui';

export default function ScannerEventsScreen() {
  return <Screen title="ScannerEvents" />;
}

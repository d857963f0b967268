import { Screen } from '@/components/ui';

export default function ScanActivityScreen() {
  return <Screen title="ScanActivity" />;
}

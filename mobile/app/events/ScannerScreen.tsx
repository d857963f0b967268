import { Screen } from '@/components/ui';

export default function ScannerScreen() {
  return <Screen title="Scanner" />;
}

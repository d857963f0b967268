import { Screen } from '@/components/ui';

export default function WalletScreen() {
  return <Screen background="home" />;
}

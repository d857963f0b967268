import { Screen } from '@/components/ui';

export default function OrderConfirmationScreen() {
  return <Screen title="OrderConfirmation" />;
}

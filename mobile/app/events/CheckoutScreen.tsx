import { Screen } from '@/components/ui';

export default function CheckoutScreen() {
  return <Screen title="Checkout" />;
}

import { Screen } from '@/components/ui';

export default function PromoterScreen() {
  return <Screen title="Promoter" />;
}

import { Screen } from '@/components/ui';

export default function PromoterEditorScreen() {
  return <Screen title="PromoterEditor" />;
}

import { Screen } from '@/components/ui';

export default function ChangeContactScreen() {
  return <Screen title="ChangeContact" />;
}

import { Screen } from '@/components/ui';

export default function NewsScreen() {
  return <Screen background="home" />;
}

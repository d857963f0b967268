import { Screen } from '@/components/ui';

export default function PostScreen() {
  return <Screen title="Post" />;
}

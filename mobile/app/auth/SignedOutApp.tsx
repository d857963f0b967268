import { Text } from '@/components/ui';

export default function SignedOutApp() {
  return <Text variant="wordmark">nightlife</Text>;
}

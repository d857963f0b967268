import { Screen } from '@/components/ui';

export default function TermsScreen() {
  return <Screen title="Terms" />;
}

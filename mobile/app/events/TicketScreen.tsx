import { Screen } from '@/components/ui';

export default function TicketScreen() {
  return <Screen title="Ticket" />;
}

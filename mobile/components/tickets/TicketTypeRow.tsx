import type { TicketType } from '@nightlife/contract';
import { MenuRow, Text } from '@/components/ui';
import { priceText, stockText } from '@/services/events/wording';
import { availableOf } from '@/utils/basket';

export function TicketTypeRow({ type, showsStock }: { type: TicketType; showsStock: boolean }) {
  return (
    <MenuRow
      label={type.name}
      detail={showsStock ? stockText(type) : undefined}
      trailing={
        <Text variant="title" color={availableOf(type) > 0 ? 'ink' : 'muted'}>
          {priceText(type)}
        </Text>
      }
    />
  );
}

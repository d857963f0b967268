import type { EventPhase } from '@nightlife/contract';
import { useTranslation } from 'react-i18next';
import { Badge, type Tone } from '@/components/ui';

const tones: Record<EventPhase, Tone> = {
  draft: 'warning',
  upcoming: 'accent',
  on_now: 'success',
  ended: 'neutral',
  cancelled: 'danger',
};

export function PhaseBadge({ phase }: { phase: EventPhase }) {
  const { t } = useTranslation();
  return <Badge label={t(`events.status.${phase}`)} tone={tones[phase]} />;
}

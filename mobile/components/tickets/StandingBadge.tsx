import { useTranslation } from 'react-i18next';
import { Badge, type Tone } from '@/components/ui';
import type { Standing } from '@/utils/passes';

const tones: Record<Standing, Tone> = {
  valid: 'success',
  used: 'accent',
  unused: 'neutral',
  void: 'danger',
};

export function StandingBadge({ standing }: { standing: Standing }) {
  const { t } = useTranslation();
  return <Badge label={t(`events.ticket.status.${standing}`)} tone={tones[standing]} />;
}

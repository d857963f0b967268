import type { ScanResult } from '@nightlife/contract';
import type { IconName } from '@/components/ui';
import type { ColorName } from '@/constants/theme';

/** Each result has its own icon too, for those who cannot tell the colours apart. */
export const resultLooks: Record<ScanResult, { fill: ColorName; icon: IconName }> = {
  admitted: { fill: 'successFill', icon: 'checkmark-circle' },
  already_used: { fill: 'warningFill', icon: 'warning' },
  invalid: { fill: 'dangerFill', icon: 'close-circle' },
  wrong_event: { fill: 'dangerFill', icon: 'close-circle' },
};

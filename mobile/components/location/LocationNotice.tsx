import { useTranslation } from 'react-i18next';
import { Button, Notice } from '@/components/ui';
import type { LocationProblem } from '@/services/device/location';
import { openSettings } from '@/services/device/settings';

export function LocationNotice({ problem }: { problem: LocationProblem }) {
  const { t } = useTranslation();
  return (
    <>
      <Notice tone="warning" text={t(`venues.place.problem.${problem}`)} />
      {problem !== 'slow' && (
        <Button variant="plain" label={t('common.openSettings')} onPress={openSettings} />
      )}
    </>
  );
}

import type { Area } from '@nightlife/contract';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '@/store';

/** Where the lists look, and what to call it. The area is null until there is a place. */
export function useSearchArea(): { area: Area | null; label: string } {
  const { t } = useTranslation();
  const centre = useAppSelector((state) => state.area.centre);
  const radiusKm = useAppSelector((state) => state.area.radiusKm);
  const [lat, lng] = [centre?.lat, centre?.lng];
  const area = useMemo(
    () => (lat === undefined || lng === undefined ? null : { lat, lng, radiusKm }),
    [lat, lng, radiusKm],
  );
  const label =
    centre?.source === 'place' ? centre.name : t(`venues.place.label.${centre?.source ?? 'none'}`);
  return { area, label };
}

import { limits, type Place } from '@nightlife/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, InsetPanel, Notice, SearchField, Sheet, Slider, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { centreOnDevice } from '@/hooks/location/useLocating';
import { formatRadius } from '@/services/distanceFormat';
import { useAppDispatch, useAppSelector } from '@/store';
import { areaActions } from '@/store/area';
import { LocationNotice } from './LocationNotice';
import { PlaceResults } from './PlaceResults';

export function PlaceSheet({ visible, onClose }: { visible: boolean; onClose: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { centre, fix, radiusKm, locating, problem } = useAppSelector((state) => state.area);
  const [typed, setTyped] = useState('');
  // Applied on closing, so that dragging does not reload the lists at every step.
  const [draggedKm, setDraggedKm] = useState<number | null>(null);
  const shownKm = draggedKm ?? radiusKm;

  function close(place?: Place) {
    dispatch(areaActions.radiusChosen(shownKm));
    setDraggedKm(null);
    setTyped('');
    onClose();
    if (!place) return;
    const { name, lat, lng } = place;
    dispatch(areaActions.centreChosen({ source: 'place', name, lat, lng }));
  }

  return (
    <Sheet
      tall
      visible={visible}
      onClose={() => close()}
      title={t('venues.place.title')}
      footer={<Button size="page" label={t('common.done')} onPress={() => close()} />}
    >
      <SearchField label={t('venues.place.search')} value={typed} onChangeText={setTyped} />
      {!typed && (
        <>
          <Button
            variant="soft"
            icon="navigate"
            label={t('venues.place.useDevice')}
            busy={locating}
            onPress={() => void centreOnDevice()}
          />
          {problem && <LocationNotice problem={problem} />}
          {centre?.source === 'device' && !problem && !locating && (
            <Notice
              tone={fix?.approximate ? 'accent' : 'success'}
              text={t(fix?.approximate ? 'venues.place.approximate' : 'venues.place.located')}
            />
          )}
          <InsetPanel>
            <View style={styles.radius}>
              <Text variant="chip">{t('venues.place.radius')}</Text>
              <Text variant="name">{formatRadius(shownKm)}</Text>
            </View>
            <Slider
              label={t('venues.place.radius')}
              valueText={formatRadius(shownKm)}
              value={shownKm}
              min={limits.minRadiusKm}
              max={limits.maxRadiusKm}
              step={1}
              onChange={setDraggedKm}
            />
          </InsetPanel>
        </>
      )}
      <PlaceResults typed={typed} onPick={close} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  radius: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});

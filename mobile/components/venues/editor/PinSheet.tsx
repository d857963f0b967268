import type { Position } from '@nightlife/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { PlaceResults } from '@/components/location/PlaceResults';
import { PinMap } from '@/components/map';
import { Button, Notice, SearchField, Sheet, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { locate } from '@/services/device/location';
import { formatCoordinates, parseCoordinates } from '@/utils/coordinates';
import { cameraAt, type Camera } from '@/utils/mapCamera';

interface Props {
  visible: boolean;
  address: string;
  pin: Position | null;
  onConfirm: (pin: Position) => void;
  onClose: () => void;
}

const DOOR_LEVEL = 0.002;
const TOWN_LEVEL = 0.012;
const LONGEST_LINK = 2000;

export function PinSheet({ visible, onClose, ...draft }: Props) {
  const { t } = useTranslation();
  return (
    <Sheet
      tall
      scroll={false}
      visible={visible}
      onClose={onClose}
      title={t('venues.editor.placePin')}
    >
      <PinDraft {...draft} />
    </Sheet>
  );
}

function PinDraft({ address, pin, onConfirm }: Omit<Props, 'visible' | 'onClose'>) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(pin ? '' : address);
  const [origin, setOrigin] = useState(pin);
  const [camera, setCamera] = useState(pin && cameraAt(pin, DOOR_LEVEL));
  const [warning, setWarning] = useState<string | null>(null);
  const [locating, setLocating] = useState(false);

  function jumpTo({ lat, lng }: Position, level: number, caveat: string | null = null) {
    Keyboard.dismiss();
    setOrigin({ lat, lng });
    setCamera(cameraAt({ lat, lng }, level));
    setWarning(caveat);
    setTyped('');
  }

  async function goToDevice() {
    setLocating(true);
    const outcome = await locate({ exact: true });
    setLocating(false);
    if (typeof outcome === 'string') return setWarning(t(`venues.place.problem.${outcome}`));
    jumpTo(outcome, DOOR_LEVEL, outcome.approximate ? t('venues.editor.pinApproximate') : null);
  }

  function drag(moved: Camera) {
    setCamera(moved);
    setWarning(null);
  }

  const pasted = parseCoordinates(typed);
  const showsMap = !typed && !!camera && !!origin;
  return (
    <View style={styles.draft}>
      <SearchField
        label={t('venues.editor.pinSearch')}
        value={typed}
        onChangeText={setTyped}
        maxLength={LONGEST_LINK}
      />
      {warning && <Notice tone="warning" text={warning} />}
      {showsMap ? (
        <>
          <PinMap
            {...{ camera, origin, locating }}
            onCameraChange={drag}
            onLocate={() => void goToDevice()}
          />
          <View>
            <Text align="center">{t('venues.editor.pinDrag')}</Text>
            <Text variant="meta" align="center">
              {formatCoordinates(camera)}
            </Text>
          </View>
          <Button
            size="page"
            label={t('venues.editor.confirmPin')}
            onPress={() => onConfirm({ lat: camera.lat, lng: camera.lng })}
          />
        </>
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.choices}>
          {pasted ? (
            <Button
              icon="location"
              label={formatCoordinates(pasted)}
              onPress={() => jumpTo(pasted, DOOR_LEVEL)}
            />
          ) : (
            !!typed && (
              <PlaceResults
                typed={typed}
                onPick={(place) => jumpTo(place, TOWN_LEVEL, t('venues.editor.pinRough'))}
              />
            )
          )}
          <Text>{t('venues.editor.pinStart')}</Text>
          <Button
            variant="soft"
            icon="navigate"
            label={t('venues.map.myPosition')}
            busy={locating}
            onPress={() => void goToDevice()}
          />
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  draft: { flex: 1, gap: spacing.md, paddingHorizontal: spacing.gutter },
  choices: { gap: spacing.md },
});

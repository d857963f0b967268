import { kmBetween, limits, type Area, type VenuePin } from '@nightlife/contract';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui';
import { radii, shadows, spacing } from '@/constants/theme';
import { centreOnDevice, coarsened } from '@/hooks/location/useLocating';
import { useBottomClearance } from '@/hooks/theme';
import { showActions, showToast } from '@/services/overlays';
import { store, useAppDispatch, useAppSelector } from '@/store';
import { areaActions } from '@/store/area';
import {
  cameraAt,
  clamp,
  CLOSEST_KM_PER_POINT,
  moveCamera,
  project,
  zoomOf,
  type Camera,
  type Size,
} from '@/utils/mapCamera';
import { clusterPins, type PinGroup } from '@/utils/pinClusters';
import { MapCanvas } from './MapCanvas';
import { MapControls, MapFrame } from './MapFrame';
import type { MapMarker } from './mapTypes';
import { ClusterMarker, VenueMarker, youMarker } from './markers';

interface Props {
  area: Area;
  /** Nearest first. */
  pins: VenuePin[];
  selectedId: string | null;
  onSelect: (id: string) => void;
  /** Floats at the foot, above the tab bar. */
  children: ReactNode;
}

/** The map opens on this many of the nearest venues, rather than on a mostly empty circle. */
const PINS_IN_FIRST_VIEW = 8;
const NEIGHBOURHOOD_KM = 0.5;
const MARGIN = 44;
/** The chosen venue's card, and the half of its pin that must stay clear of it. */
const CARD_ROOM = 140;

export function SearchMap(props: Props) {
  return <MapFrame style={styles.frame}>{(size) => <SizedMap {...props} size={size} />}</MapFrame>;
}

function firstView(area: Area, pins: VenuePin[], { width, height }: Size): Camera {
  const furthest = pins.slice(0, PINS_IN_FIRST_VIEW).at(-1);
  const km = furthest
    ? clamp(kmBetween(area, furthest), NEIGHBOURHOOD_KM, area.radiusKm)
    : area.radiusKm;
  return cameraAt(area, km / Math.max(MARGIN, Math.min(width, height) / 2 - MARGIN));
}

function SizedMap({ area, pins, selectedId, onSelect, children, size }: Props & { size: Size }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { fix, locating } = useAppSelector((state) => state.area);
  const clearance = useBottomClearance() - spacing.md;
  // A view belongs to the area in which it was moved: choosing another place starts afresh.
  const [moved, setMoved] = useState<{ camera: Camera; area: string } | null>(null);
  const keyOf = ({ lat, lng, radiusKm }: Area) => [lat, lng, radiusKm].join();
  const isMoved = moved?.area === keyOf(area);
  const camera = isMoved ? moved.camera : firstView(area, pins, size);
  const moveTo = (next: Camera) => setMoved({ camera: next, area: keyOf(area) });

  const zoom = Math.floor(zoomOf(camera));
  const groupsAt = useMemo(() => clusterPins(pins), [pins]);
  const groups = useMemo(() => groupsAt(zoom), [groupsAt, zoom]);

  const reach = Math.max(size.width, size.height) / 2;
  const inView: Area = {
    ...coarsened(camera),
    radiusKm: clamp(Math.ceil(reach * camera.kmPerPoint), limits.minRadiusKm, limits.maxRadiusKm),
  };
  const showsUnsearched = kmBetween(area, inView) + inView.radiusKm > area.radiusKm * 1.1;

  function searchHere() {
    setMoved({ camera, area: keyOf(inView) });
    dispatch(areaActions.centreChosen({ source: 'map', ...coarsened(camera) }));
    dispatch(areaActions.radiusChosen(inView.radiusKm));
  }

  async function showMe() {
    if (await centreOnDevice()) return setMoved(null);
    const { problem } = store.getState().area;
    if (problem) showToast(t(`venues.place.problem.${problem}`));
  }

  function choose(pin: VenuePin) {
    const { x, y } = project(camera, pin);
    const lowest = size.height / 2 - clearance - CARD_ROOM;
    if (y > lowest) moveTo(moveCamera(camera, 1, { x, y }, { x, y: lowest }));
    onSelect(pin.id);
  }

  function openCluster(group: PinGroup) {
    const kmPerPoint = camera.kmPerPoint / 2 ** (group.partsAtZoom + 0.25 - zoomOf(camera));
    if (kmPerPoint >= CLOSEST_KM_PER_POINT) return moveTo(cameraAt(group, kmPerPoint));
    // Venues in one building never come apart.
    showActions(
      group.pins.map((pin) => ({
        label: pin.name,
        icon: 'location-outline',
        onPress: () => choose(pin),
      })),
    );
  }

  function markerOf(group: PinGroup): MapMarker {
    const { key, lat, lng, pins: members } = group;
    const [pin] = members;
    if (!pin || members.length > 1) {
      const count = members.length;
      const [label, view] = [
        t('venues.count', { count }),
        <ClusterMarker key={key} pins={members} />,
      ];
      return { key, lat, lng, label, view, onPress: () => openCluster(group) };
    }
    const selected = pin.id === selectedId;
    const label = pin.openNow ? t('venues.map.openPin', { name: pin.name }) : pin.name;
    const view = <VenueMarker {...pin} selected={selected} />;
    return { key, lat, lng, label, view, selected, onPress: () => choose(pin) };
  }

  const nearView = groups.filter((group) => {
    const { x, y } = project(camera, group);
    return Math.abs(x) < size.width && Math.abs(y) < size.height;
  });

  return (
    <>
      <MapCanvas
        {...{ camera, size }}
        onCameraChange={moveTo}
        origin={area}
        lights={pins}
        coveredBelow={clearance}
        markers={[...(fix ? [youMarker(fix)] : []), ...nearView.map(markerOf)]}
      />
      <MapControls
        {...{ camera, locating }}
        onCameraChange={moveTo}
        onLocate={() => void showMe()}
      />
      {isMoved && showsUnsearched && (
        <Button
          icon="refresh"
          label={t('venues.map.searchHere')}
          onPress={searchHere}
          style={styles.searchHere}
        />
      )}
      <View style={[styles.foot, { bottom: clearance }]}>{children}</View>
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    marginTop: spacing.sm,
    borderRadius: 0,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  searchHere: { position: 'absolute', top: spacing.md, alignSelf: 'center', ...shadows.tabBar },
  foot: { position: 'absolute', left: spacing.md, right: spacing.md, pointerEvents: 'box-none' },
});

import { lazy, Suspense, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

// The web build loads up front whatever two lazy chunks share, so all maps come through one import.
const loadMaps = () => import('./maps');

function Arriving() {
  const { t } = useTranslation();
  return <ActivityIndicator aria-label={t('common.loading')} style={styles.fill} />;
}

function onDemand<Props extends object>(
  pick: (maps: Awaited<ReturnType<typeof loadMaps>>) => ComponentType<Props>,
) {
  const Loaded: ComponentType<Props> = lazy(async () => ({ default: pick(await loadMaps()) }));
  return function OnDemand(props: Props) {
    return (
      <Suspense fallback={<Arriving />}>
        <Loaded {...props} />
      </Suspense>
    );
  };
}

export const PinMap = onDemand((maps) => maps.PinMap);
export const SearchMap = onDemand((maps) => maps.SearchMap);
export const SpotMap = onDemand((maps) => maps.SpotMap);

const styles = StyleSheet.create({ fill: { flex: 1 } });

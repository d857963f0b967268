import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, EmptyState } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useDemoCity } from '@/hooks/location/useDemoCity';
import { centreOnDevice } from '@/hooks/location/useLocating';
import { useAppSelector } from '@/store';
import { openPlaceSheet } from './placeSheetState';

/** What a list shows until there is a place to look around. */
export function PlacePrompt() {
  const { t } = useTranslation();
  const locating = useAppSelector((state) => state.area.locating);
  const problem = useAppSelector((state) => state.area.problem);
  const demoCity = useDemoCity();
  return (
    <EmptyState
      icon="location-outline"
      title={t('venues.place.promptTitle')}
      body={t(problem ? `venues.place.problem.${problem}` : 'venues.place.promptBody')}
    >
      <View style={styles.choices}>
        {problem !== 'refused' && (
          <Button
            icon="navigate"
            label={t('venues.place.useDevice')}
            busy={locating}
            onPress={() => void centreOnDevice()}
          />
        )}
        <Button
          variant={problem === 'refused' ? 'primary' : 'surface'}
          label={t('venues.place.enter')}
          onPress={openPlaceSheet}
        />
        {demoCity && (
          <Button
            variant="surface"
            icon="sparkles-outline"
            label={t('venues.demo.explore', { city: demoCity.name })}
            onPress={demoCity.visit}
          />
        )}
      </View>
    </EmptyState>
  );
}

const styles = StyleSheet.create({ choices: { gap: spacing.sm, marginTop: spacing.sm } });

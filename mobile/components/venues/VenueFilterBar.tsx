import { moods, venueSorts, type Mood } from '@nightlife/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipRow, IconButton, SearchField } from '@/components/ui';
import { sizes, spacing } from '@/constants/theme';
import type { VenueSearch } from '@/hooks/venues/useVenueSearch';
import { showActions } from '@/services/overlays';

const sortIcons = {
  distance: 'navigate-outline',
  rating: 'star-outline',
  popular: 'people-outline',
} as const;

export function VenueFilterBar({ search }: { search: VenueSearch }) {
  const { t } = useTranslation();
  const { choices, choose } = search;
  const onMap = choices.view === 'map';

  const toggleMood = (mood: Mood) =>
    choose({ moods: moods.filter((each) => choices.moods.includes(each) !== (each === mood)) });

  const offerSorts = () =>
    showActions(
      venueSorts.map((sort) => ({
        label: t(`venues.sort.${sort}`),
        icon: sort === choices.sort ? 'checkmark' : sortIcons[sort],
        onPress: () => choose({ sort }),
      })),
      t('venues.sort.title'),
    );

  return (
    <View style={styles.bar}>
      <View style={styles.top}>
        <SearchField
          raised
          label={t('venues.search')}
          value={search.typed}
          onChangeText={search.setTyped}
          style={styles.field}
        />
        <IconButton
          icon={onMap ? 'list' : 'map-outline'}
          variant="primary"
          size={sizes.target + spacing.xs}
          label={t(onMap ? 'venues.map.showList' : 'venues.map.show')}
          haptic="select"
          onPress={() => choose({ view: onMap ? 'list' : 'map' })}
        />
      </View>
      <ChipRow>
        <Chip
          label={t('venues.openNow')}
          icon="time-outline"
          selected={choices.openNow}
          onPress={() => choose({ openNow: !choices.openNow })}
        />
        {!onMap && (
          <Chip
            label={t(`venues.sort.${choices.sort}`)}
            aria-label={t('venues.sort.change', { sort: t(`venues.sort.${choices.sort}`) })}
            icon="swap-vertical"
            onPress={offerSorts}
          />
        )}
        {moods.map((mood) => (
          <Chip
            key={mood}
            label={t(`common.moods.${mood}`)}
            selected={choices.moods.includes(mood)}
            onPress={() => toggleMood(mood)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: spacing.sm, paddingTop: spacing.xs },
  top: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
  field: { flex: 1 },
});

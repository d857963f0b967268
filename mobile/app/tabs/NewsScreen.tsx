import { feedFilters, type FeedFilter } from '@nightlife/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Feed } from '@/components/feed/Feed';
import { HomeHeader } from '@/components/location/HomeHeader';
import { Chip, ChipRow, Screen } from '@/components/ui';
import { spacing } from '@/constants/theme';

export default function NewsScreen() {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<FeedFilter>('all');
  return (
    <Screen background="home" header={<HomeHeader />}>
      <ChipRow style={styles.chips}>
        {feedFilters.map((each) => (
          <Chip
            key={each}
            label={t(`feed.filters.${each}`)}
            selected={each === filter}
            onPress={() => setFilter(each)}
          />
        ))}
      </ChipRow>
      <Feed key={filter} filter={filter} onFilter={setFilter} />
    </Screen>
  );
}

const styles = StyleSheet.create({ chips: { marginBottom: spacing.xs } });

import { getCountryCallingCode, type CountryCode } from 'libphonenumber-js/max';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { spacing } from '@/constants/theme';
import countryNames from '@/locales/en/countries.json';
import { flagOf } from '@/utils/phoneInput';
import { Text } from '../basics/Text';
import { MenuRow } from '../controls/Menu';
import { Sheet } from '../overlays/Sheet';
import { SearchField } from './SearchField';

interface Props {
  visible: boolean;
  onClose: () => void;
  onChoose: (country: CountryCode) => void;
}

const folded = (text: string) => text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase().trim();

function countriesMatching(search: string) {
  return (Object.entries(countryNames) as [CountryCode, string][])
    .map(([country, name]) => ({ country, name, prefix: `+${getCountryCallingCode(country)}` }))
    .filter(({ name, prefix }) => folded(`${name} ${prefix}`).includes(folded(search)));
}

export function CountrySheet({ visible, onClose, onChoose }: Props) {
  const { t } = useTranslation();
  return (
    <Sheet
      tall
      scroll={false}
      title={t('common.phone.countries')}
      visible={visible}
      onClose={onClose}
    >
      <CountryList onChoose={onChoose} />
    </Sheet>
  );
}

function CountryList({ onChoose }: Pick<Props, 'onChoose'>) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  return (
    <>
      <SearchField
        label={t('common.search')}
        value={search}
        onChangeText={setSearch}
        style={styles.inset}
      />
      <FlatList
        data={countriesMatching(search)}
        keyExtractor={({ country }) => country}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={15}
        ListEmptyComponent={<Text style={styles.inset}>{t('common.phone.noMatch')}</Text>}
        renderItem={({ item }) => (
          <MenuRow
            label={item.name}
            leading={
              <Text variant="title" aria-hidden>
                {flagOf(item.country)}
              </Text>
            }
            trailing={<Text color="muted">{item.prefix}</Text>}
            onPress={() => onChoose(item.country)}
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  inset: { marginHorizontal: spacing.gutter, marginBottom: spacing.sm },
});

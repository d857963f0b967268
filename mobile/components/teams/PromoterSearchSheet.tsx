import { limits, type Promoter } from '@nightlife/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar, Icon, MenuRow, PagedList, SearchField, Sheet } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { usePromoterSearch } from '@/hooks/teams/usePromoterEditing';

interface ResultsProps {
  approvedIds: string[];
  onChoose: (promoter: Promoter) => void;
}

export function PromoterSearchSheet({
  visible,
  onClose,
  ...results
}: ResultsProps & { visible: boolean; onClose: () => void }) {
  const { t } = useTranslation();
  return (
    <Sheet
      tall
      scroll={false}
      visible={visible}
      onClose={onClose}
      title={t('accounts.approvals.add')}
    >
      <Results {...results} />
    </Sheet>
  );
}

function Results({ approvedIds, onChoose }: ResultsProps) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const query = usePromoterSearch(typed);
  return (
    <>
      <View style={styles.search}>
        <SearchField
          label={t('accounts.approvals.search')}
          value={typed}
          onChangeText={setTyped}
          maxLength={limits.searchLength}
        />
      </View>
      <PagedList
        query={query}
        extraData={approvedIds}
        skeleton="row"
        gap={0}
        padded={false}
        empty={{ icon: 'search-outline', title: t('accounts.approvals.noMatch') }}
        renderItem={({ item }) => {
          const approved = approvedIds.includes(item.id);
          return (
            <MenuRow
              leading={<Avatar name={item.name} url={item.avatarUrl} />}
              label={item.name}
              detail={approved ? t('accounts.approvals.isApproved') : undefined}
              trailing={
                <Icon name={approved ? 'checkmark-circle' : 'add-circle-outline'} size={24} />
              }
              onPress={approved ? undefined : () => onChoose(item)}
            />
          );
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
});

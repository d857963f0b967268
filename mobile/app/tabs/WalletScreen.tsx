import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { HomeHeader } from '@/components/location/HomeHeader';
import { ReceiptCard } from '@/components/tickets/ReceiptCard';
import { SpendingCard } from '@/components/tickets/SpendingCard';
import { TicketList } from '@/components/tickets/TicketList';
import { PagedList, Screen, Segmented } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { refreshWallet, useReceipts, useSpending } from '@/hooks/tickets/useWallet';

const TABS = ['tickets', 'receipts'] as const;

const catchUp = () => void refreshWallet();

export default function WalletScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [tab, setTab] = useState<(typeof TABS)[number]>('tickets');
  const spending = useSpending();
  const receipts = useReceipts();
  useFocusEffect(catchUp);

  const header = (
    <View style={styles.header}>
      <SpendingCard spending={spending.data} />
      <Segmented
        options={TABS.map((value) => ({ value, label: t(`events.wallet.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
    </View>
  );
  const action = {
    label: t('events.actions.find'),
    onPress: () => navigation.navigate('Tabs', { screen: 'Events' }),
  };

  return (
    <Screen background="home" header={<HomeHeader />}>
      {tab === 'tickets' ? (
        <TicketList
          header={header}
          empty={{
            icon: 'ticket-outline',
            title: t('events.wallet.noTickets'),
            body: t('events.wallet.noTicketsBody'),
            action,
          }}
        />
      ) : (
        <PagedList
          query={receipts}
          renderItem={({ item }) => <ReceiptCard receipt={item} />}
          onRefresh={spending.refetch}
          header={header}
          empty={{
            icon: 'receipt-outline',
            title: t('events.wallet.noReceipts'),
            body: t('events.wallet.noReceiptsBody'),
            action,
          }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg, paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
});

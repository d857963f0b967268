import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/params';
import { NotificationRow } from '@/components/notifications/NotificationRow';
import { IconButton, PagedList, Screen } from '@/components/ui';
import { useNotifications } from '@/hooks/notifications/useNotifications';
import { useOpenNotification } from '@/hooks/notifications/useOpenNotification';

export default function NotificationsScreen({ navigation }: ScreenProps<'Notifications'>) {
  const { t } = useTranslation();
  const query = useNotifications();
  const open = useOpenNotification();
  return (
    <Screen
      title={t('accounts.notifications.title')}
      right={
        <IconButton
          icon="options-outline"
          variant="plain"
          label={t('accounts.notifications.settings')}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
      }
    >
      <PagedList
        query={query}
        skeleton="row"
        renderItem={({ item }) => (
          <NotificationRow notification={item} onPress={() => open(item.path)} />
        )}
        empty={{
          icon: 'notifications-outline',
          title: t('accounts.notifications.emptyTitle'),
          body: t('accounts.notifications.emptyBody'),
          action: {
            label: t('accounts.notifications.findVenues'),
            onPress: () => navigation.navigate('Tabs', { screen: 'Venues' }, { pop: true }),
          },
        }}
      />
    </Screen>
  );
}

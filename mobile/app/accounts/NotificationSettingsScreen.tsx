import { notificationTopics, type NotificationTopic, type User } from '@nightlife/contract';
import { useTranslation } from 'react-i18next';
import { MenuGroup, MenuRow, Screen, Skeleton, SwitchRow } from '@/components/ui';
import { useTestPush } from '@/hooks/notifications/usePush';
import { useTopicToggle } from '@/hooks/notifications/useTopicToggle';
import { useMe } from '@/hooks/session';

export default function NotificationSettingsScreen() {
  const { t } = useTranslation();
  const me = useMe();
  const test = useTestPush();
  return (
    <Screen title={t('accounts.notifications.settings')} scroll>
      {me ? (
        <MenuGroup title={t('accounts.notifications.tellMe')}>
          {notificationTopics.map((topic) => (
            <TopicRow key={topic} me={me} topic={topic} />
          ))}
        </MenuGroup>
      ) : (
        <Skeleton shape="row" />
      )}
      <MenuGroup title={t('accounts.notifications.device')}>
        <MenuRow
          icon="notifications-outline"
          label={t('accounts.notifications.test')}
          trailing={null}
          onPress={() => test.mutate()}
        />
      </MenuGroup>
    </Screen>
  );
}

function TopicRow({ me, topic }: { me: User; topic: NotificationTopic }) {
  const { t } = useTranslation();
  const { set } = useTopicToggle(me, topic);
  return (
    <SwitchRow
      label={t(`accounts.notifications.topics.${topic}.label`)}
      detail={t(`accounts.notifications.topics.${topic}.detail`)}
      value={me.notifications[topic]}
      onChange={set}
    />
  );
}

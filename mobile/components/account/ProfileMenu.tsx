import type { User } from '@nightlife/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Badge, MenuGroup, MenuRow } from '@/components/ui';
import { useUnreadCount } from '@/hooks/notifications/useNotifications';
import { useMyInvitations } from '@/hooks/teams/useInvitations';
import { useMyHosts } from '@/hooks/teams/useMyHosts';
import { formatMobile } from '@/utils/phoneInput';

export function ProfileMenu({ me }: { me: User }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const unread = useUnreadCount();
  const invitations = useMyInvitations().data?.length ?? 0;
  const teams = useMyHosts().data?.length ?? 0;
  const organises = me.roles.includes('organiser') || teams > 0 || invitations > 0;
  const scans = me.roles.includes('scanner');
  const unreadLabel = t(
    unread > 99 ? 'accounts.notifications.manyUnread' : 'accounts.notifications.unread',
    { total: unread },
  );

  return (
    <>
      <MenuGroup>
        <MenuRow
          icon="notifications-outline"
          label={t('accounts.notifications.title')}
          trailing={
            unread ? (
              <Badge tone="plum" label={unreadLabel} style={{ alignSelf: 'center' }} />
            ) : undefined
          }
          onPress={() => navigate('Notifications')}
        />
        <MenuRow
          icon="images-outline"
          label={t('accounts.profile.pastEvents')}
          onPress={() => navigate('PastEvents')}
        />
        {organises && (
          <MenuRow
            icon="megaphone-outline"
            label={t('accounts.profile.organiser')}
            detail={
              invitations ? t('accounts.profile.invitations', { count: invitations }) : undefined
            }
            onPress={() => navigate('Organiser')}
          />
        )}
        {scans && (
          <MenuRow
            icon="scan-outline"
            label={t('accounts.profile.scanner')}
            onPress={() => navigate('ScannerEvents')}
          />
        )}
      </MenuGroup>
      <MenuGroup title={t('accounts.profile.settings')}>
        <MenuRow
          icon="mail-outline"
          label={t('accounts.contact.email.label')}
          detail={me.email}
          onPress={() => navigate('ChangeContact', { kind: 'email' })}
        />
        <MenuRow
          icon="call-outline"
          label={t('accounts.contact.mobile.label')}
          detail={formatMobile(me.mobile)}
          onPress={() => navigate('ChangeContact', { kind: 'mobile' })}
        />
        <MenuRow
          icon="options-outline"
          label={t('accounts.notifications.settings')}
          onPress={() => navigate('NotificationSettings')}
        />
        <MenuRow
          icon="ban-outline"
          label={t('accounts.profile.blocked')}
          onPress={() => navigate('BlockedPeople')}
        />
        <MenuRow
          icon="document-text-outline"
          label={t('accounts.terms.title')}
          onPress={() => navigate('Terms')}
        />
      </MenuGroup>
    </>
  );
}

import type { HostType, MyHost } from '@nightlife/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/params';
import { InvitationCard } from '@/components/teams/InvitationCard';
import { Avatar, EmptyState, MenuGroup, MenuRow, Pending, Screen } from '@/components/ui';
import { useMe } from '@/hooks/session';
import { useMyInvitations } from '@/hooks/teams/useInvitations';
import { useMyHosts } from '@/hooks/teams/useMyHosts';
import { useFreshTeams } from '@/hooks/teams/useTeamChange';

export default function OrganiserScreen({ navigation }: ScreenProps<'Organiser'>) {
  const { t } = useTranslation();
  useFreshTeams();
  const query = useMyHosts();
  const hosts = query.data;
  const invitations = useMyInvitations().data ?? [];
  const isOrganiser = useMe()?.roles.includes('organiser');

  return (
    <Screen title={t('accounts.organiser.title')} scroll>
      {invitations.map((invitation) => (
        <InvitationCard key={invitation.id} invitation={invitation} />
      ))}
      {isOrganiser && (
        <MenuGroup>
          <MenuRow
            icon="add-circle-outline"
            label={t('accounts.organiser.addVenue')}
            onPress={() => navigation.navigate('VenueEditor')}
          />
          <MenuRow
            icon="add-circle-outline"
            label={t('accounts.organiser.addPromoter')}
            onPress={() => navigation.navigate('PromoterEditor')}
          />
          {hosts?.some(({ canManage }) => canManage) && (
            <MenuRow
              icon="hand-left-outline"
              label={t('accounts.organiser.removalRequests')}
              onPress={() => navigation.navigate('RemovalRequests')}
            />
          )}
        </MenuGroup>
      )}
      {hosts ? (
        <>
          <HostGroup type="venue" hosts={hosts} />
          <HostGroup type="promoter" hosts={hosts} />
        </>
      ) : (
        <Pending query={query} shape="row" />
      )}
      {hosts?.length === 0 && invitations.length === 0 && (
        <EmptyState
          icon="megaphone-outline"
          title={t(isOrganiser ? 'accounts.organiser.firstTitle' : 'accounts.organiser.emptyTitle')}
          body={t(isOrganiser ? 'accounts.organiser.firstBody' : 'accounts.organiser.emptyBody')}
        />
      )}
    </Screen>
  );
}

function HostGroup({ type, hosts }: { type: HostType; hosts: MyHost[] }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const ofType = hosts.filter((host) => host.type === type);
  if (ofType.length === 0) return null;
  return (
    <MenuGroup title={t(`accounts.organiser.${type}s`)}>
      {ofType.map(({ id, name, avatarUrl, role }) => (
        <MenuRow
          key={id}
          leading={<Avatar name={name} url={avatarUrl} />}
          label={name}
          detail={t(`accounts.team.roles.${role}`)}
          onPress={() => navigate('HostTools', { id })}
        />
      ))}
    </MenuGroup>
  );
}

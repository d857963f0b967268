import type { MyHost } from '@nightlife/contract';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { MenuGroup, MenuRow } from '@/components/ui';
import { useMe } from '@/hooks/session';
import { useLeaveTeam } from '@/hooks/teams/useTeam';
import { useGoBack } from '@/hooks/useGoBack';
import { confirm } from '@/services/overlays';

export const hostFilter = ({ type, id }: MyHost) =>
  type === 'venue' ? { venueId: id } : { promoterId: id };

export function HostMenu({ host }: { host: MyHost }) {
  const { type, id, name, role, canManage } = host;
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const me = useMe();
  const leaveTeam = useLeaveTeam(id, useGoBack());
  const isVenue = type === 'venue';

  async function leave() {
    const sure = await confirm({
      title: t('accounts.team.leaveTitle', { name }),
      body: t('accounts.team.leaveBody'),
      confirmLabel: t('accounts.team.leaveConfirm'),
      destructive: true,
    });
    if (sure && me) leaveTeam.mutate(me.id);
  }

  return (
    <MenuGroup>
      {canManage && [
        <MenuRow
          key="edit"
          icon="create-outline"
          label={t(`accounts.organiser.edit.${type}`)}
          onPress={() => navigate(isVenue ? 'VenueEditor' : 'PromoterEditor', { id })}
        />,
        isVenue && (
          <MenuRow
            key="insights"
            icon="stats-chart-outline"
            label={t('accounts.organiser.insights')}
            onPress={() => navigate('VenueInsights', { id })}
          />
        ),
        <MenuRow
          key="team"
          icon="people-outline"
          label={t('accounts.team.title')}
          onPress={() => navigate('Team', { type, id })}
        />,
        <MenuRow
          key="approvals"
          icon="ribbon-outline"
          label={t(`accounts.approvals.title.${type}`)}
          onPress={() => navigate('Approvals', { type, id })}
        />,
        <MenuRow
          key="barred"
          icon="ban-outline"
          label={t('accounts.organiser.barred')}
          onPress={() => navigate('BarredPeople', { hostId: id })}
        />,
      ]}
      <MenuRow
        icon="images-outline"
        label={t('accounts.organiser.uploads')}
        onPress={() => navigate('PastEvents', hostFilter(host))}
      />
      {role !== 'owner' && (
        <MenuRow
          destructive
          icon="exit-outline"
          label={t('accounts.team.leave')}
          disabled={leaveTeam.isPending}
          onPress={() => void leave()}
        />
      )}
    </MenuGroup>
  );
}

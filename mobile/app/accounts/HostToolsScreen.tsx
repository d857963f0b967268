import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ScreenProps } from '@/app/navigation/params';
import { IdentityCard, sharesRow } from '@/components/account/IdentityCard';
import { EventStrip } from '@/components/events/EventStrip';
import { ManagedEventList } from '@/components/events/ManagedEventList';
import { hostFilter, HostMenu } from '@/components/teams/HostMenu';
import { Button, EmptyState, Pending, Screen } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useMyHosts } from '@/hooks/teams/useMyHosts';
import { useFreshTeams } from '@/hooks/teams/useTeamChange';

export default function HostToolsScreen({ route, navigation }: ScreenProps<'HostTools'>) {
  const { t } = useTranslation();
  useFreshTeams();
  const query = useMyHosts();
  const host = query.data?.find(({ id }) => id === route.params.id);

  if (!host) {
    return (
      <Screen title={t('accounts.organiser.title')} scroll>
        {query.data && !query.isFetching ? (
          <EmptyState
            icon="people-outline"
            title={t('accounts.organiser.goneTitle')}
            body={t('accounts.organiser.emptyBody')}
          />
        ) : (
          <Pending query={query} shape="row" />
        )}
      </Screen>
    );
  }

  const { type, id, name, avatarUrl, role, canManage } = host;
  const line = t('accounts.organiser.standing', {
    type: t(`accounts.organiser.types.${type}`),
    role: t(`accounts.team.roles.${role}`),
  });
  return (
    <Screen title={t('accounts.organiser.title')} scroll>
      <IdentityCard name={name} avatarUrl={avatarUrl} line={line}>
        {canManage && (
          <Button
            label={t('accounts.organiser.special')}
            onPress={() =>
              navigation.navigate('Compose', { authorType: type, authorId: id, special: true })
            }
            style={sharesRow}
          />
        )}
        <Button
          variant="secondary"
          label={t('accounts.organiser.view')}
          onPress={() => navigation.navigate(type === 'venue' ? 'Venue' : 'Promoter', { id })}
          style={sharesRow}
        />
      </IdentityCard>
      {canManage ? (
        <ManagedEventList {...hostFilter(host)} />
      ) : (
        <View style={styles.fullWidth}>
          <EventStrip {...hostFilter(host)} />
        </View>
      )}
      <HostMenu host={host} />
    </Screen>
  );
}

const styles = StyleSheet.create({ fullWidth: { marginHorizontal: -spacing.gutter } });

import type { Author } from '@nightlife/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/params';
import { InviteSheet } from '@/components/teams/InviteSheet';
import { Avatar, Button, IconButton, MenuGroup, MenuRow, Pending, Screen } from '@/components/ui';
import { useMe } from '@/hooks/session';
import { useDeleteInvitation } from '@/hooks/teams/useInvitations';
import { useRemoveMember, useTeam } from '@/hooks/teams/useTeam';
import { confirm } from '@/services/overlays';

export default function TeamScreen({ route }: ScreenProps<'Team'>) {
  const { id } = route.params;
  const { t } = useTranslation();
  const myId = useMe()?.id;
  const query = useTeam(id);
  const removeMember = useRemoveMember(id);
  const withdraw = useDeleteInvitation();
  const [inviting, setInviting] = useState(false);
  const team = query.data;

  async function remove(person: Author) {
    const sure = await confirm({
      title: t('accounts.team.removeTitle', { name: person.name }),
      body: t('accounts.team.removeBody'),
      confirmLabel: t('common.remove'),
      destructive: true,
    });
    if (sure) removeMember.mutate(person.id);
  }

  if (!team) {
    return (
      <Screen title={t('accounts.team.title')} scroll>
        <Pending query={query} shape="row" />
      </Screen>
    );
  }

  return (
    <Screen
      title={t('accounts.team.title')}
      scroll
      footer={
        <Button size="page" label={t('accounts.team.invite')} onPress={() => setInviting(true)} />
      }
    >
      <MenuGroup title={team.host.name}>
        {team.members.map(({ person, role, canRemove }) => (
          <MenuRow
            key={person.id}
            leading={<Avatar name={person.name} url={person.avatarUrl} />}
            label={person.name}
            detail={t(`accounts.team.roles.${role}`)}
            trailing={
              canRemove &&
              person.id !== myId && (
                <IconButton
                  icon="close"
                  variant="soft"
                  label={t('accounts.team.remove', { name: person.name })}
                  busy={removeMember.isPending && removeMember.variables === person.id}
                  onPress={() => void remove(person)}
                />
              )
            }
          />
        ))}
      </MenuGroup>
      {team.invitations.length > 0 && (
        <MenuGroup title={t('accounts.team.waiting')}>
          {team.invitations.map((invitation) => (
            <MenuRow
              key={invitation.id}
              icon="hourglass-outline"
              label={invitation.maskedMobile}
              detail={t(`accounts.team.roles.${invitation.role}`)}
              trailing={
                <IconButton
                  icon="close"
                  variant="soft"
                  label={t('accounts.team.withdraw', { mobile: invitation.maskedMobile })}
                  busy={withdraw.isPending && withdraw.variables === invitation.id}
                  onPress={() => withdraw.mutate(invitation.id)}
                />
              }
            />
          ))}
        </MenuGroup>
      )}
      <InviteSheet hostId={id} visible={inviting} onClose={() => setInviting(false)} />
    </Screen>
  );
}

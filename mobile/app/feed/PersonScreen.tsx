import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/navigation/params';
import { AuthorPostList } from '@/components/feed/AuthorPostList';
import { ProfileCard } from '@/components/feed/ProfileCard';
import { ReportSheet } from '@/components/moderation/ReportSheet';
import { Button, IconButton, Pending, Screen } from '@/components/ui';
import { useBlockAction } from '@/hooks/feed/usePostActions';
import { usePerson } from '@/hooks/feed/usePosts';
import { useMe } from '@/hooks/session';
import { useGoBack } from '@/hooks/useGoBack';
import { hasCode } from '@/services/api';
import { formatInstant } from '@/services/format';
import { showActions } from '@/services/overlays';

export default function PersonScreen({ route, navigation }: ScreenProps<'Person'>) {
  const { id } = route.params;
  const { t } = useTranslation();
  const goBack = useGoBack();
  const blockAction = useBlockAction();
  const isMe = useMe()?.id === id;
  const [isReporting, setReporting] = useState(false);
  const query = usePerson(id);
  const person = query.data;

  if (!person || hasCode(query.error, 'not_found')) {
    return (
      <Screen title="" background="home" scroll>
        <Pending query={query} />
      </Screen>
    );
  }

  const month = formatInstant(person.joinedAt, { month: 'long', year: 'numeric', timeZone: 'UTC' });
  const showMenu = () =>
    showActions([
      {
        label: t('feed.person.report', { name: person.name }),
        icon: 'flag-outline',
        onPress: () => setReporting(true),
      },
      blockAction(person, goBack),
    ]);

  return (
    <Screen
      title=""
      background="home"
      right={
        !isMe && (
          <IconButton
            icon="ellipsis-horizontal"
            variant="plain"
            label={t('feed.person.options')}
            onPress={showMenu}
          />
        )
      }
    >
      <AuthorPostList
        authorType="user"
        authorId={id}
        onRefresh={query.refetch}
        header={
          <ProfileCard
            name={person.name}
            avatarUrl={person.avatarUrl}
            line={t('feed.person.joined', { month })}
          >
            {isMe && (
              <Button
                variant="secondary"
                label={t('feed.person.editProfile')}
                onPress={() => navigation.navigate('EditProfile')}
              />
            )}
          </ProfileCard>
        }
      />
      <ReportSheet
        target={isReporting ? { type: 'user', id } : null}
        onClose={() => setReporting(false)}
        onReported={goBack}
      />
    </Screen>
  );
}

import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ScreenProps } from '@/app/navigation/params';
import { IdentityCard, sharesRow } from '@/components/account/IdentityCard';
import { ProfileMenu } from '@/components/account/ProfileMenu';
import { Button, Gradient, MenuGroup, MenuRow, Screen, Skeleton } from '@/components/ui';
import { radii } from '@/constants/theme';
import { refreshMe, signOut, useMe } from '@/hooks/session';
import { formatInstant } from '@/services/format';
import { confirm } from '@/services/overlays';

export default function ProfileScreen({ navigation }: ScreenProps<'Profile'>) {
  const { t } = useTranslation();
  const me = useMe();

  // Roles are granted by other people, and this is where the user comes to look for them.
  useEffect(() => void refreshMe(), []);

  async function askToSignOut() {
    const sure = await confirm({
      title: t('accounts.profile.signOutTitle'),
      body: t('accounts.profile.signOutBody'),
      confirmLabel: t('accounts.profile.signOut'),
    });
    if (sure) await signOut();
  }

  return (
    <Screen title={t('accounts.profile.title')} scroll>
      {me ? (
        <>
          <View>
            <Gradient name="cover" style={styles.cover} />
            <View style={styles.identity}>
              <IdentityCard
                name={me.name}
                avatarUrl={me.avatarUrl}
                line={t('accounts.profile.since', {
                  date: formatInstant(me.createdAt, { month: 'long', year: 'numeric' }),
                })}
              >
                <Button
                  label={t('accounts.profile.edit')}
                  onPress={() => navigation.navigate('EditProfile')}
                  style={sharesRow}
                />
                <Button
                  variant="secondary"
                  label={t('accounts.profile.myPosts')}
                  onPress={() => navigation.navigate('Person', { id: me.id })}
                  style={sharesRow}
                />
              </IdentityCard>
            </View>
          </View>
          <ProfileMenu me={me} />
        </>
      ) : (
        <Skeleton shape="row" />
      )}
      <MenuGroup>
        <MenuRow
          icon="log-out-outline"
          label={t('accounts.profile.signOut')}
          trailing={null}
          onPress={() => void askToSignOut()}
        />
        <MenuRow
          destructive
          icon="person-remove-outline"
          label={t('accounts.deactivate.title')}
          onPress={() => navigation.navigate('Deactivate')}
        />
      </MenuGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  cover: { height: 150, marginHorizontal: -12, borderRadius: radii.card },
  identity: { paddingTop: 40 },
});

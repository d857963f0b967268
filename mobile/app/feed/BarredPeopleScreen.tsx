import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ScreenProps } from '@/app/navigation/params';
import { Avatar, Button, Card, PagedList, Screen, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useBarredPeople, useLiftBar } from '@/hooks/feed/useBars';

export default function BarredPeopleScreen({ route }: ScreenProps<'BarredPeople'>) {
  const { t } = useTranslation();
  const query = useBarredPeople(route.params.hostId);
  const lift = useLiftBar(route.params.hostId);
  return (
    <Screen title={t('feed.bars.title')}>
      <PagedList
        query={query}
        skeleton="row"
        gap={spacing.sm}
        empty={{
          icon: 'hand-left-outline',
          title: t('feed.bars.none'),
          body: t('feed.bars.noneBody'),
        }}
        renderItem={({ item: { id, name, avatarUrl } }) => (
          <Card style={styles.row}>
            <Avatar name={name} url={avatarUrl} />
            <Text variant="name" numberOfLines={2} style={styles.name}>
              {name}
            </Text>
            <Button
              variant="secondary"
              label={t('feed.bars.lift')}
              aria-label={t('feed.bars.liftFor', { name })}
              busy={lift.isPending && lift.variables === id}
              onPress={() => lift.mutate(id)}
            />
          </Card>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  name: { flex: 1 },
});

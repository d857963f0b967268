import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BlockedPersonRow } from '@/components/moderation/BlockedPersonRow';
import { PagedList, Screen, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useBlockedPeople } from '@/hooks/moderation/useBlockedPeople';

export default function BlockedPeopleScreen() {
  const { t } = useTranslation();
  const people = useBlockedPeople();
  return (
    <Screen title={t('media.blocked.title')}>
      <PagedList
        query={people}
        skeleton="row"
        gap={spacing.sm}
        header={
          people.items.length > 0 && (
            <Text color="muted" style={styles.about}>
              {t('media.blocked.about')}
            </Text>
          )
        }
        empty={{
          icon: 'ban-outline',
          title: t('media.blocked.none'),
          body: t('media.blocked.how'),
        }}
        renderItem={({ item }) => <BlockedPersonRow person={item} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  about: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
});

import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, MenuGroup, MenuRow, Notice, Screen, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useHealth } from '@/hooks/session';
import { showToast } from '@/services/overlays';

const sections = ['use', 'content', 'tickets', 'photos', 'privacy'] as const;

/** Also opened from sign-up, so it needs no account. */
export default function TermsScreen() {
  const { t } = useTranslation();
  const contactEmail = useHealth()?.contactEmail;

  // A phone with no mail app refuses the link.
  const writeTo = (address: string) =>
    openURL(`mailto:${address}`).catch(async () => {
      await setStringAsync(address);
      showToast(t('accounts.terms.copied'));
    });

  return (
    <Screen title={t('accounts.terms.title')} scroll>
      <Card style={styles.card}>
        {sections.map((name) => (
          <View key={name} style={styles.section}>
            <Text variant="title" role="heading">
              {t(`accounts.terms.sections.${name}.title`)}
            </Text>
            <Text>{t(`accounts.terms.sections.${name}.body`)}</Text>
          </View>
        ))}
      </Card>
      {contactEmail && (
        <MenuGroup>
          <MenuRow
            role="link"
            icon="mail-outline"
            label={t('accounts.terms.contact')}
            detail={contactEmail}
            onPress={() => void writeTo(contactEmail)}
          />
        </MenuGroup>
      )}
      {contactEmail === null && <Notice text={t('accounts.terms.noContact')} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.gutter },
  section: { gap: spacing.xs },
});

import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import mark from '@/assets/mark.png';
import { DemoAccounts } from '@/components/auth/DemoAccounts';
import { Button, Screen, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useHealth } from '@/hooks/session';
import type { AuthScreenProps } from './params';

export function WelcomeScreen({ navigation }: AuthScreenProps<'Welcome'>) {
  const { t } = useTranslation();
  const demo = useHealth()?.demo;
  return (
    <Screen
      scroll
      background="signIn"
      footer={
        <>
          <Button
            size="page"
            label={t('auth.welcome.signUp')}
            onPress={() => navigation.navigate('SignUp')}
          />
          <Button
            size="page"
            variant="secondary"
            label={t('auth.welcome.signIn')}
            onPress={() => navigation.navigate('SignIn')}
          />
        </>
      }
    >
      <View style={styles.hero}>
        <Image source={mark} accessibilityLabel="" style={styles.mark} />
        <Text variant="wordmark" role="heading" aria-label={t('common.appName')}>
          {t('auth.welcome.wordmark')}
        </Text>
        <Text variant="post" color="body" align="center" style={styles.promise}>
          {t('auth.welcome.promise')}
        </Text>
      </View>
      {demo && <DemoAccounts demo={demo} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: spacing.section,
  },
  mark: { width: 168, height: 168 },
  promise: { maxWidth: 270, marginTop: spacing.xs },
});

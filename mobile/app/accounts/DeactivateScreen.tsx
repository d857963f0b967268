import { DEACTIVATION_WORD, limits } from '@nightlife/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, InsetPanel, Notice, Text, TextField } from '@/components/ui';
import { FormScreen } from '@/components/ui/forms';
import { spacing } from '@/constants/theme';
import { useDeactivate } from '@/hooks/account/useAccountChanges';
import { useMyHosts } from '@/hooks/teams/useMyHosts';
import { errorMessage } from '@/services/errorMessages';

const consequences = [
  ['signedOut', 'log-out-outline'],
  ['hidden', 'eye-off-outline'],
  ['undo', 'arrow-undo-outline'],
  ['erased', 'trash-outline'],
] as const;

export default function DeactivateScreen() {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const deactivate = useDeactivate();
  const ownsSomething = useMyHosts().data?.some(({ role }) => role === 'owner');

  return (
    <FormScreen
      title={t('accounts.deactivate.title')}
      leave="back"
      error={deactivate.error && errorMessage(deactivate.error)}
      submit={{
        label: t('accounts.deactivate.submit'),
        variant: 'destructive',
        disabled: typed.trim().toUpperCase() !== DEACTIVATION_WORD,
        busy: deactivate.isPending,
        onPress: () => deactivate.mutate(),
      }}
    >
      <InsetPanel>
        {consequences.map(([name, icon]) => (
          <View key={name} style={styles.consequence}>
            <Icon name={icon} />
            <Text style={styles.words}>
              {t(`accounts.deactivate.${name}`, { days: limits.reactivationDays })}
            </Text>
          </View>
        ))}
      </InsetPanel>
      {ownsSomething && <Notice tone="warning" text={t('accounts.deactivate.owner')} />}
      <TextField
        label={t('accounts.deactivate.field', { word: DEACTIVATION_WORD })}
        value={typed}
        onChangeText={setTyped}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  consequence: { flexDirection: 'row', gap: spacing.md },
  words: { flex: 1 },
});

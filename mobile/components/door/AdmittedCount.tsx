import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui';

export function AdmittedCount({ count }: { count: number | undefined }) {
  const { t } = useTranslation();
  return (
    <View accessible aria-live="polite">
      <Text variant="statistic" color="white" align="center">
        {count ?? '–'}
      </Text>
      <Text variant="chip" color="onDarkMuted" align="center">
        {t('events.door.admittedCount')}
      </Text>
    </View>
  );
}

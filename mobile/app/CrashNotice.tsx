import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { EmptyState } from '@/components/ui';

export function CrashNotice({ redraw }: { redraw: () => void }) {
  const { t } = useTranslation();
  // In a browser the cause may be a script that failed to load, which only a reload fetches again.
  const retry = () => (Platform.OS === 'web' ? window.location.reload() : redraw());
  return (
    <EmptyState
      icon="construct-outline"
      title={t('common.crash.title')}
      body={t('common.crash.body')}
      action={{ label: t('common.retry'), onPress: retry }}
    />
  );
}

import { useTranslation } from 'react-i18next';
import { useOnline } from '@/hooks/data';
import { hasCode } from '@/services/api';
import { errorMessage } from '@/services/errorMessages';
import { EmptyState } from './EmptyState';

interface Props {
  error?: unknown;
  onRetry: () => unknown;
}

/** Why there is nothing to show: it is gone, the phone is offline, or loading failed. */
export function ErrorState({ error, onRetry }: Props) {
  const { t } = useTranslation();
  const online = useOnline();
  if (hasCode(error, 'not_found')) {
    return (
      <EmptyState icon="moon-outline" title={t('common.failed.gone')} body={errorMessage(error)} />
    );
  }
  if (!online) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={t('common.offline.title')}
        body={t('common.offline.body')}
      />
    );
  }
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={t('common.failed.title')}
      body={errorMessage(error)}
      action={{ label: t('common.retry'), onPress: () => void onRetry() }}
    />
  );
}

import { Suspense, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { EmptyState, ErrorBoundary, Screen } from '@/components/ui';

/** In a browser the cause may be a script that failed to load, which only a reload fetches again. */
const retryAfterCrash = (redraw: () => void) =>
  Platform.OS === 'web' ? window.location.reload() : redraw();

interface Props {
  isTab?: boolean;
  children: ReactNode;
}

/** Keeps a screen that is loading, or has crashed, from taking the rest of the app with it. */
export function ScreenBoundary({ isTab, children }: Props) {
  const { t } = useTranslation();
  const frame = isTab ? ({ background: 'home' } as const) : { title: '' };
  return (
    <ErrorBoundary
      fallback={(retry) => (
        <Screen {...frame} scroll>
          <EmptyState
            icon="construct-outline"
            title={t('common.crash.title')}
            body={t('common.crash.body')}
            action={{ label: t('common.retry'), onPress: () => retryAfterCrash(retry) }}
          />
        </Screen>
      )}
    >
      <Suspense fallback={<Screen background={frame.background} />}>{children}</Suspense>
    </ErrorBoundary>
  );
}

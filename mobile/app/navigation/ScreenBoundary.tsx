import { Suspense, type ReactNode } from 'react';
import { ErrorBoundary, Screen } from '@/components/ui';
import { CrashNotice } from '../CrashNotice';

interface Props {
  isTab?: boolean;
  children: ReactNode;
}

/** Keeps a screen that is loading, or has crashed, from taking the rest of the app with it. */
export function ScreenBoundary({ isTab, children }: Props) {
  const frame = isTab ? ({ background: 'home' } as const) : { title: '' };
  return (
    <ErrorBoundary
      fallback={(redraw) => (
        <Screen {...frame} scroll>
          <CrashNotice redraw={redraw} />
        </Screen>
      )}
    >
      <Suspense fallback={<Screen background={frame.background} />}>{children}</Suspense>
    </ErrorBoundary>
  );
}

import '@/services/i18n';
import { QueryClientProvider } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { lazy, Suspense, useEffect, useState } from 'react';
import { useColorScheme, View } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ErrorBoundary, OverlayHost } from '@/components/ui';
import { shadows, sizes, themes } from '@/constants/theme';
import { useHealth } from '@/hooks/session';
import { ThemeContext, themedStyles } from '@/hooks/theme';
import { queryClient } from '@/services/cache';
import { reportCrash } from '@/services/crashReports';
import { store, useAppSelector } from '@/store';
import { CrashNotice } from './CrashNotice';
import { launch } from './launch';
import { SignedInApp } from './navigation/SignedInApp';

const SignedOutApp = lazy(() => import('./auth/SignedOutApp'));

void SplashScreen.preventAutoHideAsync();
const launched = launch().catch(reportCrash);

export function App() {
  const [ready, setReady] = useState(false);
  const theme = themes[useColorScheme() === 'dark' ? 'dark' : 'light'];
  useEffect(() => void launched.then(() => setReady(true)), []);
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <Provider store={store}>
        <QueryClientProvider client={queryClient}>
          <ThemeContext value={theme}>{ready && <Root />}</ThemeContext>
        </QueryClientProvider>
      </Provider>
    </SafeAreaProvider>
  );
}

function Root() {
  const styles = useStyles();
  const signedIn = useAppSelector((state) => state.session.signedIn);
  useHealth();
  useEffect(() => SplashScreen.hide(), []);
  return (
    <View style={styles.window}>
      <View role="main" style={styles.column}>
        <ErrorBoundary fallback={(redraw) => <CrashNotice redraw={redraw} />}>
          <Suspense>{signedIn ? <SignedInApp /> : <SignedOutApp />}</Suspense>
        </ErrorBoundary>
        <OverlayHost />
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  window: { flex: 1, alignItems: 'center', backgroundColor: colors.page },
  column: { flex: 1, width: '100%', maxWidth: sizes.column, overflow: 'hidden', ...shadows.cover },
}));

import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type LinkingOptions,
} from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from '@/hooks/theme';
import type { StackParams } from './params';

interface Props {
  linking?: LinkingOptions<StackParams>;
  children: ReactNode;
}

export function Container({ linking, children }: Props) {
  const { t } = useTranslation();
  const { scheme, colors } = useTheme();
  const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
  return (
    <NavigationContainer
      linking={linking}
      theme={{ ...base, colors: { ...base.colors, background: colors.page } }}
      documentTitle={{ formatter: () => t('common.appName') }}
    >
      {children}
    </NavigationContainer>
  );
}

import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useTheme } from '@/hooks/theme';

/** Screens lower in the stack stay mounted, so only the focused one may colour the status bar. */
export function FocusedStatusBar({ overPicture = false }) {
  const { scheme } = useTheme();
  if (!useIsFocused()) return null;
  return <StatusBar style={overPicture || scheme === 'dark' ? 'light' : 'dark'} />;
}

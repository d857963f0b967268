import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import { Figtree_800ExtraBold } from '@expo-google-fonts/figtree/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { FontDisplay, loadAsync } from 'expo-font';
import { Platform } from 'react-native';
import { fonts } from '@/constants/theme';

const swapped = (uri: number) => ({ uri, display: FontDisplay.SWAP });

export async function loadFonts(): Promise<void> {
  const loaded = loadAsync({
    [fonts.regular]: swapped(Figtree_400Regular),
    [fonts.semibold]: swapped(Figtree_600SemiBold),
    [fonts.bold]: swapped(Figtree_700Bold),
    [fonts.extrabold]: swapped(Figtree_800ExtraBold),
    ...Ionicons.font,
    // The system font is better than no app.
  }).catch(() => undefined);
  // A browser redraws text when its font arrives; a phone does not, so it waits.
  if (Platform.OS !== 'web') await loaded;
}

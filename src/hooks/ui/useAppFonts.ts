import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Quicksand_700Bold } from '@expo-google-fonts/quicksand/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { fontFamilies } from '@/lib/theme';

/** Returns true once loading has ended. After a failure, text shows in the system font. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    [fontFamilies.display]: Quicksand_700Bold,
    [fontFamilies.regular]: Inter_400Regular,
    [fontFamilies.strong]: Inter_600SemiBold,
    ...Ionicons.font,
  });
  return isLoaded || error !== null;
}

import { useColorScheme } from 'react-native';
import { darkTheme, lightTheme, type Theme } from '@/lib/theme';

/** Returns raw colors for the props that cannot take a class name. */
export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? darkTheme : lightTheme;
}

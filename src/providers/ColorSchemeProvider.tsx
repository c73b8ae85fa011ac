import type { ReactElement, ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { ThemeContext } from '@/contexts/ThemeContext';
import { darkTheme, lightTheme } from '@/lib/theme';

interface ColorSchemeProviderProps {
  children: ReactNode;
}

/** Separate from <App>, because rendering <ExpoRoot> again remounts every route. */
export function ColorSchemeProvider({ children }: ColorSchemeProviderProps): ReactElement {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

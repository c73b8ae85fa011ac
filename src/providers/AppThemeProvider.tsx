import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { useTheme } from '@/contexts/ThemeContext';

interface AppThemeProviderProps {
  children: ReactNode;
}

/** Applies the theme to the root view, the status bar and the navigators. */
export function AppThemeProvider({ children }: AppThemeProviderProps): ReactElement {
  const { colorScheme, colors } = useTheme();
  const { background } = colors;

  const navigationTheme = useMemo(() => {
    const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background } };
  }, [colorScheme, background]);

  useEffect(() => {
    void setBackgroundColorAsync(background);
  }, [background]);

  return (
    <ThemeProvider value={navigationTheme}>
      <StatusBar />
      {children}
    </ThemeProvider>
  );
}

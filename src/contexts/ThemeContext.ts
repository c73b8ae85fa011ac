import { createContext, use } from 'react';
import { lightTheme, type Theme } from '@/lib/theme';

export const ThemeContext = createContext(lightTheme);

/** Returns raw colors for the props that cannot take a class name. */
export function useTheme(): Theme {
  return use(ThemeContext);
}

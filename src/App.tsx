import './global.css';
import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { PlatformServicesContext } from '@/contexts/PlatformServicesContext';
import { ThemeContext } from '@/contexts/ThemeContext';
import { darkTheme, lightTheme } from '@/lib/theme';
import type { PlatformServices } from '@/platform/types';

const routeContext = require.context('../app');

interface AppProps {
  services: PlatformServices;
}

export function App({ services }: AppProps): ReactElement {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;

  return (
    <PlatformServicesContext value={services}>
      <ThemeContext value={theme}>
        <ExpoRoot context={routeContext} />
      </ThemeContext>
    </PlatformServicesContext>
  );
}

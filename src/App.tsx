import './global.css';
import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';
import { PlatformServicesContext } from '@/contexts/PlatformServicesContext';
import type { PlatformServices } from '@/platform/types';
import { ColorSchemeProvider } from '@/providers/ColorSchemeProvider';

const routeContext = require.context('../app');

interface AppProps {
  services: PlatformServices;
}

export function App({ services }: AppProps): ReactElement {
  return (
    <PlatformServicesContext value={services}>
      <ColorSchemeProvider>
        <ExpoRoot context={routeContext} />
      </ColorSchemeProvider>
    </PlatformServicesContext>
  );
}

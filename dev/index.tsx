import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { App } from '@/App';
import { createNativeServices } from '@/nativeServices';
import { createLocalNotifications } from '@/platform/localNotifications';
import type { PlatformServices } from '@/platform/types';
import { createBrowserServices } from './standIns/browserServices';
import { fakeBilling } from './standIns/fakeBilling';
import { StandInDialogHost } from './standIns/StandInDialogHost';
import { hoistSvgGradients } from './standIns/svgGradients';

function createDevServices(): PlatformServices {
  const apiPort: string = Constants.expoConfig?.extra?.apiPort;
  if (Platform.OS === 'web') {
    hoistSvgGradients();
    return createBrowserServices(apiPort);
  }
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);
  return {
    ...createNativeServices(`http://${hostname}:${apiPort}`),
    billing: fakeBilling,
    // Expo Go on Android registers no channel provider, so creating a channel throws there.
    notifications: createLocalNotifications(),
  };
}

const services = createDevServices();

function DevApp(): ReactElement {
  return (
    <>
      <App services={services} />
      <StandInDialogHost />
    </>
  );
}

registerRootComponent(DevApp);

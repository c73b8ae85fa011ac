import * as SplashScreen from 'expo-splash-screen';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { RootNavigator } from '@/components/navigation/RootNavigator';
import { ToastHost } from '@/components/ui/overlays/ToastHost';
import { AppThemeProvider } from '@/providers/AppThemeProvider';
import { SessionManagerProvider } from '@/providers/SessionManagerProvider';

export { ErrorScreen as ErrorBoundary } from '@/components/navigation/ErrorScreen';

/** Puts the app under a deep-linked emergency route, so that the system's back action stays in it. */
export const unstable_settings = { anchor: '(signed-in)' };

void SplashScreen.preventAutoHideAsync();

export default function RootLayout(): ReactElement {
  return (
    <GestureHandlerRootView>
      <AppThemeProvider>
        <SessionManagerProvider>
          <RootNavigator />
        </SessionManagerProvider>
        <ToastHost />
      </AppThemeProvider>
    </GestureHandlerRootView>
  );
}

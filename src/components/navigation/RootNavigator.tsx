import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ComponentProps, type ReactNode } from 'react';
import { useSessionState } from '@/contexts/SessionContext';
import { useAppFonts } from '@/hooks/ui/useAppFonts';

/** A session change removes the route under an emergency route. This inserts the new one, for Back. */
const createEntryRouteListeners: ComponentProps<typeof Stack>['screenListeners'] = ({
  navigation,
}) => ({
  state() {
    const state = navigation.getState();
    const [name] = state.routeNames;
    if (!name || state.routes[0]?.name === name) return;
    const routes = [{ key: name, name }, ...state.routes];
    navigation.reset({ ...state, routes, index: routes.length - 1 });
  },
});

/** The emergency routes have no guard, so they open without a session and outlive one. */
export function RootNavigator(): ReactNode {
  const { status } = useSessionState();
  const areFontsReady = useAppFonts();
  const isReady = areFontsReady && status !== 'restoring';

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <Stack
      screenOptions={{ headerShown: false, animation: 'fade' }}
      screenListeners={createEntryRouteListeners}
    >
      <Stack.Protected guard={status === 'signedIn'}>
        <Stack.Screen name="(signed-in)" />
      </Stack.Protected>
      <Stack.Protected guard={status === 'firstPullPending'}>
        <Stack.Screen name="first-sync" />
      </Stack.Protected>
      <Stack.Protected guard={status === 'signedOut'}>
        <Stack.Screen name="(auth)" />
      </Stack.Protected>
    </Stack>
  );
}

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
    const { routeNames, routes } = navigation.getState();
    const [entryName] = routeNames;
    if (!entryName || routes[0]?.name === entryName) return;
    navigation.reset({ routes: [{ name: entryName }, ...routes] });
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

import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { SevereAlertHost } from '@/components/alerts/SevereAlertHost';
import { RecoveredMealHost } from '@/components/logging/RecoveredMealHost';
import { useSessionState } from '@/contexts/SessionContext';
import { BabiesProvider } from '@/providers/BabiesProvider';
import { OverlayProvider } from '@/providers/OverlayProvider';
import { SessionProvider } from '@/providers/SessionProvider';

export { ErrorScreen as ErrorBoundary } from '@/components/navigation/ErrorScreen';

export const unstable_settings = { anchor: '(baby)' };

export default function SignedInLayout(): ReactNode {
  const sessionState = useSessionState();

  if (sessionState.status !== 'signedIn') return null;
  return (
    <SessionProvider session={sessionState.session}>
      <BabiesProvider>
        <OverlayProvider>
          <Stack screenOptions={{ headerShown: false }}>
            <Stack.Screen name="(baby)" />
          </Stack>
          <RecoveredMealHost />
          <SevereAlertHost />
        </OverlayProvider>
      </BabiesProvider>
    </SessionProvider>
  );
}

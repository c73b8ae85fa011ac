import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmergencyHelpLink } from '@/components/emergency/EmergencyHelpLink';
import { ValuePager } from '@/components/auth/ValuePager';
import { Button } from '@/components/ui/buttons/Button';
import { Notice } from '@/components/ui/feedback/Notice';
import { Screen } from '@/components/ui/layout/Screen';
import { useSessionState } from '@/contexts/SessionContext';

export default function WelcomeScreen(): ReactElement {
  const insets = useSafeAreaInsets();
  const sessionState = useSessionState();
  const hasExpired = sessionState.status === 'signedOut' && sessionState.hasExpired;

  return (
    <Screen>
      <ValuePager />
      <View className="gap-2 px-4 py-2" style={{ marginBottom: insets.bottom }}>
        {hasExpired && (
          <Notice
            tone="blue"
            icon="information-circle"
            message="You were signed out. Sign in with the same email to find everything you saved."
          />
        )}
        <Button
          label="Continue with email"
          icon="mail-outline"
          onPress={() => router.navigate('/sign-in/email')}
        />
        <EmergencyHelpLink />
      </View>
    </Screen>
  );
}

import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmergencyHelpLink } from '@/components/emergency/EmergencyHelpLink';
import { SignOutNotice } from '@/components/auth/SignOutNotice';
import { ValuePager } from '@/components/auth/ValuePager';
import { Button } from '@/components/ui/buttons/Button';
import { Screen } from '@/components/ui/layout/Screen';

export default function WelcomeScreen(): ReactElement {
  const insets = useSafeAreaInsets();

  return (
    <Screen>
      <ValuePager />
      <View className="gap-2 px-4 py-2" style={{ marginBottom: insets.bottom }}>
        <SignOutNotice />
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

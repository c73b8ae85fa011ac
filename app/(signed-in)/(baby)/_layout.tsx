import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { BabySetup } from '@/components/babies/BabySetup';
import { BabySetupNotices } from '@/components/caregivers/BabySetupNotices';
import { MembershipGate } from '@/components/caregivers/MembershipGate';
import { ProfileButton } from '@/components/navigation/ProfileButton';
import { useBabies } from '@/contexts/BabiesContext';

/** Puts the tabs under a deep-linked route, so that the system's back action stays in the app. */
export const unstable_settings = { anchor: '(tabs)' };

/** The routes of this group are about the active baby. Without one, Baby Setup replaces them. */
export default function BabyLayout(): ReactElement {
  const { activeBaby } = useBabies();

  if (!activeBaby) {
    return (
      <MembershipGate>
        <BabySetup headerAction={<ProfileButton />} notices={<BabySetupNotices />} />
      </MembershipGate>
    );
  }
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="(tabs)" />
    </Stack>
  );
}

import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ShortcutButton } from '@/components/ui/ShortcutButton';

interface DashboardShortcutsProps {
  isEmergencyOnly: boolean;
}

export function DashboardShortcuts({ isEmergencyOnly }: DashboardShortcutsProps): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-2">
      {!isEmergencyOnly && (
        <>
          <ShortcutButton
            icon="calendar"
            tone="blue"
            label="Diary"
            onPress={() => router.navigate('/diary')}
          />
          <ShortcutButton
            icon="pulse"
            tone="purple"
            label="Reactions"
            onPress={() => router.navigate('/reactions')}
          />
        </>
      )}
      <ShortcutButton
        icon="medkit"
        tone="red"
        label="Emergency"
        onPress={() => router.navigate('/urgent-notice')}
      />
    </View>
  );
}

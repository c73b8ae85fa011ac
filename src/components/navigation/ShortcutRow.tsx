import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { IconName } from '@/components/ui/display/Icon';
import { ShortcutButton } from '@/components/ui/buttons/ShortcutButton';
import type { Tone } from '@/lib/theme';

export interface Shortcut {
  label: string;
  icon: IconName;
  tone: Tone;
  path: string;
}

const EMERGENCY_SHORTCUT: Shortcut = {
  label: 'Emergency',
  icon: 'medkit',
  tone: 'red',
  path: '/urgent-notice',
};

interface ShortcutRowProps {
  shortcuts?: Shortcut[];
  /** Puts each icon above its label, for a row of longer labels. */
  isStacked?: boolean;
}

/** A wrapping row of `shortcuts`, followed by Emergency. */
export function ShortcutRow({ shortcuts = [], isStacked = false }: ShortcutRowProps): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-2">
      {[...shortcuts, EMERGENCY_SHORTCUT].map(({ path, ...shortcut }) => (
        <ShortcutButton
          key={path}
          {...shortcut}
          isStacked={isStacked}
          onPress={() => router.navigate(path)}
        />
      ))}
    </View>
  );
}

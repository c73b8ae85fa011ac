import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { ShortcutButton } from '@/components/ui/buttons/ShortcutButton';
import { useActiveBaby } from '@/contexts/BabiesContext';
import { getBabyAge } from '@/domain/babies/age';
import { useToday } from '@/hooks/ui/useToday';
import { openAlreadyTried } from '@/lib/navigation';

interface AlreadyTriedButtonProps {
  label: string;
}

/** Renders nothing under 4 months. */
export const AlreadyTriedButton = memo(function AlreadyTriedButton({
  label,
}: AlreadyTriedButtonProps): ReactNode {
  const { phase } = getBabyAge(useActiveBaby(), useToday());

  if (phase === 'not_ready') return null;
  return (
    <View>
      <ShortcutButton icon="checkmark-done" tone="green" label={label} onPress={openAlreadyTried} />
    </View>
  );
});

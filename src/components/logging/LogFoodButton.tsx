import { memo, type ReactNode } from 'react';
import { FloatingButton } from '@/components/ui/buttons/FloatingButton';
import { useActiveBaby } from '@/contexts/BabiesContext';
import { getBabyAge } from '@/domain/babies/age';
import { useToday } from '@/hooks/ui/useToday';
import { useOpenLogSheet } from './useOpenLogSheet';

/** Renders nothing for a baby under 4 months. */
export const LogFoodButton = memo(function LogFoodButton(): ReactNode {
  const baby = useActiveBaby();
  const today = useToday();
  const openLogSheet = useOpenLogSheet();

  if (getBabyAge(baby, today).phase === 'not_ready') return null;
  return (
    <FloatingButton icon="add" label="Log food" onPress={() => openLogSheet({ babyId: baby.id })} />
  );
});

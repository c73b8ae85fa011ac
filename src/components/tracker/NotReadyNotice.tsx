import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/feedback/Notice';
import { useActiveBaby } from '@/contexts/BabiesContext';
import { getBabyAge } from '@/domain/babies/age';
import { useToday } from '@/hooks/ui/useToday';

export function NotReadyNotice(): ReactNode {
  const baby = useActiveBaby();
  const today = useToday();

  if (getBabyAge(baby, today).phase !== 'not_ready') return null;
  return (
    <Notice
      tone="blue"
      icon="information-circle"
      title="Breast milk or formula for now"
      message={`Tap any food to read ahead while ${baby.name} gets ready.`}
    />
  );
}

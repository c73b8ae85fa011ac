import { router } from 'expo-router';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { EmergencyCallButton } from '@/components/emergency/EmergencyCallButton';
import { DoctorDisclaimer } from '@/components/reactions/DoctorDisclaimer';
import { formatMealFoods, formatSymptoms } from '@/components/reactions/reactionText';
import { Button } from '@/components/ui/buttons/Button';
import { AppText } from '@/components/ui/display/AppText';
import { Notice } from '@/components/ui/feedback/Notice';
import { Sheet } from '@/components/ui/overlays/Sheet';
import { useCurrentOverlay } from '@/contexts/OverlayContext';
import { useDismissSevereAlert } from '@/hooks/alerts/useSevereAlert';
import { useAsyncAction } from '@/hooks/ui/useAsyncAction';
import { useDateFormatter } from '@/hooks/ui/useDateFormatter';
import { useIsCompactLayout } from '@/hooks/ui/useIsCompactLayout';
import type { SevereAlert } from '@/services/severeAlertService';

interface SevereAlertSheetProps {
  alert: SevereAlert;
}

export function SevereAlertSheet({ alert }: SevereAlertSheetProps): ReactElement {
  const { baby, meal, symptoms } = alert;
  const { isClosing, close } = useCurrentOverlay();
  const { formatLogTime } = useDateFormatter();
  const isCompact = useIsCompactLayout();
  const dismissAlert = useAsyncAction(useDismissSevereAlert());
  const handleClosing = useEffectEvent(() => dismissAlert.run(alert));

  useEffect(() => {
    if (isClosing) void handleClosing();
  }, [isClosing]);

  function openUrgentNotice(): void {
    close();
    router.push({ pathname: '/urgent-notice', params: { mealId: meal.mealId } });
  }

  const footer = (
    <>
      <EmergencyCallButton />
      <Button variant="outline" label="See what to do" onPress={openUrgentNotice} />
    </>
  );

  // Large text would push a footer that is not pinned, with its call button, off the screen.
  return (
    <Sheet title={`${baby.name}’s reaction is severe`} isFullHeight={isCompact} footer={footer}>
      <Notice
        tone="red"
        icon="warning"
        title={symptoms.length > 0 ? formatSymptoms(symptoms) : 'Marked as severe'}
        message={`After ${formatMealFoods(meal).toLowerCase()} · ${formatLogTime(meal)}`}
      />
      <AppText>
        This includes what was entered on another phone. If {baby.name} hasn’t had medical help yet,
        call now.
      </AppText>
      <DoctorDisclaimer />
    </Sheet>
  );
}

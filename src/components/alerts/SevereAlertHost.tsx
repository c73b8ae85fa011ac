import { useEffect, useEffectEvent } from 'react';
import { useOpenOverlay } from '@/contexts/OverlayContext';
import { useSevereAlert } from '@/hooks/alerts/useSevereAlert';
import { SevereAlertSheet } from './SevereAlertSheet';

/** Opens a sheet over any screen when a sync has made a reaction severe. */
export function SevereAlertHost(): null {
  const alert = useSevereAlert();
  const openOverlay = useOpenOverlay();
  const alertKey = alert && `${alert.baby.id}/${alert.meal.mealId}`;

  const openAlert = useEffectEvent(() => {
    if (alert) openOverlay(<SevereAlertSheet alert={alert} />);
  });
  useEffect(() => openAlert(), [alertKey]);

  return null;
}

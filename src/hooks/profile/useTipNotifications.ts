import { useEffect, useState } from 'react';
import { usePlatformServices } from '@/contexts/PlatformServicesContext';
import { useSessionManager } from '@/contexts/SessionContext';
import { useBabiesQuery } from '@/hooks/babies/useBabiesQuery';
import { useSessionQuery } from '@/hooks/session/useSessionQuery';
import { useTipSettings } from './useTipSettings';
import { useToday } from '@/hooks/ui/useToday';
import { openDashboard } from '@/lib/navigation';
import { showErrorToast } from '@/lib/toast';
import type { LocalNotification } from '@/platform/types';
import { buildTipSchedule, createScheduleWriter } from '@/services/tipNotificationService';

function showScheduleError(): void {
  showErrorToast('We couldn’t update your daily tip notifications.');
}

/** Returns undefined while an input is loading, so that a cold start cancels nothing. */
function useTipSchedule(): LocalNotification[] | undefined {
  const { data: settings } = useTipSettings();
  const { data: babies } = useBabiesQuery();
  const today = useToday();
  const babyId = settings?.isOn ? babies?.activeBaby?.id : undefined;

  const { data: schedule } = useSessionQuery(['tipSchedule', babyId, today], async (session) =>
    babyId ? buildTipSchedule(session, babyId, new Date()) : [],
  );
  return settings && babies ? schedule : undefined;
}

/** Keeps the phone's scheduled tips current, and cancels them when the session ends. */
export function useTipNotifications(): void {
  const { notifications } = usePlatformServices();
  const sessionManager = useSessionManager();
  const [writeSchedule] = useState(() => createScheduleWriter(notifications));
  const schedule = useTipSchedule();

  useEffect(() => notifications.subscribeToTaps(openDashboard), [notifications]);

  useEffect(() => {
    if (schedule) writeSchedule(schedule).catch(showScheduleError);
  }, [schedule, writeSchedule]);

  useEffect(() => {
    return () => {
      // Android also unmounts the app when its activity closes, and then the tips must stay.
      const isSignedOut = sessionManager.getState().status === 'signedOut';
      if (isSignedOut) writeSchedule([]).catch(showScheduleError);
    };
  }, [sessionManager, writeSchedule]);
}

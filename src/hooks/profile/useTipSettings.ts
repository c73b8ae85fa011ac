import { usePlatformServices } from '@/contexts/PlatformServicesContext';
import { useSession } from '@/contexts/SessionContext';
import type { TimeOfDay } from '@/domain/dashboard/tipSchedule';
import { useSessionQuery, type Query } from '@/hooks/session/useSessionQuery';
import { setTipNotifications } from '@/services/accountService';
import { getPreference, setPreference } from '@/services/preferenceService';

interface TipSettings {
  /** The account's setting is shared between phones, so it counts only with this one's permission. */
  isOn: boolean;
  hasPermission: boolean;
  time: TimeOfDay;
}

interface TipSettingActions {
  /** Asks for the permission. Resolves to false, and changes nothing, if it is denied. */
  enableTips: () => Promise<boolean>;
  disableTips: () => Promise<void>;
  setTipTime: (time: TimeOfDay) => Promise<void>;
}

export function useTipSettings(): Query<TipSettings> {
  const { notifications } = usePlatformServices();

  return useSessionQuery(['tipSettings'], async (session) => {
    const hasPermission = await notifications.hasPermission();
    const time = await getPreference(session, 'tipTime');
    return { isOn: hasPermission && session.user.tipNotifications, hasPermission, time };
  });
}

export function useTipSettingActions(): TipSettingActions {
  const session = useSession();
  const { notifications } = usePlatformServices();

  return {
    async enableTips() {
      const isGranted = await notifications.requestPermission();
      if (isGranted) await setTipNotifications(session, true);
      return isGranted;
    },
    disableTips: () => setTipNotifications(session, false),
    setTipTime: (time) => setPreference(session, 'tipTime', time),
  };
}

import { useLocales } from 'expo-localization';
import { useSession } from '@/contexts/SessionContext';
import { getLocaleSystem, type MeasurementSystem } from '@/domain/measures/amounts';
import { useSessionQuery } from '@/hooks/session/useSessionQuery';
import { useAsyncAction } from '@/hooks/ui/useAsyncAction';
import { getPreference, setPreference } from '@/services/preferenceService';

/** Follows the locale until the parent chooses. */
export function useMeasurementSystem(): [
  system: MeasurementSystem,
  setSystem: (system: MeasurementSystem) => void,
] {
  const session = useSession();
  const [locale] = useLocales();
  const { data: chosenSystem } = useSessionQuery(['measurementSystem'], () =>
    getPreference(session, 'measurementSystem'),
  );
  const saveSystem = useAsyncAction((system: MeasurementSystem) =>
    setPreference(session, 'measurementSystem', system),
  );
  return [chosenSystem ?? getLocaleSystem(locale), saveSystem.run];
}

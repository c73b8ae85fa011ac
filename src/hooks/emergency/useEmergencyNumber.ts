import { useCalendars, useLocales } from 'expo-localization';
import { getEmergencyNumber } from '@/domain/emergency/emergencyNumber';

export function useEmergencyNumber(): string | null {
  const [{ regionCode }] = useLocales();
  const [{ timeZone }] = useCalendars();
  return getEmergencyNumber(regionCode, timeZone);
}

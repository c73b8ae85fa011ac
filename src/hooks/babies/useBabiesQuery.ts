import type { Babies } from '@/contexts/BabiesContext';
import { findActiveBaby } from '@/domain/babies/activeBaby';
import { listBabies, listBabyTombstones } from '@/services/babyService';
import { getPreference } from '@/services/preferenceService';
import type { Session } from '@/services/session';
import { useSessionQuery, type Query } from '@/hooks/session/useSessionQuery';

export async function getBabies(session: Session): Promise<Babies> {
  const babies = await listBabies(session);
  const tombstones = await listBabyTombstones(session);
  const activeBabyId = await getPreference(session, 'activeBabyId');
  return { babies, tombstones, activeBaby: findActiveBaby(babies, activeBabyId) };
}

export function useBabiesQuery(): Query<Babies> {
  return useSessionQuery(['babies'], getBabies);
}

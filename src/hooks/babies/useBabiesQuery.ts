import type { Babies } from '@/contexts/BabiesContext';
import { listBabies } from '@/services/babyService';
import { getPreference } from '@/services/preferenceService';
import { useSessionQuery, type Query } from '@/hooks/session/useSessionQuery';

export function useBabiesQuery(): Query<Babies> {
  return useSessionQuery(['babies'], async (session) => {
    const babies = await listBabies(session);
    const activeBabyId = await getPreference(session, 'activeBabyId');
    const activeBaby = babies.find((baby) => baby.id === activeBabyId) ?? babies[0] ?? null;
    return { babies, activeBaby };
  });
}

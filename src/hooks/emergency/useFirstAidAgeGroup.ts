import { useEffect, useState } from 'react';
import { useSessionState } from '@/contexts/SessionContext';
import { getFirstAidAgeGroup, type FirstAidAgeGroup } from '@/domain/emergency/firstAidSteps';
import { getBabies } from '@/hooks/babies/useBabiesQuery';
import { toIsoDate } from '@/utils/dates';

/** Starts at the active baby's age group, if any. Only the parent changes it after that. */
export function useFirstAidAgeGroup(): [FirstAidAgeGroup, (ageGroup: FirstAidAgeGroup) => void] {
  const sessionState = useSessionState();
  const [ageGroup, setAgeGroup] = useState<FirstAidAgeGroup | null>(null);

  useEffect(() => {
    if (sessionState.status !== 'signedIn') return;
    const preselection = getBabies(sessionState.session).then(({ activeBaby }) => {
      if (!activeBaby) return;
      setAgeGroup((current) => current ?? getFirstAidAgeGroup(activeBaby, toIsoDate(new Date())));
    });
    // A database failure must not interrupt first aid: the age control still works.
    void Promise.allSettled([preselection]);
  }, [sessionState]);

  return [ageGroup ?? 'infant', setAgeGroup];
}

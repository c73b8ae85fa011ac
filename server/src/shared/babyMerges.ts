/** Ordered from the mildest to the worst. */
export const ECZEMA_SEVERITIES = ['none', 'mild', 'severe'] as const;

interface BabyReference {
  id: string;
  mergedIntoBabyId?: string;
}

interface RiskFactors<AllergenId> {
  knownAllergenIds: AllergenId[];
  eczemaSeverity: (typeof ECZEMA_SEVERITIES)[number];
}

/** Follows `mergedIntoBabyId` to the baby that holds the records of `babyId`, who may be deleted. */
export function getSurvivorId(babies: BabyReference[], babyId: string): string {
  const nextId = babies.find(({ id }) => id === babyId)?.mergedIntoBabyId;
  if (!nextId) return babyId;
  const unvisitedBabies = babies.filter(({ id }) => id !== babyId);
  return getSurvivorId(unvisitedBabies, nextId);
}

export function combineRiskFactors<AllergenId>(
  first: RiskFactors<AllergenId>,
  second: RiskFactors<AllergenId>,
): RiskFactors<AllergenId> {
  const isSecondWorse =
    ECZEMA_SEVERITIES.indexOf(second.eczemaSeverity) >
    ECZEMA_SEVERITIES.indexOf(first.eczemaSeverity);
  return {
    knownAllergenIds: [...new Set([...first.knownAllergenIds, ...second.knownAllergenIds])],
    eczemaSeverity: (isSecondWorse ? second : first).eczemaSeverity,
  };
}

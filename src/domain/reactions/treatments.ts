import type { TreatmentId } from '@/lib/types';

/** In the past tense, because the list records what happened and suggests nothing. */
export const TREATMENT_LABELS: Record<TreatmentId, string> = {
  observation: 'Watched closely',
  skin_cleaning: 'Washed the skin',
  antihistamine: 'Gave an antihistamine',
  epinephrine: 'Gave epinephrine',
  other_medicine: 'Gave another medicine',
  doctor_call: 'Called the doctor',
  emergency_call: 'Called emergency services',
  emergency_visit: 'Went to emergency care',
};

/** A phone with a later release can send an id that has no label here. */
export function getTreatmentLabel(treatmentId: TreatmentId): string {
  return TREATMENT_LABELS[treatmentId] ?? 'Something else (update Spoonlet to see it)';
}

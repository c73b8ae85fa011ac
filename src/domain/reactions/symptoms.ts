import type { SymptomId } from '@/lib/types';

export const SYMPTOM_LABELS: Record<SymptomId, string> = {
  dyspnea: 'Trouble breathing',
  wheeze: 'Wheezing or noisy breathing',
  persistent_cough: 'Coughing that won’t stop',
  hoarseness: 'Hoarse cry or voice',
  dysphagia: 'Trouble swallowing or sudden heavy drooling',
  tongue_swelling: 'Swollen tongue',
  pallor_or_cyanosis: 'Pale, gray or blue skin or lips',
  lethargy: 'Floppy, fainted or hard to wake',
  facial_swelling: 'Swollen lips or face',
  generalized_urticaria: 'Hives or redness all over',
  repeated_vomiting: 'Vomiting again and again',
  severe_diarrhea: 'Sudden, severe diarrhea',
  eyelid_swelling: 'Puffy eyes',
  single_vomiting: 'Vomited once (not spit-up or gagging)',
  inconsolable_crying: 'Sudden crying, can’t be soothed',
  localized_urticaria: 'A few hives (raised bumps)',
  pruritic_rash: 'New or itchy rash',
  rhinoconjunctivitis: 'Sudden sneezing, runny nose or itchy eyes',
  mild_diarrhea: 'Loose poop or upset tummy',
  eczema_flare: 'Eczema got worse',
  bloody_stool: 'Blood in poop',
  contact_erythema: 'Flat redness only where food touched',
};

/** A phone with a later release can send an id that has no label here. */
export function getSymptomLabel(symptomId: SymptomId): string {
  return SYMPTOM_LABELS[symptomId] ?? 'Another symptom (update Spoonlet to see it)';
}

/** The chips in display order. A body area can span several body systems. */
export const BODY_AREAS: { label: string; symptomIds: SymptomId[] }[] = [
  {
    label: 'Skin and face',
    symptomIds: [
      'contact_erythema',
      'pruritic_rash',
      'localized_urticaria',
      'generalized_urticaria',
      'eyelid_swelling',
      'facial_swelling',
      'eczema_flare',
    ],
  },
  {
    label: 'Breathing, mouth and nose',
    symptomIds: [
      'dyspnea',
      'wheeze',
      'persistent_cough',
      'hoarseness',
      'dysphagia',
      'tongue_swelling',
      'rhinoconjunctivitis',
    ],
  },
  {
    label: 'Tummy',
    symptomIds: [
      'single_vomiting',
      'repeated_vomiting',
      'mild_diarrhea',
      'severe_diarrhea',
      'bloody_stool',
    ],
  },
  {
    label: 'Color and behavior',
    symptomIds: ['pallor_or_cyanosis', 'lethargy', 'inconsolable_crying'],
  },
];

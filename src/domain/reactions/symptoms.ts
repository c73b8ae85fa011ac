import type { Reaction, SymptomId } from '@/lib/types';

type BodySystem =
  'respiratory' | 'cardiovascular' | 'skin' | 'gastrointestinal' | 'neurologic' | 'nasal';

type Symptom = {
  label: string;
  /** Null for a delayed symptom, which the two-system rule does not count. */
  system: BodySystem | null;
  /** The minimum severity. `severe` marks an emergency sign. */
  floor: Reaction;
};

export const SYMPTOMS: Record<SymptomId, Symptom> = {
  dyspnea: { label: 'Trouble breathing', system: 'respiratory', floor: 'severe' },
  wheeze: { label: 'Wheezing or noisy breathing', system: 'respiratory', floor: 'severe' },
  persistent_cough: { label: 'Coughing that won’t stop', system: 'respiratory', floor: 'severe' },
  hoarseness: { label: 'Hoarse cry or voice', system: 'respiratory', floor: 'severe' },
  dysphagia: {
    label: 'Trouble swallowing or sudden heavy drooling',
    system: 'respiratory',
    floor: 'severe',
  },
  tongue_swelling: { label: 'Swollen tongue', system: 'respiratory', floor: 'severe' },
  pallor_or_cyanosis: {
    label: 'Pale, gray or blue skin or lips',
    system: 'cardiovascular',
    floor: 'severe',
  },
  lethargy: { label: 'Floppy, fainted or hard to wake', system: 'cardiovascular', floor: 'severe' },
  facial_swelling: { label: 'Swollen lips or face', system: 'skin', floor: 'severe' },
  generalized_urticaria: { label: 'Hives or redness all over', system: 'skin', floor: 'severe' },
  repeated_vomiting: {
    label: 'Vomiting again and again',
    system: 'gastrointestinal',
    floor: 'severe',
  },
  severe_diarrhea: {
    label: 'Sudden, severe diarrhea',
    system: 'gastrointestinal',
    floor: 'severe',
  },
  eyelid_swelling: { label: 'Puffy eyes', system: 'skin', floor: 'moderate' },
  single_vomiting: {
    label: 'Vomited once (not spit-up or gagging)',
    system: 'gastrointestinal',
    floor: 'moderate',
  },
  inconsolable_crying: {
    label: 'Sudden crying, can’t be soothed',
    system: 'neurologic',
    floor: 'moderate',
  },
  localized_urticaria: { label: 'A few hives (raised bumps)', system: 'skin', floor: 'moderate' },
  pruritic_rash: { label: 'New or itchy rash', system: 'skin', floor: 'mild' },
  rhinoconjunctivitis: {
    label: 'Sudden sneezing, runny nose or itchy eyes',
    system: 'nasal',
    floor: 'mild',
  },
  mild_diarrhea: { label: 'Loose poop or upset tummy', system: 'gastrointestinal', floor: 'mild' },
  eczema_flare: { label: 'Eczema got worse', system: null, floor: 'mild' },
  bloody_stool: { label: 'Blood in poop', system: null, floor: 'moderate' },
  contact_erythema: {
    label: 'Flat redness only where food touched',
    system: 'skin',
    floor: 'none',
  },
};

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

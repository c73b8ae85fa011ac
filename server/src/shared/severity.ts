/** Ordered from the mildest to the worst. */
export const REACTIONS = ['none', 'mild', 'moderate', 'severe'] as const;

type Reaction = (typeof REACTIONS)[number];

export const MAX_REACTION_DURATION_MINUTES = 30 * 24 * 60;

type BodySystem =
  'respiratory' | 'cardiovascular' | 'skin' | 'gastrointestinal' | 'neurologic' | 'nasal';

interface SymptomRule {
  /** Null for a delayed symptom, which the two-system rule does not count. */
  system: BodySystem | null;
  /** The minimum severity. `severe` marks an emergency sign. */
  floor: Reaction;
}

export const SYMPTOM_RULES = {
  dyspnea: { system: 'respiratory', floor: 'severe' },
  wheeze: { system: 'respiratory', floor: 'severe' },
  persistent_cough: { system: 'respiratory', floor: 'severe' },
  hoarseness: { system: 'respiratory', floor: 'severe' },
  dysphagia: { system: 'respiratory', floor: 'severe' },
  tongue_swelling: { system: 'respiratory', floor: 'severe' },
  pallor_or_cyanosis: { system: 'cardiovascular', floor: 'severe' },
  lethargy: { system: 'cardiovascular', floor: 'severe' },
  facial_swelling: { system: 'skin', floor: 'severe' },
  generalized_urticaria: { system: 'skin', floor: 'severe' },
  repeated_vomiting: { system: 'gastrointestinal', floor: 'severe' },
  severe_diarrhea: { system: 'gastrointestinal', floor: 'severe' },
  eyelid_swelling: { system: 'skin', floor: 'moderate' },
  single_vomiting: { system: 'gastrointestinal', floor: 'moderate' },
  inconsolable_crying: { system: 'neurologic', floor: 'moderate' },
  localized_urticaria: { system: 'skin', floor: 'moderate' },
  pruritic_rash: { system: 'skin', floor: 'mild' },
  rhinoconjunctivitis: { system: 'nasal', floor: 'mild' },
  mild_diarrhea: { system: 'gastrointestinal', floor: 'mild' },
  eczema_flare: { system: null, floor: 'mild' },
  bloody_stool: { system: null, floor: 'moderate' },
  contact_erythema: { system: 'skin', floor: 'none' },
} satisfies Record<string, SymptomRule>;

export type SymptomId = keyof typeof SYMPTOM_RULES;

export interface ReactionValues {
  reaction: Reaction;
  symptoms: SymptomId[];
}

/** Contact redness alone has no severity, but is still part of the reaction history. */
export function hasReaction({ reaction, symptoms }: ReactionValues): boolean {
  return reaction !== 'none' || symptoms.length > 0;
}

export function isReactionAtLeast(reaction: Reaction, minimum: Reaction): boolean {
  return REACTIONS.indexOf(reaction) >= REACTIONS.indexOf(minimum);
}

export function getWorstReaction(reactions: Reaction[]): Reaction {
  return reactions.reduce(
    (worst, reaction) => (isReactionAtLeast(worst, reaction) ? worst : reaction),
    'none',
  );
}

/**
 * Returns the lowest severity that the symptoms allow. Two body systems always mean severe. An id
 * from a later release has no rule here, and is ignored.
 */
export function getSeverityFloor(symptomIds: SymptomId[]): Reaction {
  const rules = symptomIds.flatMap((id) => SYMPTOM_RULES[id] ?? []);
  const systems = new Set(rules.flatMap((rule) => rule.system ?? []));
  if (systems.size >= 2) return 'severe';
  return getWorstReaction(rules.map((rule) => rule.floor));
}

/** Raises `reaction` to the floor of `symptoms`. */
export function applySeverityFloor<Values extends ReactionValues>(values: Values): Values {
  const reaction = getWorstReaction([values.reaction, getSeverityFloor(values.symptoms)]);
  return { ...values, reaction };
}

/** Returns the worse severity with the symptoms of both. */
export function combineReactions(first: ReactionValues, second: ReactionValues): ReactionValues {
  return applySeverityFloor({
    reaction: getWorstReaction([first.reaction, second.reaction]),
    symptoms: [...new Set([...first.symptoms, ...second.symptoms])],
  });
}

/** Reports whether `first` has a higher severity than `second`, or a symptom that it lacks. */
export function exceedsReaction(first: ReactionValues, second: ReactionValues): boolean {
  const hasOtherSymptom = first.symptoms.some((id) => !second.symptoms.includes(id));
  return hasOtherSymptom || !isReactionAtLeast(second.reaction, first.reaction);
}

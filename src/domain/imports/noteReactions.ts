import { createUnratedReaction, type FileFood } from './layouts/layout';

const SYMPTOM = `(?:${String.raw`
  hives, welts, rash(?:es|y)?, blotch\w+, redness, itch\w*, swell\w+, swollen, puffy (?:eyes?|face|lips?),
  red (?:around|bumps|cheeks?|chin|face|marks?|patch\w*|skin|spots?), eczema (?:flare\w*|(?:got )?worse),
  vomit\w*, (?:threw|throw\w*) up, puk(?:ed?|ing), (?:was|been) sick, diarr?h?o?ea, blood in, bloody,
  wheez\w+, trouble breathing, floppy, anaphyla\w+, allergic, react(?:ed|ions?), fpies,
  antihistamines?, benadryl, epi ?pen, epinephrine`
  .trim()
  .split(/,\s+/)
  .join('|')})`;
const SYMPTOM_PATTERN = new RegExp(String.raw`\b${SYMPTOM}\b`, 'i');

const NEGATION = String.raw`(?:\b(?:no|not|never|without|(?:watch|look|check)\w*(?: out)? for|good|great|funny)|n['’]t)`;
const FILLER =
  '(?: (?:an?|any|allergic|bad|signs? of|visible|obvious|skin|have|had|get|cause|see))*';

/** A comma continues a negation only in a list that ends with "or": "no rash, vomited" reports one. */
const NEGATED_SYMPTOMS = new RegExp(
  String.raw`${NEGATION}${FILLER} ${SYMPTOM}(?:(?:, ${SYMPTOM})*(?:,? n?or |/)${SYMPTOM})*\b|\b${SYMPTOM}(?:[- ]free\b|[:?] *(?:no|none)(?! ?\w))`,
  'gi',
);

/** Gives a row without a marked reaction the one that its notes name, so that the preview asks about it. */
export function addNoteReactions(foods: FileFood[]): FileFood[] {
  if (foods.some(({ reaction, exported }) => reaction ?? exported)) return foods;
  return foods.map((food) =>
    food.note && namesSymptom(food.note)
      ? { ...food, reaction: createUnratedReaction(null) }
      : food,
  );
}

function namesSymptom(note: string): boolean {
  return SYMPTOM_PATTERN.test(note) && SYMPTOM_PATTERN.test(note.replace(NEGATED_SYMPTOMS, ''));
}

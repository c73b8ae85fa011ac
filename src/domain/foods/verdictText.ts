import { CORRECTION_END_MONTHS } from '@/domain/babies/age';
import { formatMinimumAge } from '@/domain/babies/formatAgeSpan';
import type { AvoidReason } from '@/lib/types';
import { removeDuplicates } from '@/utils/collections';
import { formatAllergenList, formatCount, formatList } from '@/utils/formatText';
import { DIET_LABELS, getLabel } from '@/utils/labels';
import { isKnownAvoidReason } from './avoidance';
import { getPlainFoodName, type FoodSummary } from './catalog';
import { isCustomDuplicate } from './customDuplicates';
import { isEquivalentFood } from './foodSources';
import { isCaution, listFirstTastes, type Verdict } from './verdict';
import {
  getReasonLevel,
  type AgeReason,
  type AllergenReason,
  type FoodReason,
  type VerdictLevel,
  type VerdictReason,
} from './verdictReasons';

const VERDICT_LABELS: Record<VerdictLevel, string> = {
  dont_give: 'Don’t give',
  ask_doctor: 'Ask the doctor first',
  too_early: 'Too early',
  not_in_diet: 'Not in the diet',
  first_allergen: 'First taste of an allergen',
  new: 'New',
  eats_already: 'Eats already',
};

const AVOID_VERBS: Record<AvoidReason, string> = {
  allergy: 'is allergic to',
  fpies: 'has FPIES to',
  intolerance: 'doesn’t tolerate',
  family_choice: 'avoids',
};

export type VerdictText = { title: string; message: string };

export function formatVerdictLabel(verdict: Verdict): string {
  if (verdict.reasons[0]?.type === 'staple_drink') return 'Ask the doctor today';
  const isTasted = verdict.level === 'first_allergen' && listFirstTastes(verdict).length === 0;
  return isTasted ? 'Still introducing' : VERDICT_LABELS[verdict.level];
}

/** Returns a label that names the responsible ingredients, for a subject that has several. */
export function formatVerdictSummary(verdict: Verdict): string {
  const label = formatVerdictLabel(verdict);
  if (verdict.level === 'dont_give') return `${label}: ${formatSubjects(listMainReasons(verdict))}`;
  if (verdict.level !== 'first_allergen') return label;
  const firstTastes = listFirstTastes(verdict);
  if (firstTastes.length === 0) return `${label} ${formatSubjects(listMainReasons(verdict))}`;
  return `First taste of ${formatSubjects(firstTastes)}`;
}

/** Returns null for the levels `new` and `eats_already`, which need no explanation. */
export function explainVerdict(verdict: Verdict, babyName: string): VerdictText | null {
  if (verdict.level === 'first_allergen') {
    return {
      title: formatVerdictSummary(verdict),
      message: formatFirstAllergenAdvice(verdict, babyName),
    };
  }
  if (!isCaution(verdict.level)) return null;
  const sentences = listCautions(verdict, babyName);
  return { title: formatCautionTitle(verdict, babyName), message: sentences.join(' ') };
}

/** Leaves out lesser reasons, so that an allergy is not followed by "Wait until 12 months". */
export function explainLevel(verdict: Verdict, babyName: string): string | undefined {
  return explainVerdict({ ...verdict, reasons: listMainReasons(verdict) }, babyName)?.message;
}

export function explainUnknownIngredients({ reasons }: Verdict): VerdictText | null {
  const names = reasons.flatMap((reason) =>
    reason.type === 'unknown_ingredient' ? `“${reason.name}”` : [],
  );
  if (names.length === 0) return null;
  return {
    title: `We don’t know ${formatList(names)}`,
    message: 'Check the package’s allergen statement.',
  };
}

export function formatAgeLimit({
  minAgeMonths,
  correctedMonths,
}: Pick<AgeReason, 'minAgeMonths' | 'correctedMonths'>): string {
  const age = formatMinimumAge(minAgeMonths);
  if (correctedMonths === null || minAgeMonths >= CORRECTION_END_MONTHS) return age;
  return `${age} of corrected age (now ${formatCount(correctedMonths, 'month')})`;
}

function formatAgeReason(reason: AgeReason): string {
  const advice = `Wait until ${formatAgeLimit(reason)}.`;
  return reason.minAgeReason ? `${advice} ${reason.minAgeReason}` : advice;
}

/** Returns the name for use inside a sentence. */
export function formatFoodName(food: FoodSummary): string {
  return getPlainFoodName(food).toLowerCase();
}

function formatCautionTitle(verdict: Verdict, babyName: string): string {
  if (verdict.level === 'dont_give')
    return `Not for ${babyName}: ${formatSubjects(listMainReasons(verdict))}`;
  if (verdict.level === 'too_early') return `Too early for ${babyName}`;
  return formatVerdictLabel(verdict);
}

function listMainReasons({ level, reasons }: Verdict): VerdictReason[] {
  return reasons.filter((reason) => getReasonLevel(reason) === level);
}

function formatSubjects(reasons: VerdictReason[]): string {
  const names = reasons.flatMap((reason) => {
    if (reason.type === 'food') return formatFoodName(reason.source);
    if (reason.type === 'first_allergen' && reason.species) return formatFoodName(reason.species);
    return 'allergenId' in reason ? formatAllergenList([reason.allergenId]) : [];
  });
  return formatList(removeDuplicates(names));
}

function formatFirstAllergenAdvice(verdict: Verdict, babyName: string): string {
  const firstTasteCount = listFirstTastes(verdict).length;
  if (firstTasteCount === 0) {
    return `${babyName} has had some. Keep it to meals at home until you mark it introduced.`;
  }
  return firstTasteCount === 1
    ? `Give ${babyName} a small amount at home, early in the day, and watch for 2 hours.`
    : `Give ${babyName} one new allergen at a meal, so that you can tell which one caused a reaction.`;
}

/** Ingredients with the same restriction share one sentence. */
function listCautions({ reasons }: Verdict, babyName: string): string[] {
  const ingredientReasons = reasons.filter(isRestrictedIngredient);
  const sentences = reasons.flatMap((reason) => {
    if (!isRestrictedIngredient(reason)) return formatCaution(reason, babyName) ?? [];
    const names = ingredientReasons
      .filter(({ restriction }) => restriction === reason.restriction)
      .filter(({ avoidReason }) => avoidReason === reason.avoidReason)
      .map(({ food }) => formatFoodName(food));
    return formatFoodRestriction(reason, formatList(names), babyName);
  });
  return removeDuplicates(sentences);
}

function isRestrictedIngredient(reason: VerdictReason): reason is FoodReason {
  return reason.type === 'food' && reason.ingredient?.id === reason.food.id;
}

function formatCaution(reason: VerdictReason, babyName: string): string | null {
  switch (reason.type) {
    case 'allergen':
      return formatAllergenReason(reason, babyName);
    case 'food':
      return formatFoodReason(reason, babyName);
    case 'staple_drink':
      return `${reason.food.name} has ${formatAllergenList([reason.allergenId])}, which is paused. Ask ${babyName}’s doctor today, and don’t stop or change it on your own.`;
    case 'related_allergy':
      return `${babyName} is allergic to a related food, ${formatFoodName(reason.food)}.`;
    case 'peanut_risk':
      return 'Babies with severe eczema, an egg allergy or a reaction to egg should see the doctor before any peanut.';
    case 'age':
      return formatAgeReason(reason);
    case 'diet':
      return `${babyName}’s diet is ${getLabel(DIET_LABELS, reason.diet).toLowerCase()}.`;
    case 'first_allergen':
    case 'unknown_ingredient':
    case 'new_food':
      return null;
  }
}

function getAvoidVerb(avoidReason: AvoidReason | null): string {
  return isKnownAvoidReason(avoidReason) ? AVOID_VERBS[avoidReason] : 'avoids';
}

function formatAllergenReason(reason: AllergenReason, babyName: string): string {
  const name = formatAllergenList([reason.allergenId]);
  const { avoidReason } = reason;
  const avoidVerb =
    avoidReason === 'allergy' ? 'has a known allergy to' : getAvoidVerb(avoidReason);
  const sentence = {
    avoided: `${babyName} ${avoidVerb} ${name}.`,
    paused: `The allergen timeline has ${name} on pause.`,
    doctor_check: `${babyName} had a mild reaction after a food with ${name}.`,
  }[reason.restriction];
  return reason.isPrecautionary ? `This may contain ${name}. ${sentence}` : sentence;
}

function formatFoodReason(reason: FoodReason, babyName: string): string {
  const { food, source, ingredient } = reason;
  const isSameFood = food.id === source.id || isCustomDuplicate(food, source);
  const origin = isSameFood ? '' : `, ${formatOrigin(food, source)}`;
  const sentence = formatFoodRestriction(reason, formatFoodName(food) + origin, babyName);
  if (!ingredient) return `This may contain ${formatFoodName(source)}. ${sentence}`;
  return ingredient.id === source.id ? sentence : `${formatSource(ingredient, source)} ${sentence}`;
}

function formatFoodRestriction(
  { restriction, avoidReason }: FoodReason,
  name: string,
  babyName: string,
): string {
  return {
    avoided: `${babyName} ${getAvoidVerb(avoidReason)} ${name}.`,
    paused: `${babyName} had a reaction after ${name}. Talk to your doctor first.`,
    doctor_check: `${babyName} had a mild reaction after ${name}.`,
  }[restriction];
}

function formatSource(food: FoodSummary, source: FoodSummary): string {
  const name = getPlainFoodName(food);
  // "Raisins" is a plural, and "Hummus" is not.
  const verb = /[^su]s$/.test(name) ? 'are' : 'is';
  return `${name} ${verb} ${formatOrigin(food, source)}.`;
}

function formatOrigin(food: FoodSummary, source: FoodSummary): string {
  const relation = isEquivalentFood(food, source) ? 'closely related to' : 'made from';
  return `${relation} ${formatFoodName(source)}`;
}

import { getPhraseKey } from '../../shared/phraseIndex.js';
import { getWordStem, normalizeText } from '../../shared/words.js';
import type { FoodInput } from '../schemas.js';
import { isStageBeforeAge } from '../stages.js';
import { isDietWithin, type AllergenId, type Stage } from '../vocabulary.js';
import { listMentions, type Mention } from './mentions.js';
import { SENTENCE_PATTERN } from './proseTokens.js';
import { listWithSources, type RuleContext } from './ruleContext.js';

/** The foods that a text is linked to, and so may name. */
export interface LinkScope {
  context: RuleContext;
  /** Includes what they are made from. */
  foods: FoodInput[];
  /** The word stems of the names of the directly linked foods. */
  nameStems: Set<string>;
}

function createKeySet(phrases: string): Set<string> {
  return new Set(phrases.split(',').map(getPhraseKey));
}

/** What other foods become on the way to a dish. */
const MIXTURE_KEYS = createKeySet('batter, broth, porridge, cereal, curds');

/** Dishes that can be made from many foods, so that their name alone implies no ingredient. */
const DISH_KEYS = createKeySet(`pancake, pikelet, crêpe, waffle, muffin, cake, gâteau, cookie,
  biscuit, scone, cracker, flatbread, dumpling, gnocchi, meatball, nugget, fries, custard,
  ice cream, jam, pesto, hummus, salsa, pizza, falafel, quesadilla, chili, korma, lassi, guacamole,
  baba ganoush, baked beans, refried beans, albóndigas, kuku`);

/** In a sentence, these seldom mean the food that they mean on a label. */
const AMBIGUOUS_KEYS = createKeySet('squash, speck, grit, gummy, stout, pap, curry, masala, dal');

const DETERMINERS = ['the', 'this', 'its', 'their', 'these'];
const SEASONING_PATTERN = /\b(salt|sugar|chili)\b/gi;
/** Matches a sentence that seasons the family's food once the baby's share is out. */
const FAMILY_SEASONING_PATTERN =
  /\b(adults?|grown-ups|remainder|the others|the rest(?! of the)|baby.* then|(after|until) .*baby|before( \w+){0,2} (salt|sugar))\b/i;

export function isMixture({ text }: Mention): boolean {
  return MIXTURE_KEYS.has(getPhraseKey(text));
}

export function isGeneralDish({ text }: Mention): boolean {
  return DISH_KEYS.has(getPhraseKey(text));
}

/** Returns whether the linked foods could make a version of `mention`, as rice does of khichdi. */
export function isDish({ context, foods }: LinkScope, mention: Mention): boolean {
  const dish = context.foods.get(mention.foodId ?? '');
  if (!dish || dish.isPackaged || dish.sourceFoodIds.length < 2) return isGeneralDish(mention);
  return isGeneralDish(mention) || foods.some(({ id }) => dish.sourceFoodIds.includes(id));
}

/** "A soft potato cake" is a shape, unlike the cake of "serve with cake". */
function isAmbiguous({ text, previousTexts }: Mention): boolean {
  const key = getPhraseKey(text);
  if (key !== 'cake') return AMBIGUOUS_KEYS.has(key);
  return !/^(with|of|on|in|into|some|birthday)$/.test(previousTexts.at(-1) ?? '');
}

function removeFamilySeasonings(text: string): string {
  return text.replace(SENTENCE_PATTERN, (sentence) =>
    FAMILY_SEASONING_PATTERN.test(sentence)
      ? sentence.replace(SEASONING_PATTERN, 'item')
      : sentence,
  );
}

export function listStems(text: string): string[] {
  return normalizeText(text).split(' ').map(getWordStem);
}

export function createLinkScope(context: RuleContext, linkedFoods: FoodInput[]): LinkScope {
  const names = linkedFoods.flatMap(({ name, aliases }) => [name, ...aliases]);
  return {
    context,
    foods: listWithSources(context, linkedFoods),
    nameStems: new Set(listStems(names.join(' '))),
  };
}

/** A general word is satisfied by one of its allergens: "nuts" by almonds. */
export function listMissingAllergenIds(mention: Mention, foods: FoodInput[]): AllergenId[] {
  const missingIds = mention.allergenIds.filter(
    (id) => !foods.some((food) => food.allergenIds.includes(id)),
  );
  return mention.foodId === null && missingIds.length < mention.allergenIds.length
    ? []
    : missingIds;
}

/** Returns whether every word of `mention` is in a name of a linked food. */
export function isShortName({ nameStems }: LinkScope, mention: Mention): boolean {
  return listStems(mention.text).every((stem) => nameStems.has(stem));
}

/** Returns whether `mention` is a linked food, or is made from linked foods alone. */
export function isLinked({ context, foods }: LinkScope, mention: Mention): boolean {
  if (listMissingAllergenIds(mention, foods).length > 0) return false;
  if (mention.foodId === null) {
    return mention.diet === 'vegan' || foods.some(({ diet }) => isDietWithin(mention.diet, diet));
  }
  const isLinkedId = (foodId: string): boolean => foods.some(({ id }) => id === foodId);
  const sourceIds = context.foods.get(mention.foodId)?.sourceFoodIds ?? [];
  return isLinkedId(mention.foodId) || (sourceIds.length > 0 && sourceIds.every(isLinkedId));
}

/** "Noodles" can stand for rice noodles, but only "the milk" for coconut milk. */
function isReference(scope: LinkScope, mention: Mention, stage: Stage): boolean {
  const isHarmless =
    listMissingAllergenIds(mention, scope.foods).length === 0 &&
    !isStageBeforeAge(stage, mention.minAgeMonths);
  const isDefinite = mention.previousTexts.some((text) => DETERMINERS.includes(text));
  const canBeShortened =
    isHarmless || mention.group === 'compound' || (isDefinite && mention.allergenIds.length > 0);
  return canBeShortened && isShortName(scope, mention);
}

function checkMentionAge({ text, minAgeMonths }: Mention, stage: Stage): string | null {
  if (!isStageBeforeAge(stage, minAgeMonths)) return null;
  return `“${text}” must wait until ${minAgeMonths} months, which is past stage ${stage}. Take it out. To warn against it, write “no ${text}”.`;
}

interface TextCheck {
  stage: Stage;
  /** Returns whether a mention is the dish that the linked foods make. */
  isOwnDish: (mention: Mention) => boolean;
  /** Tells the editor how to link a food. */
  linkAdvice: string;
}

/** Returns the message for the first food of `text` that is too early or not linked. */
export function checkText(
  scope: LinkScope,
  text: string,
  { stage, isOwnDish, linkAdvice }: TextCheck,
): string | null {
  const messages = listMentions(scope.context, removeFamilySeasonings(text))
    .filter((mention) => !isAmbiguous(mention))
    // A baby has its usual breast milk or formula whatever else it avoids.
    .filter(({ foodId }) => !scope.context.foods.get(foodId ?? '')?.isStapleDrink)
    .filter((mention) => !isOwnDish(mention) && !isReference(scope, mention, stage))
    .map(
      (mention) =>
        checkMentionAge(mention, stage) ??
        (isLinked(scope, mention)
          ? null
          : `This names “${mention.text}”, which isn’t linked, so no parent would be warned of it. ${linkAdvice}`),
    );
  return messages.find((message) => message !== null) ?? null;
}

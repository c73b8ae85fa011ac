import { isDeepStrictEqual } from 'node:util';
import { buildPhraseIndex, type PhraseEntry, type PhraseIndex } from '../../shared/phraseIndex.js';
import type { ContentItem, ContentStatus, ContentType } from '../contentTypes.js';
import type { AllergenInput, FoodInput } from '../schemas.js';
import type { TermInput } from '../termSchema.js';
import type { AllergenId, Diet } from '../vocabulary.js';

export type RuleItem<Type extends ContentType> = Pick<ContentItem<Type>, 'data' | 'status'>;
export type LibraryFood = FoodInput & { status: ContentStatus };
export type TermEntry = PhraseEntry<AllergenId, Diet>;
export type TermIndex = PhraseIndex<TermEntry>;

export interface RuleSources {
  /** Every complete food, by id. */
  foods: ReadonlyMap<string, LibraryFood>;
  /** The published terms. */
  terms: TermInput[];
  allergens: AllergenInput[];
  publishedConditionCodes: string[];
}

/** The rest of the library, as the publishing rules read it. */
export interface RuleContext extends RuleSources {
  /** The terms and foods, as phones index them for the label check. */
  index: TermIndex;
  /** The terms alone. A food's name is read with these too, since in `index` it means the food. */
  termIndex: TermIndex;
}

type IndexedFood = Pick<
  FoodInput,
  'id' | 'name' | 'aliases' | 'allergenIds' | 'isSpecies' | 'isLowInAllergenProtein' | 'diet'
>;
type IndexInputs = [terms: TermInput[], foods: IndexedFood[]];

/** Returns a buildPhraseIndex that reuses its last index, since few edits change an indexed field. */
function createIndexCache(): (...inputs: IndexInputs) => TermIndex {
  let cached: { inputs: IndexInputs; index: TermIndex } | undefined;
  return (...inputs) => {
    if (!cached || !isDeepStrictEqual(inputs, cached.inputs)) {
      cached = { inputs, index: buildPhraseIndex(...inputs) };
    }
    return cached.index;
  };
}

const getTermIndex = createIndexCache();
const getLibraryIndex = createIndexCache();

function pickIndexedFields(food: FoodInput): IndexedFood {
  const { id, name, aliases, allergenIds, isSpecies, isLowInAllergenProtein, diet } = food;
  return { id, name, aliases, allergenIds, isSpecies, isLowInAllergenProtein, diet };
}

function buildLibraryIndex({ terms, foods }: RuleSources): TermIndex {
  const sentFoods = [...foods.values()].filter(({ status }) => status !== 'draft');
  return getLibraryIndex(terms, sentFoods.map(pickIndexedFields));
}

export function buildRuleContext(sources: RuleSources): RuleContext {
  const termIndex = getTermIndex(sources.terms, []);
  return { ...sources, index: buildLibraryIndex(sources), termIndex };
}

/** Returns the context as it will be once `foods` are stored. */
export function replaceFoods(context: RuleContext, foods: LibraryFood[]): RuleContext {
  const entries = foods.map((food) => [food.id, food] as const);
  const sources = { ...context, foods: new Map([...context.foods, ...entries]) };
  return { ...sources, index: buildLibraryIndex(sources) };
}

/** Omits an id that no complete food has. */
export function listFoods(context: RuleContext, foodIds: (string | null)[]): LibraryFood[] {
  return foodIds.flatMap((foodId) => context.foods.get(foodId ?? '') ?? []);
}

/** Returns `foods` and all that they are made from, at any depth. */
export function listWithSources(context: RuleContext, foods: FoodInput[]): FoodInput[] {
  const foodsById = new Map(foods.map((food) => [food.id, food]));
  // The iterator also visits the entries that the loop adds.
  for (const { sourceFoodIds } of foodsById.values()) {
    for (const source of listFoods(context, sourceFoodIds)) {
      if (!foodsById.has(source.id)) foodsById.set(source.id, source);
    }
  }
  return [...foodsById.values()];
}

/** Returns the foods that are made from the food `foodId`, at any depth. */
export function listDerivedFoods(context: RuleContext, foodId: string): LibraryFood[] {
  return [...context.foods.values()].filter(
    (food) =>
      food.id !== foodId && listWithSources(context, [food]).some(({ id }) => id === foodId),
  );
}

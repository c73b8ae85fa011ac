import { FOOD_RECORD_PREFIX } from '@shared/shoppingRecords';
import { getFoodSearchTerms, type FoodSummary } from '@/domain/foods/catalog';
import type { Aisle } from '@/lib/types';
import { removeDuplicates } from '@/utils/collections';
import { getWordStem, normalizeText } from '@shared/words';
import { capitalizeText } from '@/utils/text';

/** One thing to buy. A food is several products if shops sell it in several forms. */
export type Product = {
  /** The id of the record that holds its ticks. */
  id: string;
  name: string;
  /** Null for an ingredient outside the library. */
  food: FoodSummary | null;
  aisle: Aisle;
  isPackaged: boolean;
};

/** Words that make another product of a food: canned lentils do not add up with dry ones. */
const FORM_WORDS = new RegExp(
  `\\b(${`
    canned cooked dried frozen ground smoked butter flour cornmeal flakes silken breast drumstick
    tenderloin thigh ditalini fusilli lasagna macaroni orzo pastina spaghetti stars napa`
    .trim()
    .split(/\s+/)
    .join('|')})(?=s?\\b)`,
  'g',
);
/** A recipe can omit these where they are usual, as in "Light tuna in water". */
const IMPLIED_FORMS = ['canned', 'dried', 'frozen'];
const PACKAGED_FORMS = ['canned', 'butter', 'flakes'];
const PANTRY_FORMS = ['canned', 'dried', 'flour'];

export function getFoodProduct(food: FoodSummary): Product {
  const { id, name, shoppingName, aisle, isPackaged, custom } = food;
  return {
    id: FOOD_RECORD_PREFIX + id,
    name: shoppingName ?? name,
    food,
    aisle,
    isPackaged: isPackaged || custom !== undefined,
  };
}

export function getUnlinkedProduct(name: string): Product {
  const id = `name:${normalizeText(name)}`;
  return { id, name: capitalizeText(name), food: null, aisle: 'other', isPackaged: true };
}

export function getIngredientProduct(food: FoodSummary, ingredientName: string): Product {
  const product = getFoodProduct(food);
  const name = removePreparationClauses(food, ingredientName);
  const usualForms = listUsualForms(product);
  const impliedForms = usualForms.filter((form) => IMPLIED_FORMS.includes(form));
  const forms = listForms([name, ...impliedForms].join(' '));
  if (forms.join() === usualForms.join() || isCookedFromDry(food, ingredientName)) return product;
  return {
    id: `${product.id}/${forms.join()}`,
    name,
    food,
    aisle: getFormAisle(food, forms),
    isPackaged: product.isPackaged || forms.some((form) => PACKAGED_FORMS.includes(form)),
  };
}

/** True for "Cooked rice", which is bought dry, and false for cooked beets. */
export function isCookedFromDry(food: FoodSummary, ingredientName: string): boolean {
  const forms = listForms(
    `${removePreparationClauses(food, ingredientName)} ${getFoodProduct(food).name}`,
  );
  return food.aisle === 'pantry' && forms.includes('cooked') && !forms.includes('canned');
}

function listUsualForms({ name, aisle }: Product): string[] {
  const isDried = aisle === 'pantry' && !listForms(name).includes('canned');
  return listForms(`${name} ${isDried ? 'dried' : aisle}`);
}

function listForms(text: string): string[] {
  return removeDuplicates(text.toLowerCase().match(FORM_WORDS) ?? []).sort();
}

function getFormAisle(food: FoodSummary, forms: string[]): Aisle {
  if (forms.includes('frozen')) return 'frozen';
  const isSpice = food.isSeasoning && forms.includes('ground');
  return isSpice || forms.some((form) => PANTRY_FORMS.includes(form)) ? 'pantry' : food.aisle;
}

/** Returns "Boneless, skinless chicken thighs" for "Boneless, skinless chicken thighs, diced". */
function removePreparationClauses(food: FoodSummary, ingredientName: string): string {
  const clauses = ingredientName.replace(/ \(.*?\)/g, '').split(', ');
  const nouns = getFoodSearchTerms(food).map((term) =>
    getWordStem(term.toLowerCase().replace(/^.* /, '')),
  );
  const lastIndex = clauses.findIndex((clause) =>
    nouns.some((noun) => clause.toLowerCase().includes(noun)),
  );
  return clauses.slice(0, Math.max(0, lastIndex) + 1).join(', ');
}

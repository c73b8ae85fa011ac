import { getColorDistance, getLuma, mixColors } from '../drawing/colors.ts';
import type { DishShape } from './dishShapes.ts';
import { FOOD_LOOKS, type FoodForm, type FoodLook } from './foodLooks.ts';
import { isPieceForm, type PieceForm } from './pieceShapes.ts';

export interface PicturedRecipe {
  /** Selects the vessel and the arrangement. */
  id: string;
  dishShape: DishShape;
  /** Replaces `dishShape`, unless it is newer than this code. */
  specificDishShape?: string;
  color: string;
  stage: number;
  textures: readonly string[];
  featuredFoodIds: readonly string[];
}

export interface PicturedFood {
  id: string;
  group: string;
  servingColor: string;
  isSeasoning: boolean;
  isTopping: boolean;
}

export interface Piece {
  form: PieceForm;
  color: string;
  accent: string;
  scale: number;
}

interface Ingredient extends Required<FoodLook> {
  group: string;
  isFeatured: boolean;
}

export interface Composition {
  seed: number;
  color: string;
  isSmooth: boolean;
  /** Its pieces are small and crushed. */
  isMashed: boolean;
  /** The featured foods come first. Empty for a smooth dish. */
  ingredients: Ingredient[];
}

const SOLID_FOOD_GROUPS = ['fruit', 'vegetable', 'protein'];
const FIRST_PIECES_STAGE = 3;
/** The forms that a fork turns into pulp. */
const FIRM_FORMS: FoodForm[] = [
  'dice',
  'quarter',
  'slice',
  'strawberrySlice',
  'strip',
  'grated',
  'crushedBean',
  'crushedPea',
];
const MAX_PIECE_FOOD_COUNT = 5;
/** A food within this color distance of the base is taken to be what colors the base. */
const BLENDED_COLOR_DISTANCE = 34;
const PALE_LUMA = 0.78;

/** FNV-1a. */
function hashText(text: string): number {
  return [...text].reduce(
    (hash, character) => Math.imul(hash ^ character.charCodeAt(0), 0x01000193),
    0x811c9dc5,
  );
}

export function lightenColor(color: string, ratio: number): string {
  return mixColors(color, '#FFFBEA', ratio);
}

export function brownColor(color: string, ratio: number): string {
  return mixColors(color, '#8A4210', ratio);
}

export function createPiece(form: PieceForm, color: string): Piece {
  return { form, color, accent: lightenColor(color, 0.4), scale: 1 };
}

function getLook({ id, group, isSeasoning, isTopping }: PicturedFood): FoodLook {
  const look = FOOD_LOOKS.get(id);
  if (look) return look;
  const isSolid = SOLID_FOOD_GROUPS.includes(group) && !isSeasoning && !isTopping;
  return { form: isSolid ? 'dice' : 'dissolved' };
}

export function composeDish(recipe: PicturedRecipe, foods: readonly PicturedFood[]): Composition {
  const featuredFoods = recipe.featuredFoodIds.flatMap((foodId) =>
    foods.filter(({ id }) => id === foodId),
  );
  const isSmooth = recipe.textures.includes('puree');
  const isMashed =
    recipe.textures.includes('mashed') &&
    (recipe.stage < FIRST_PIECES_STAGE || recipe.textures.length === 1);
  const shownFoods = isSmooth ? [] : [...new Set([...featuredFoods, ...foods])];
  const ingredients = shownFoods.map((food) => {
    const { form, color = food.servingColor, accent = lightenColor(color, 0.4) } = getLook(food);
    return { form, color, accent, group: food.group, isFeatured: featuredFoods.includes(food) };
  });
  return { seed: hashText(recipe.id), color: recipe.color, isSmooth, isMashed, ingredients };
}

export function findIngredient(
  { ingredients }: Composition,
  ...forms: FoodForm[]
): Ingredient | undefined {
  return ingredients.find(({ form }) => forms.includes(form));
}

/** An egg shows only where it is featured, since it is otherwise a binder. */
export function listPieces({ ingredients, isMashed }: Composition): Piece[] {
  const pieces = ingredients.flatMap(({ form, color, accent, isFeatured }): Piece[] => {
    const scale = (isFeatured ? 1 : 0.82) * (isMashed ? 0.8 : 1);
    if (form === 'egg' && isFeatured) return [{ form: 'curd', color, accent, scale }];
    if (isMashed && FIRM_FORMS.includes(form)) return [{ form: 'pulp', color, accent, scale }];
    return isPieceForm(form) ? [{ form, color, accent, scale }] : [];
  });
  return pieces.slice(0, MAX_PIECE_FOOD_COUNT);
}

export function filterIngredients(
  dish: Composition,
  predicate: (ingredient: Ingredient) => boolean,
): Composition {
  return { ...dish, ingredients: dish.ingredients.filter(predicate) };
}

/** The pieces that remain visible in a dough or batter: fruit, vegetables and pulses. */
export function listPlantPieces(dish: Composition): Piece[] {
  return listPieces(
    filterIngredients(
      dish,
      ({ group, form }) =>
        ['fruit', 'vegetable'].includes(group) || ['crushedBean', 'crushedPea'].includes(form),
    ),
  );
}

export function isPaleColor(color: string): boolean {
  return getLuma(color) > PALE_LUMA;
}

export function isDistinctColor(color: string, baseColor: string): boolean {
  return getColorDistance(color, baseColor) > BLENDED_COLOR_DISTANCE;
}

export function omitBlendedPieces(pieces: Piece[], baseColor: string): Piece[] {
  return pieces.filter(({ color }) => isDistinctColor(color, baseColor));
}

import type { Exclusion } from '@/domain/feedingSummary/exclusions';
import type { FoodSummary } from '@/domain/foods/catalog';
import type { FeedingProfile } from '@/domain/foods/feedingProfile';
import { matchFoodName } from '@/domain/foods/foodNameMatch';
import { getFoodVerdict } from '@/domain/foods/verdict';
import { checkLabel } from '@/domain/labels/labelCheck';
import type { LabelIndex } from '@/domain/labels/labelIndex';
import { getLabelVerdict } from '@/domain/labels/labelVerdict';
import type { Aisle, ShoppingRecord, Stock } from '@/lib/types';
import type { NonEmptyArray } from '@/utils/collections';
import type { SearchIndex } from '@/utils/search';
import { capitalizeText } from '@/utils/text';
import { formatLabelHint, listCautions, type Caution } from './cautions';
import type { Demand } from './demands';
import { getIngredientProduct } from './products';
import { getCoverage, type Coverage, type TickPeriod } from './stock';

/** `staples` are the oils and spices that a kitchen may have already. */
export type SectionId = Aisle | 'staples';

type LineFields = {
  id: string;
  name: string;
  food: FoodSummary | null;
  sectionId: SectionId;
  isChecked: boolean;
  cautions: Caution[];
  labelHint: string | null;
};

export type PlannedLine = LineFields & {
  type: 'planned';
  /** Those of the coming meals, in date order. */
  demands: NonEmptyArray<Demand>;
  coverage: Coverage;
  /** Every meal that needs it should be replaced. */
  isAffected: boolean;
};

export type TypedLine = LineFields & { type: 'typed' };

export type ShoppingLine = PlannedLine | TypedLine;

/** What every line is checked against. */
export type Household = { profiles: FeedingProfile[]; exclusions: Exclusion[] };

/** What identifies a typed text. Of `foodIndexes`, the first with a match applies. */
export type TextMatchers = {
  foodIndexes: SearchIndex<FoodSummary>[];
  labelIndex: LabelIndex | null;
};

/** `allDemands` are one product's, in date order. Returns null if all are used. */
export function buildPlannedLine(
  { profiles, exclusions }: Household,
  allDemands: Demand[],
  stock: Stock | null,
  period: TickPeriod,
): PlannedLine | null {
  const [firstDemand, ...laterDemands] = allDemands.filter(({ isUsed }) => !isUsed);
  if (!firstDemand) return null;
  const demands: NonEmptyArray<Demand> = [firstDemand, ...laterDemands];
  const { id, name, food, aisle, isPackaged } = firstDemand.product;
  const coverage = getCoverage(stock, allDemands, period);
  return {
    type: 'planned',
    id,
    name,
    food,
    sectionId: food?.isSeasoning && aisle === 'pantry' ? 'staples' : aisle,
    isChecked: coverage.missingAmounts.length === 0,
    cautions: food ? listCautions(profiles, (profile) => getFoodVerdict(profile, food)) : [],
    labelHint: isPackaged ? formatLabelHint(exclusions, food) : null,
    demands,
    coverage,
    isAffected: demands.every(({ isAffected }) => isAffected),
  };
}

export function buildTypedLine(
  { profiles, exclusions }: Household,
  { foodIndexes, labelIndex }: TextMatchers,
  { id, status }: ShoppingRecord,
  text: string,
): TypedLine {
  const [food = null] = foodIndexes.flatMap((index) => matchFoodName(index, text) ?? []);
  const product = food && getIngredientProduct(food, text);
  return {
    type: 'typed',
    id,
    name: capitalizeText(text),
    food,
    sectionId: product?.aisle ?? 'other',
    isChecked: status === 'checked',
    cautions: food
      ? listCautions(profiles, (profile) => getFoodVerdict(profile, food))
      : listTextCautions(profiles, labelIndex, text),
    labelHint: product?.isPackaged ? formatLabelHint(exclusions, food) : null,
  };
}

function listTextCautions(
  profiles: FeedingProfile[],
  labelIndex: LabelIndex | null,
  text: string,
): Caution[] {
  const labelCheck = checkLabel(labelIndex, text);
  if (labelCheck.status !== 'checked') return [];
  return listCautions(profiles, (profile) => getLabelVerdict(profile, labelCheck));
}

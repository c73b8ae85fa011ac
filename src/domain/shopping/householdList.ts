import { checkPlan } from '@/domain/planning/mealProblems';
import type { PlanContext } from '@/domain/planning/planContext';
import type { ShoppingRecord } from '@/lib/types';
import { groupBy, indexBy, sortByKeys } from '@/utils/collections';
import { addCalendarDays, getEpochDay } from '@/utils/dates';
import { listLabelExclusions } from './cautions';
import { listDemands } from './demands';
import {
  buildPlannedLine,
  buildTypedLine,
  type Household,
  type SectionId,
  type ShoppingLine,
  type TextMatchers,
} from './lines';
import { getTickPeriod, MAX_STOCK_AGE_DAYS } from './stock';

export type HouseholdList = {
  /** By name, so that a tick moves no line. */
  lines: ShoppingLine[];
  /** The coming meals that should be replaced. */
  affectedMealCount: number;
};

export type ListSection = { id: SectionId; title: string; lines: ShoppingLine[] };

/** In the order of the list. */
const SECTION_TITLES: Record<SectionId, string> = {
  produce: 'Fruit and vegetables',
  meat_fish: 'Meat and fish',
  dairy_eggs: 'Dairy and eggs',
  bakery: 'Bakery',
  pantry: 'Pantry',
  frozen: 'Frozen',
  baby: 'Baby aisle',
  other: 'Everything else',
  staples: 'You may have these',
};

const EMPTY_LIST: HouseholdList = { lines: [], affectedMealCount: 0 };

const nameCollator = new Intl.Collator();

/** A null `context`, before the content is downloaded, gives only the typed items. */
export function buildHouseholdList(
  context: PlanContext | null,
  records: ShoppingRecord[],
  matchers: TextMatchers,
): HouseholdList {
  const profiles = context?.babies.map(({ profile }) => profile) ?? [];
  const household = { profiles, exclusions: listLabelExclusions(profiles) };
  const { lines, affectedMealCount } = context
    ? buildPlannedList(context, household, records)
    : EMPTY_LIST;
  const typedLines = records.flatMap((record) =>
    record.text === null ? [] : buildTypedLine(household, matchers, record, record.text),
  );
  return {
    lines: [...lines, ...typedLines].sort((first, second) =>
      nameCollator.compare(first.name, second.name),
    ),
    affectedMealCount,
  };
}

/** Leaves out empty sections. An aisle that a later release added counts as `other`. */
export function groupIntoSections(lines: ShoppingLine[]): ListSection[] {
  const groups = groupBy(lines, ({ sectionId }) =>
    sectionId in SECTION_TITLES ? sectionId : 'other',
  );
  return (Object.keys(SECTION_TITLES) as SectionId[])
    .map((id) => ({ id, title: SECTION_TITLES[id], lines: groups.get(id) ?? [] }))
    .filter((section) => section.lines.length > 0);
}

export function countOpenLines(lines: ShoppingLine[]): number {
  return lines.filter(({ isChecked, sectionId }) => !isChecked && sectionId !== 'staples').length;
}

function buildPlannedList(
  context: PlanContext,
  household: Household,
  records: ShoppingRecord[],
): HouseholdList {
  const { today } = context;
  const recordsById = indexBy(records, ({ id }) => id);
  const stockDates = records.flatMap(({ stock }) =>
    stock?.lots.some(({ endDate }) => endDate >= today) ? stock.startDate : [],
  );
  const [startDate] = [today, ...stockDates].sort();
  const lastDate = addCalendarDays(today, MAX_STOCK_AGE_DAYS);
  const meals = checkPlan(context, startDate).filter(({ meal }) => meal.date <= lastDate);
  const period = getTickPeriod(today, meals.at(-1)?.meal.date ?? today);
  const demands = sortByKeys(listDemands(context, meals), ({ date }) => [getEpochDay(date)]);
  return {
    lines: [...groupBy(demands, ({ product }) => product.id)].flatMap(
      ([id, productDemands]) =>
        buildPlannedLine(household, productDemands, recordsById.get(id)?.stock ?? null, period) ??
        [],
    ),
    affectedMealCount: meals.filter(({ problem }) => problem !== null).length,
  };
}

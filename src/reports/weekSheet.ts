import { listNamesToLeaveOut } from '@/domain/feedingSummary/feedingSummary';
import type { FeedingProfile } from '@/domain/foods/feedingProfile';
import { MEAL_SLOTS } from '@/domain/planning/plannedMeals';
import {
  formatStorageNote,
  MEAL_SLOT_NAMES,
  NEW_FOOD_LIMIT_NOTE,
} from '@/domain/planning/planText';
import {
  findServableStep,
  isMealServable,
  type MenuMeal,
  type PlanDay,
} from '@/domain/planning/weekView';
import type { PlanSlot } from '@/lib/types';
import type { DateFormatter } from '@/utils/formatDate';
import { formatList } from '@/utils/formatText';
import { html, type Html } from './html';
import { renderDocument } from './reportLayout';

/** With more columns, smaller type keeps the week on one page. */
const MAX_FULL_SIZE_SLOT_COUNT = 3;

const STYLES = `
  .week { font-size: 9.5pt; line-height: 1.25; }
  .week.dense { font-size: 8.25pt; line-height: 1.15; }
  .week th, .week td { padding: 3pt; border-bottom: 0; font-size: inherit; }
  .week small { font-size: 0.9em; }
  .week tbody { border-bottom: 0.5pt solid; break-inside: avoid; }
  .week .notes { padding-top: 0; font-style: italic; }
`;

function renderMeal(menuMeal: MenuMeal): Html {
  const { summary, recipe } = menuMeal;
  if (!isMealServable(menuMeal)) {
    return html`<s>${summary.title}</s><br /><span class="avoid">Don’t serve</span>`;
  }
  const details = [
    summary.preparation,
    ...(recipe?.appliedSubstitutions ?? []).map(
      ({ term, replacedTerm }) => `Use ${term}, not ${replacedTerm}`,
    ),
    ...summary.tags.map(({ label }) => label),
  ];
  return html`${summary.title}<br /><small>${details.filter(Boolean).join(' · ')}</small>`;
}

function renderSlot({ meals, isDaycareDay }: PlanDay, slot: PlanSlot): Html {
  const menuMeal = meals.find(({ meal }) => meal.slot === slot);
  const placeholder = isDaycareDay && slot === 'lunch' && html`<small>At daycare</small>`;
  return html`<td>${menuMeal ? renderMeal(menuMeal) : placeholder}</td>`;
}

function renderDay(day: PlanDay, slots: PlanSlot[], { formatDate }: DateFormatter): Html {
  const stepAdvice = day.meals
    .flatMap((menuMeal) => findServableStep(menuMeal) ?? [])
    .map(({ advice }) => html`<b>${advice}</b> `);
  const newFoodCaution =
    day.meals.some(({ isOverNewFoodLimit }) => isOverNewFoodLimit) &&
    html`<b>${NEW_FOOD_LIMIT_NOTE}</b> `;
  const storageTexts = day.notes.map((note) =>
    formatStorageNote(note, (date) => formatDate(date, 'weekday')),
  );
  return html`<tbody>
    <tr>
      <th rowspan="2">
        ${formatDate(day.date, 'shortWeekday')}<br />
        <small>${formatDate(day.date, 'monthDay')}</small>
      </th>
      ${slots.map((slot) => renderSlot(day, slot))}
    </tr>
    <tr>
      <td class="notes" colspan="${slots.length}">
        ${stepAdvice}${newFoodCaution}${storageTexts.join(' ')}
      </td>
    </tr>
  </tbody>`;
}

/** Leaves out the past days, whose meals are not checked against today's restrictions. */
export function renderWeekSheet(
  profile: FeedingProfile,
  weekDays: PlanDay[],
  formatter: DateFormatter,
): string {
  const { baby, age, today } = profile;
  const days = weekDays.filter(({ date }) => date >= today);
  const slots = MEAL_SLOTS.filter((slot) =>
    days.some(({ meals }) => meals.some(({ meal }) => meal.slot === slot)),
  );
  const content = html`<style>
      ${{ markup: STYLES }}
    </style>
    <main class="week ${slots.length > MAX_FULL_SIZE_SLOT_COUNT && 'dense'}">
      <p>
        <b>Leave out ${formatList(listNamesToLeaveOut(profile))}.</b> Serve everything soft and cut
        for this age, seated upright, with an adult watching.
      </p>
      <table>
        <thead>
          <tr>
            <th style="width: 7%">Day</th>
            ${slots.map((slot) => html`<th>${MEAL_SLOT_NAMES[slot]}</th>`)}
          </tr>
        </thead>
        ${days.map((day) => renderDay(day, slots, formatter))}
      </table>
    </main>`;
  return renderDocument('The week’s meals', { baby, age, date: today }, formatter, content);
}

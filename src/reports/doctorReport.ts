import { ALLERGEN_AVOID_REASON_LABELS } from '@/domain/allergens/allergenAvoidance';
import { toIsoDate, type IsoDate } from '@/utils/dates';
import type { FoodStatus } from '@/domain/foods/foodStatus';
import type { AllergenRecord, DoctorReport } from '@/domain/reports/reports';
import type { DateFormatter } from '@/utils/formatDate';
import {
  ALLERGEN_STATE_LABELS,
  DIET_LABELS,
  ECZEMA_LABELS,
  FEEDING_STYLE_LABELS,
  FOOD_GROUP_LABELS,
  getAllergenLabel,
  getLabel,
} from '@/utils/labels';
import { renderDoctorVisits } from './doctorVisits';
import { html, type Html } from './html';
import { renderReactionRecords, renderSeverity } from './reactionRecords';
import { renderDocument, renderFoodNames, renderTable } from './reportLayout';
import { formatKnownAllergies, renderRestrictions } from './restrictions';

function renderBabyDetails(
  { baby, allergens, foodExclusions }: DoctorReport,
  { formatDate }: DateFormatter,
): Html {
  return html`<ul>
    <li><b>Known allergies:</b> ${formatKnownAllergies(allergens, foodExclusions)}</li>
    <li><b>Eczema:</b> ${getLabel(ECZEMA_LABELS, baby.eczemaSeverity)}</li>
    <li><b>Feeding style:</b> ${getLabel(FEEDING_STYLE_LABELS, baby.feedingStyle)}</li>
    <li><b>Diet:</b> ${getLabel(DIET_LABELS, baby.diet)}</li>
    ${baby.dueDate && html`<li><b>Due date:</b> ${formatDate(baby.dueDate)}</li>`}
  </ul>`;
}

function renderAllergenState({ state, pauseCause, avoidReason, isReported }: AllergenRecord): Html {
  return html`<span class="${state}">${ALLERGEN_STATE_LABELS[state]}</span>
    ${avoidReason && html`<br /><small>${ALLERGEN_AVOID_REASON_LABELS[avoidReason]}</small>`}
    ${pauseCause === 'reaction' && html`<br /><small>after a reaction</small>`}
    ${isReported && html`<br /><small>reported by the parent</small>`}`;
}

/** A report has no count, and a zero would say that the allergen was never eaten. */
function formatExposureCount({ exposureCount, isReported, eatenFoods }: AllergenRecord): string {
  return exposureCount === 0 && (isReported || eatenFoods.length > 0) ? '–' : String(exposureCount);
}

function renderAllergens(
  allergens: AllergenRecord[],
  reportedFoodIds: string[],
  formatOptionalDate: (date: IsoDate | null) => string,
): Html {
  function formatDay(instant: string | null): string {
    return formatOptionalDate(instant && toIsoDate(new Date(instant)));
  }

  function renderAllergen({ allergenId, eatenFoods }: AllergenRecord): Html {
    return html`<b>${getAllergenLabel(allergenId)}</b><br /><small
        >${renderFoodNames(eatenFoods, reportedFoodIds)}</small
      >`;
  }

  return renderTable(
    [
      { title: 'Allergen', widthPercent: 29, renderCell: renderAllergen },
      { title: 'State', widthPercent: 15, renderCell: renderAllergenState },
      { title: 'Started', widthPercent: 15, renderCell: (row) => formatDay(row.startedAt) },
      { title: 'Introduced', widthPercent: 15, renderCell: (row) => formatDay(row.introducedAt) },
      {
        title: 'Last offered',
        widthPercent: 15,
        renderCell: (row) => formatOptionalDate(row.lastOfferedDate),
      },
      { title: 'Times eaten', widthPercent: 11, renderCell: formatExposureCount },
    ],
    allergens,
  );
}

function renderTriedFoods(
  foods: FoodStatus[],
  reportedFoodIds: string[],
  formatOptionalDate: (date: IsoDate | null) => string,
): Html {
  return renderTable(
    [
      {
        title: 'Food',
        widthPercent: 36,
        renderCell: (row) => renderFoodNames([row.food], reportedFoodIds),
      },
      { title: 'Group', widthPercent: 16, renderCell: (row) => FOOD_GROUP_LABELS[row.food.group] },
      { title: 'Times offered', widthPercent: 16, renderCell: (row) => row.offerCount || '–' },
      {
        title: 'Last offered',
        widthPercent: 16,
        renderCell: (row) => formatOptionalDate(row.lastOfferedDate),
      },
      {
        title: 'Worst reaction',
        widthPercent: 16,
        renderCell: (row) => renderSeverity(row.worstReaction),
      },
    ],
    foods,
  );
}

export function renderDoctorReport(report: DoctorReport, formatter: DateFormatter): string {
  function formatOptionalDate(date: IsoDate | null): string {
    return date ? formatter.formatDate(date) : '–';
  }

  const reportedFoodIds = report.triedFoods
    .filter(({ isReported }) => isReported)
    .map(({ food }) => food.id);
  const reportNote =
    reportedFoodIds.length > 0 &&
    html`<p><small>* Reported by the parent. Dates and counts cover logged meals only.</small></p>`;
  const content = html`${renderBabyDetails(report, formatter)}
    <h2>Reactions (${report.reactions.length})</h2>
    ${renderReactionRecords(report.reactions, formatter)}
    ${renderDoctorVisits(report.visits, formatter)}
    <h2>Allergens</h2>
    ${renderAllergens(report.allergens, reportedFoodIds, formatOptionalDate)} ${reportNote}
    <h2>Foods on hold</h2>
    ${renderRestrictions(report.foodExclusions)}
    <h2>Foods tried (${report.triedFoods.length})</h2>
    ${renderTriedFoods(report.triedFoods, reportedFoodIds, formatOptionalDate)} ${reportNote}`;
  return renderDocument('Feeding and allergy report', report, formatter, content);
}

import { ALLERGEN_AVOID_REASON_LABELS } from '@/domain/allergens/allergenAvoidance';
import { toIsoDate, type IsoDate } from '@/utils/dates';
import type { FoodStatus } from '@/domain/foods/foodStatus';
import type { AllergenRecord, DoctorReport } from '@/domain/reports/reports';
import type { DateFormatter } from '@/utils/formatDate';
import {
  getAllergenLabel,
  ALLERGEN_STATE_LABELS,
  DIET_LABELS,
  ECZEMA_LABELS,
  FEEDING_STYLE_LABELS,
  FOOD_GROUP_LABELS,
} from '@/utils/labels';
import { renderDoctorVisits } from './doctorVisits';
import { html, type Html } from './html';
import { renderReactionRecords, renderSeverity } from './reactionRecords';
import { renderDocument, renderNames, renderTable } from './reportLayout';
import { formatKnownAllergies, renderRestrictions } from './restrictions';

function renderBabyDetails(
  { baby, allergens, foodExclusions }: DoctorReport,
  { formatDate }: DateFormatter,
): Html {
  return html`<ul>
    <li><b>Known allergies:</b> ${formatKnownAllergies(allergens, foodExclusions)}</li>
    <li><b>Eczema:</b> ${ECZEMA_LABELS[baby.eczemaSeverity]}</li>
    <li><b>Feeding style:</b> ${FEEDING_STYLE_LABELS[baby.feedingStyle]}</li>
    <li><b>Diet:</b> ${DIET_LABELS[baby.diet]}</li>
    ${baby.dueDate && html`<li><b>Due date:</b> ${formatDate(baby.dueDate)}</li>`}
  </ul>`;
}

function renderAllergenState({ state, pauseCause, avoidReason }: AllergenRecord): Html {
  return html`<span class="${state}">${ALLERGEN_STATE_LABELS[state]}</span>
    ${avoidReason && html`<br /><small>${ALLERGEN_AVOID_REASON_LABELS[avoidReason]}</small>`}
    ${pauseCause === 'reaction' && html`<br /><small>after a reaction</small>`}`;
}

function renderAllergens(
  allergens: AllergenRecord[],
  formatOptionalDate: (date: IsoDate | null) => string,
): Html {
  function formatDay(instant: string | null): string {
    return formatOptionalDate(instant && toIsoDate(new Date(instant)));
  }

  function renderAllergen({ allergenId, eatenFoods }: AllergenRecord): Html {
    return html`<b>${getAllergenLabel(allergenId)}</b><br /><small
        >${renderNames(eatenFoods)}</small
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
      { title: 'Times eaten', widthPercent: 11, renderCell: (row) => row.exposureCount },
    ],
    allergens,
  );
}

function renderTriedFoods(
  foods: FoodStatus[],
  formatOptionalDate: (date: IsoDate | null) => string,
): Html {
  return renderTable(
    [
      { title: 'Food', widthPercent: 36, renderCell: (row) => row.food.name },
      { title: 'Group', widthPercent: 16, renderCell: (row) => FOOD_GROUP_LABELS[row.food.group] },
      { title: 'Times offered', widthPercent: 16, renderCell: (row) => row.offerCount },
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

  const content = html`${renderBabyDetails(report, formatter)}
    <h2>Reactions (${report.reactions.length})</h2>
    ${renderReactionRecords(report.reactions, formatter)}
    ${renderDoctorVisits(report.visits, formatter)}
    <h2>Allergens</h2>
    ${renderAllergens(report.allergens, formatOptionalDate)}
    <h2>Foods on hold</h2>
    ${renderRestrictions(report.foodExclusions)}
    <h2>Foods tried (${report.triedFoods.length})</h2>
    ${renderTriedFoods(report.triedFoods, formatOptionalDate)}`;
  return renderDocument('Feeding and allergy report', report, formatter, content);
}

import { ANAPHYLAXIS_STEPS } from '@/domain/emergency/anaphylaxisSteps';
import { EMERGENCY_SIGNS } from '@/domain/emergency/emergencySigns';
import type { FirstAidStep } from '@/domain/emergency/firstAidSteps';
import { sortFoodsByName } from '@/domain/foods/catalog';
import type { DaycareSheet } from '@/domain/reports/reports';
import type { Contact } from '@/lib/types';
import type { DateFormatter } from '@/utils/formatDate';
import { formatAllergenList } from '@/utils/formatText';
import { DIET_LABELS, FOOD_GROUP_LABELS, getLabel, TEXTURE_LABELS } from '@/utils/labels';
import { html, type Html } from './html';
import { NONE_RECORDED, renderDocument, renderFoodNames, renderNames } from './reportLayout';
import { renderRestrictions } from './restrictions';

/** Keeps a usual sheet on one page. The foods to avoid are never shortened. */
const MAX_FOODS_PER_GROUP = 14;
/** With more, smaller type keeps the emergency plan and the textures on the first page. */
const MAX_FULL_SIZE_EXCLUSION_COUNT = 2;
/** The other age hazards go last, so that they never push the emergency plan off the first page. */
const LEADING_HAZARD_COUNT = 16;

function renderFoodsToAvoid(sheet: DaycareSheet): Html {
  const { baby, unintroducedAllergens, ageHazards } = sheet;
  const leadingHazards = ageHazards.slice(0, LEADING_HAZARD_COUNT);
  const hazardReference =
    ageHazards.length > LEADING_HAZARD_COUNT && ' · and those at the end of this sheet';

  return html`<section class="alert">
    <h2>Do not serve</h2>
    ${renderRestrictions(sheet.exclusions)}
    ${sheet.stapleDrinkNotes.map((note) => html`<p>${note}</p>`)}
    ${unintroducedAllergens.length > 0 && html`<p><b>Not introduced at home yet, so please leave out:</b> ${renderNames(unintroducedAllergens)}</p>`}
    ${ageHazards.length > 0 && html`<p><b>Too early at this age:</b> <small>${renderNames(leadingHazards)}${hazardReference}</small></p>`}
    ${baby.diet !== 'omnivore' && html`<p><b>Diet:</b> ${getLabel(DIET_LABELS, baby.diet)}</p>`}
  </section>`;
}

function renderOtherAgeHazards({ ageHazards }: DaycareSheet): Html {
  const otherHazards = sortFoodsByName(ageHazards.slice(LEADING_HAZARD_COUNT));
  if (otherHazards.length === 0) return html``;
  return html`<h2>Also too early at this age</h2>
    <p><small>${renderNames(otherHazards)}</small></p>`;
}

function renderEatenFoods({ eatenFoods: foods, reportedFoodIds }: DaycareSheet): Html {
  if (foods.length === 0) return NONE_RECORDED;

  const paragraphs = Object.entries(FOOD_GROUP_LABELS).map(([group, label]) => {
    const groupFoods = foods.filter((food) => food.group === group);
    const omittedCount = groupFoods.length - MAX_FOODS_PER_GROUP;
    const names = renderFoodNames(groupFoods.slice(0, MAX_FOODS_PER_GROUP), reportedFoodIds);
    const omission = omittedCount > 0 && ` and ${omittedCount} more`;
    return groupFoods.length > 0 && html`<p><b>${label}:</b> ${names}${omission}</p>`;
  });
  return html`${paragraphs}`;
}

function renderReportNote({ reportedFoodIds, reportedAllergenIds }: DaycareSheet): Html {
  const sentences = [
    reportedFoodIds.length > 0 && '* Reported by the parent.',
    reportedAllergenIds.length > 0 &&
      `The parent reports no reaction to ${formatAllergenList(reportedAllergenIds)}.`,
  ].filter(Boolean);
  return html`${sentences.length > 0 && html`<p><small>${sentences.join(' ')}</small></p>`}`;
}

function renderEmergencyStep(
  { title, instruction, exceptions = [] }: FirstAidStep,
  index: number,
): Html {
  const sentences = [instruction, ...exceptions.map((exception) => exception.instruction)];
  return html`<p><b>${index + 1}. ${title}.</b> ${sentences.join(' ')}</p>`;
}

function renderContact({ name, phoneNumber }: Contact, index: number): Html {
  return html`${index > 0 && ' · '}<bdi>${name}</bdi>: <b>${phoneNumber}</b>`;
}

function renderEmergencyPlan(emergencyNumber: string | null, contacts: Contact[]): Html {
  const callTarget = emergencyNumber ? `${emergencyNumber} or your local` : 'your local';

  return html`<section class="alert">
    <h2>Call ${callTarget} emergency number if you see</h2>
    <ul>
      ${EMERGENCY_SIGNS.main.map((sign) => html`<li><b>${sign}</b></li>`)}
    </ul>
    <p>Also call for ${EMERGENCY_SIGNS.other}, or ${EMERGENCY_SIGNS.combination}.</p>
    ${ANAPHYLAXIS_STEPS.map(renderEmergencyStep)}
    <p>Then call the family. ${contacts.map(renderContact)}</p>
  </section>`;
}

export function renderDaycareSheet(
  sheet: DaycareSheet,
  formatter: DateFormatter,
  emergencyNumber: string | null,
): string {
  const textures = sheet.textures.map((texture) => getLabel(TEXTURE_LABELS, texture)).join(', ');
  const isCompact = sheet.exclusions.length > MAX_FULL_SIZE_EXCLUSION_COUNT;
  const content = html`<main class="${isCompact && 'compact'}">
    ${renderFoodsToAvoid(sheet)} ${renderEmergencyPlan(emergencyNumber, sheet.contacts)}
    <h2>Current textures</h2>
    <p><b>${textures || 'Ask the family'}.</b> Always seated upright, with an adult watching.</p>
    <h2>Foods already eaten</h2>
    ${renderEatenFoods(sheet)} ${renderReportNote(sheet)} ${renderOtherAgeHazards(sheet)}
  </main>`;
  return renderDocument('Food sheet for daycare', sheet, formatter, content);
}

import type { LogEntry } from '@/domain/logging/meals';
import { readFoodValues } from '@/domain/logging/recordedValues';
import { getSymptomLabel } from '@/domain/reactions/symptoms';
import { getTreatmentLabel } from '@/domain/reactions/treatments';
import type { ReportedReaction, ReportPhoto } from '@/domain/reports/reportedReactions';
import type { Reaction } from '@/lib/types';
import { getLogDate, hasTimeOfDay } from '@/utils/dates';
import type { DateFormatter } from '@/utils/formatDate';
import { formatMemberName } from '@/utils/formatMember';
import { formatMinutes } from '@/utils/formatMinutes';
import { formatAllergenList, formatCount } from '@/utils/formatText';
import { AMOUNT_LABELS, REACTION_LABELS } from '@/utils/labels';
import { html, type Html } from './html';
import { NONE_RECORDED, renderNames } from './reportLayout';

const NOT_RECORDED = html`<small>Not recorded</small>`;

/** Formats an instant in the time zone of the reaction's meal. */
type FormatInstant = (instant: string) => string;

export function renderSeverity(reaction: Reaction): Html {
  return html`<span class="${reaction}">${REACTION_LABELS[reaction]}</span>`;
}

function renderRow(title: string, value: Html | string | null): Html {
  return html`<tr>
    <th>${title}</th>
    <td>${value || NOT_RECORDED}</td>
  </tr>`;
}

function renderFood({ food, log }: LogEntry): Html {
  const { amount } = readFoodValues(log);
  const amountText = amount ? AMOUNT_LABELS[amount].toLowerCase() : 'not recorded';
  return html`<div>
    <b><bdi>${food.name}</bdi></b> · Amount: ${amountText}
    ${food.allergenIds.length > 0 && `· Contains ${formatAllergenList(food.allergenIds)}`}
    ${food.status === 'unknown' && '· Allergens unknown'}
  </div>`;
}

function renderFoodRow(title: string, entries: LogEntry[]): Html | false {
  return entries.length > 0 && renderRow(title, html`${entries.map(renderFood)}`);
}

function formatOnset(reaction: ReportedReaction, formatInstant: FormatInstant): string | null {
  const { reactionOnsetAt, delayMinutes } = reaction;
  if (reactionOnsetAt === null || reactionOnsetAt < reaction.eatenAt) return null;
  if (delayMinutes === null) return formatInstant(reactionOnsetAt);
  if (delayMinutes === 0) return 'During the meal';
  const delayText = `${formatMinutes(delayMinutes)} after the meal`;
  return hasTimeOfDay(reaction) ? `${delayText} (${formatInstant(reactionOnsetAt)})` : delayText;
}

function formatReporter({ reporter, reportedByUserId }: ReportedReaction): string | null {
  if (reporter) return formatMemberName(reporter);
  return reportedByUserId && 'A former caregiver';
}

function renderNotes(notes: string[]): Html {
  return html`${notes.map((note) => html`<div class="note" dir="auto">${note}</div>`)}`;
}

/** The images are data URIs, because iOS prints no image from a local file. */
function renderPhotos(photos: ReportPhoto[], formatInstant: FormatInstant): Html {
  const omittedCount = photos.filter(({ uri }) => uri === null).length;
  const figures = photos.map(
    ({ uri, createdAt }) =>
      uri &&
      html`<figure>
        <img src="${uri}" alt="Photo of the reaction" />
        <small>Added ${formatInstant(createdAt)}</small>
      </figure>`,
  );
  return html`${figures}
  ${omittedCount > 0 && html`<div>Not included: ${formatCount(omittedCount, 'photo')} that the family has in the app.</div>`}`;
}

function renderRecord(reaction: ReportedReaction, { formatDate, formatTime }: DateFormatter): Html {
  const { entries, otherEntries, reactionDurationMinutes, notes, photos, utcOffsetMinutes } =
    reaction;
  const ruledOutEntries = otherEntries.filter(({ log }) => log.isRuledOut);
  const unmarkedEntries = otherEntries.filter(({ log }) => !log.isRuledOut);
  const laterSymptoms = reaction.laterSymptoms.map(getSymptomLabel).join('; ');
  const duration =
    reactionDurationMinutes === null ? null : `About ${formatMinutes(reactionDurationMinutes)}`;

  function formatInstant(instant: string): string {
    const date = getLogDate({ eatenAt: instant, utcOffsetMinutes });
    return `${formatDate(date)}, ${formatTime(instant, utcOffsetMinutes)}`;
  }

  const mealTime = hasTimeOfDay(reaction)
    ? formatInstant(reaction.eatenAt)
    : `${formatDate(reaction.date)}, time not recorded`;

  return html`<section class="record">
    <h3>
      ${renderSeverity(reaction.worstReaction)} · ${renderNames(entries.map(({ food }) => food))}
    </h3>
    <table>
      ${[
        renderRow('Meal', mealTime),
        renderFoodRow('Suspected', entries),
        renderFoodRow('Ruled out by family', ruledOutEntries),
        renderFoodRow('Also in the meal', unmarkedEntries),
        renderRow('Symptoms', reaction.symptoms.map(getSymptomLabel).join('; ')),
        laterSymptoms !== '' && renderRow('Added after the doctor’s visit', laterSymptoms),
        renderRow('Onset', formatOnset(reaction, formatInstant)),
        renderRow('Duration', duration),
        renderRow('Given or done', reaction.treatments.map(getTreatmentLabel).join('; ')),
        notes.length > 0 && renderRow('Notes', renderNotes(notes)),
        renderRow('Reported by', formatReporter(reaction)),
        photos.length > 0 && renderRow('Photos', renderPhotos(photos, formatInstant)),
      ]}
    </table>
  </section>`;
}

export function renderReactionRecords(
  reactions: ReportedReaction[],
  formatter: DateFormatter,
): Html {
  if (reactions.length === 0) return NONE_RECORDED;
  return html`${reactions.map((reaction) => renderRecord(reaction, formatter))}`;
}

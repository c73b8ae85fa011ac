import { toWallClock } from '@/utils/dates';
import type { LogEntry } from '@/domain/logging/meals';
import { getReactionDelayMinutes } from '@/domain/reactions/onset';
import { getSymptomLabel } from '@/domain/reactions/symptoms';
import { getTreatmentLabel } from '@/domain/reactions/treatments';
import type { Baby, Member } from '@/lib/types';
import { formatMemberName } from '@/utils/formatMember';
import {
  getAllergenLabel,
  AMOUNT_LABELS,
  FOOD_GROUP_LABELS,
  LIKING_LABELS,
  REACTION_LABELS,
  TEXTURE_LABELS,
} from '@/utils/labels';

/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';
const FORMULA_PATTERN = /^\s*[=+\-@＝＋－＠]/;
const NUMBER_OR_DATE_PATTERN = /^[\d\s.,:/%-]+$/;

export type CsvRow = LogEntry & {
  baby: Baby;
  author: Member | undefined;
  reporter: Member | undefined;
};

/** An apostrophe stops a spreadsheet from evaluating or converting what a user typed. */
function escapeFormula(text: string): string {
  return FORMULA_PATTERN.test(text) || NUMBER_OR_DATE_PATTERN.test(text) ? `'${text}` : text;
}

function getLocalTimestamp({ log }: CsvRow): string {
  return toWallClock(log.eatenAt, log.utcOffsetMinutes).toISOString();
}

function formatAllergens({ food }: CsvRow): string {
  if (food.status === 'unknown') return 'Unknown';
  return food.allergenIds.map(getAllergenLabel).join(', ');
}

function formatMember(member: Member | undefined): string {
  return member ? escapeFormula(formatMemberName(member)) : '';
}

/** New columns go last, so that a spreadsheet built on an earlier export keeps working. */
const COLUMNS: Record<string, (row: CsvRow) => string> = {
  Date: (row) => getLocalTimestamp(row).slice(0, 10),
  Time: (row) => getLocalTimestamp(row).slice(11, 16),
  Baby: ({ baby }) => escapeFormula(baby.name),
  Food: ({ food }) => escapeFormula(food.name),
  'Food group': ({ food }) => FOOD_GROUP_LABELS[food.group],
  Allergens: formatAllergens,
  Texture: ({ log }) => TEXTURE_LABELS[log.form],
  Amount: ({ log }) => AMOUNT_LABELS[log.amount],
  Liking: ({ log }) => LIKING_LABELS[log.liking],
  Reaction: ({ log }) => REACTION_LABELS[log.reaction],
  Symptoms: ({ log }) => log.symptoms.map(getSymptomLabel).join(' / '),
  'Minutes to reaction': ({ log }) => String(getReactionDelayMinutes(log) ?? ''),
  Note: ({ log }) => escapeFormula(log.note ?? ''),
  'Logged by': ({ author }) => formatMember(author),
  'Minutes the reaction lasted': ({ log }) => String(log.reactionDurationMinutes ?? ''),
  'Given or done': ({ log }) => log.treatments.map(getTreatmentLabel).join(' / '),
  'Reaction note': ({ log }) => escapeFormula(log.reactionNote ?? ''),
  'Reported by': ({ reporter }) => formatMember(reporter),
  'Ruled out': ({ log }) => (log.isRuledOut ? 'Yes' : ''),
};

function formatLine(cells: string[]): string {
  const quotedCells = cells.map((cell) => `"${cell.replaceAll('"', '""')}"`);
  return `${quotedCells.join(',')}\r\n`;
}

/** Returns RFC 4180 text. Dates and times are those at the location of each log. */
export function renderLogsCsv(rows: CsvRow[]): string {
  const cellFormatters = Object.values(COLUMNS);
  const lines = rows.map((row) => formatLine(cellFormatters.map((formatCell) => formatCell(row))));
  return BYTE_ORDER_MARK + formatLine(Object.keys(COLUMNS)) + lines.join('');
}

import { readFileSync } from 'node:fs';
import path from 'node:path';
import { readCsvTable } from '@/domain/imports/csvTable';
import { NO_CHOICES, type ImportChoices } from '@/domain/imports/importedLogs';
import type { ImportPreview } from '@/domain/imports/importPreview';
import type { ImportAnswers } from '@/domain/imports/importQuestions';
import { commitImport, previewImport } from '@/services/importService';
import { listPastImports, undoImport } from '@/services/importUndoService';
import type { ConfirmPauseEnd } from '@/services/mealService';
import type { Session } from '@/services/session';
import { acceptConfirmation } from '@tests/support/confirmations';
import { BABY_ID, NOW } from '@tests/support/factories';
import { getItemModulo } from '@tests/support/getItemModulo';

/** Precedes NOW, at which tests edit logs. */
export const IMPORT_TIME = new Date(NOW.getTime() - 60_000);

const MEAL_INTERVAL_MS = 5 * 60_000;
const FOOD_LISTS = [
  '2 tsp of pear',
  'Scrambled eggs, toast',
  'Oma’s stew',
  'Broccoli',
  'oats, banana',
];

interface ImportOptions {
  babyId?: string;
  answers?: ImportAnswers;
  getChoices?: (preview: ImportPreview) => Partial<ImportChoices>;
  now?: Date;
}

export function readImportFixture(name: 'huckleberry' | 'nara' | 'spreadsheet'): string {
  return readFileSync(path.join(__dirname, `../fixtures/imports/${name}.csv`), 'utf8');
}

/** Returns a Huckleberry export of meals only, newest first, with a reaction in every 500th. */
export function buildLargeExport(rowCount: number, endTime = IMPORT_TIME): string {
  const lines = Array.from({ length: rowCount }, (_, index) => {
    const time = new Date(endTime.getTime() - (index + 300) * MEAL_INTERVAL_MS).toISOString();
    const outcome = index % 500 === 1 ? 'ALLERGIC' : getItemModulo(['LOVED', 'MEH', ''], index);
    return `"Solids","${time.slice(0, 10)} ${time.slice(11, 16)}","${getItemModulo(FOOD_LISTS, index)}","${outcome}",`;
  });
  return ['"Type","Start","Start Condition","End Condition","Notes"', ...lines].join('\n');
}

export async function previewCsv(session: Session, csv: string, options: ImportOptions = {}) {
  const { babyId = BABY_ID, answers = {}, now = IMPORT_TIME } = options;
  const table = await readCsvTable({ bytes: Buffer.from(csv) }, () => {});
  const preview = await previewImport(session, { babyId, table, answers }, () => {}, now);
  if ('kind' in preview) throw new Error(`answers must include ${preview.kind}`);
  return preview;
}

/** Returns the count of written logs. */
export async function importCsv(session: Session, csv: string, options: ImportOptions = {}) {
  const preview = await previewCsv(session, csv, options);
  const choices = { ...NO_CHOICES, ...options.getChoices?.(preview) };
  const result = await commitImport(
    session,
    { preview, choices },
    () => {},
    options.now ?? IMPORT_TIME,
  );
  return result.logCount;
}

export async function undoLatestImport(
  session: Session,
  confirmPauseEnd: ConfirmPauseEnd = acceptConfirmation,
) {
  const pastImport = getItemModulo(await listPastImports(session, BABY_ID), 0);
  return undoImport(session, pastImport, confirmPauseEnd, () => {});
}

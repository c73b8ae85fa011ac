import { buildCatalog } from '@/domain/foods/catalog';
import { readCsvTable } from '@/domain/imports/csvTable';
import { buildImportedLogs, NO_CHOICES } from '@/domain/imports/importedLogs';
import type { ImportFile } from '@/domain/imports/importFile';
import { buildImportPreview } from '@/domain/imports/importPreview';
import type { ImportAnswers, ImportQuestion } from '@/domain/imports/importQuestions';
import type { OmittedRow } from '@/domain/imports/importRows';
import { formatImportQuestion, OMISSION_MESSAGES } from '@/domain/imports/importText';
import { buildLabelIndex } from '@/domain/labels/labelIndex';
import { readFoodValues, type FoodValues } from '@/domain/logging/recordedValues';
import { hasReaction } from '@/domain/reactions/reactions';
import type { FoodLog, ImportSource } from '@/lib/types';
import { getLogDate, hasTimeOfDay, toWallClock, type IsoDate } from '@/utils/dates';
import { STARTER_FOODS, STARTER_TERMS } from './starterContent';

/** A baby with no logs, old enough for any file. */
const CONTEXT = {
  catalog: buildCatalog(STARTER_FOODS, []),
  labelIndex: buildLabelIndex(STARTER_TERMS, STARTER_FOODS),
  babyId: '',
  birthDate: '2000-01-01',
  storedLogs: [],
};

type LogDescription = FoodValues &
  Pick<FoodLog, 'foodId' | 'reaction' | 'symptoms' | 'reactionNote' | 'note'> & {
    date: IsoDate;
    time: string | null;
    hasReaction: boolean;
  };

/** While a question is open, `logs` is empty and the optional fields are absent. */
type ImportDescription = {
  question: (ImportQuestion & { message: string }) | null;
  source?: ImportSource;
  counts?: Record<
    'meals' | 'logs' | 'reactions' | 'omittedRows' | 'otherRows' | 'otherChildRows',
    number
  >;
  unmatchedNames?: string[];
  omittedRows?: (OmittedRow & { message: string })[];
  ignoredHeaders?: string[];
  logs: LogDescription[];
};

/** Returns the app's preview of `file` against the starter library, with the logs in file order. */
export async function describeImport(
  file: ImportFile,
  answers: ImportAnswers,
  now: Date,
): Promise<ImportDescription> {
  const table = await readCsvTable(file, () => {});
  const preview = await buildImportPreview(table, answers, { ...CONTEXT, now }, () => {});
  if ('kind' in preview)
    return { question: { ...preview, message: formatImportQuestion(preview) }, logs: [] };

  const { babyId, source, meals, omittedRows, ignoredHeaders } = preview;
  const run = { ...NO_CHOICES, babyId, source, userId: '', importedAt: now.toISOString() };
  return {
    question: null,
    source,
    counts: {
      meals: meals.length,
      logs: preview.logCount,
      reactions: meals.filter((meal) => meal.hasReaction).length,
      omittedRows: omittedRows.length,
      otherRows: preview.otherRowCount,
      otherChildRows: preview.otherChildRowCount,
    },
    unmatchedNames: preview.unmatchedFoods.map(({ food }) => food.name),
    omittedRows: omittedRows.map((row) => ({ ...row, message: OMISSION_MESSAGES[row.cause] })),
    ignoredHeaders,
    logs: [...meals]
      .sort((first, second) => first.entries[0].row.rowNumber - second.entries[0].row.rowNumber)
      .flatMap((meal) => buildImportedLogs(meal, run).map(describeLog)),
  };
}

function describeLog(log: FoodLog): LogDescription {
  const { foodId, reaction, symptoms, reactionNote, note } = log;
  const time = toWallClock(log.eatenAt, log.utcOffsetMinutes).toISOString().slice(11, 16);
  return {
    date: getLogDate(log),
    time: hasTimeOfDay(log) ? time : null,
    foodId,
    hasReaction: hasReaction(log),
    ...readFoodValues(log),
    reaction,
    symptoms,
    reactionNote,
    note,
  };
}

import type { Queryable } from '@/db/database';
import { selectLogsById } from '@/db/foodLogQueries';
import { selectLogPage } from '@/db/importQueries';
import { selectCustomFoods } from '@/db/recordQueries';
import { writeLocalChanges } from '@/db/recordWrites';
import { combineWithStoredFood } from '@/domain/foods/customFood';
import type { CsvTable } from '@/domain/imports/csvTable';
import { createFileError } from '@/domain/imports/importFile';
import {
  buildImportedLogs,
  reconcileImportedLog,
  type ImportChoices,
} from '@/domain/imports/importedLogs';
import { buildImportPreview, type ImportPreview } from '@/domain/imports/importPreview';
import type { ImportAnswers, ImportQuestion } from '@/domain/imports/importQuestions';
import { getPauses, type Pauses } from '@/domain/reactions/pauses';
import type { CustomFood, FoodLog } from '@/lib/types';
import { requireBaby } from '@/services/babyService';
import { loadCatalog } from '@/services/catalogService';
import { loadFeedingHistory } from '@/services/feedingProfileService';
import { getLabelIndex } from '@/services/labelService';
import { publishLocalChange, type Session } from '@/services/session';
import { indexBy, removeDuplicates, splitIntoChunks } from '@/utils/collections';
import { yieldToEventLoop, type ProgressListener } from '@/utils/timeSlices';

const READ_LOG_COUNT = 500;
const WRITE_MEAL_COUNT = 250;

/** `pauses` are all that the baby has after the import. */
export type ImportResult = { logCount: number; pauses: Pauses };

/** Writes nothing. */
export async function previewImport(
  session: Session,
  { babyId, table, answers }: { babyId: string; table: CsvTable; answers: ImportAnswers },
  onProgress: ProgressListener,
  now: Date,
): Promise<ImportPreview | ImportQuestion> {
  const labelIndex = await getLabelIndex(session);
  if (!labelIndex) {
    throw createFileError(
      'The food guide isn’t on this phone yet. Connect once to download it, then choose the file again.',
    );
  }
  const { birthDate } = await requireBaby(session.database, babyId);
  const catalog = await loadCatalog(session);
  const storedLogs = await loadAllLogs(session.database);
  return buildImportPreview(
    table,
    answers,
    { babyId, birthDate, catalog, labelIndex, storedLogs, now },
    onProgress,
  );
}

/**
 * Commits whole meals in chunks. The preview lists reactions first, so an interrupted import never
 * shows a food as tolerated without its reaction. A repeat completes it.
 */
export async function commitImport(
  session: Session,
  { preview, choices }: { preview: ImportPreview; choices: ImportChoices },
  onProgress: ProgressListener,
  now: Date,
): Promise<ImportResult> {
  const { babyId, source } = preview;
  const run = {
    ...choices,
    babyId,
    source,
    userId: session.user.id,
    importedAt: now.toISOString(),
  };
  const chunks = splitIntoChunks(preview.meals, WRITE_MEAL_COUNT);
  const writtenFoods = new Set<CustomFood>();
  let logCount = 0;
  try {
    for (const [chunkIndex, meals] of chunks.entries()) {
      onProgress(chunkIndex / chunks.length);
      await yieldToEventLoop();
      const logs = meals.flatMap((meal) => buildImportedLogs(meal, run));
      const newFoods = removeDuplicates(
        meals.flatMap(({ entries }) => entries.flatMap(({ food }) => food.newFood ?? [])),
      ).filter((food) => !writtenFoods.has(food));

      await session.database.runTransaction(async (transaction) => {
        await requireBaby(transaction, babyId);
        const foodLogs = await reconcileLogs(transaction, logs);
        const usedFoods = newFoods.filter(({ id }) => foodLogs.some((log) => log.foodId === id));
        const storedFoods = usedFoods.length > 0 ? await selectCustomFoods(transaction) : [];
        const customFoods = usedFoods.map((food) => combineWithStoredFood(food, storedFoods, now));
        await writeLocalChanges(transaction, { customFoods, foodLogs });
        for (const food of usedFoods) writtenFoods.add(food);
        logCount += foodLogs.length;
      });
    }
  } finally {
    publishLocalChange(session, 'household');
  }
  return { logCount, pauses: getPauses(await loadFeedingHistory(session, babyId)) };
}

/** A pull can bring another phone's import of the same file after the preview. */
async function reconcileLogs(transaction: Queryable, logs: FoodLog[]): Promise<FoodLog[]> {
  const storedLogs = await selectLogsById(
    transaction,
    logs.map(({ id }) => id),
  );
  const storedById = indexBy(storedLogs, ({ id }) => id);
  return logs.flatMap((log) => reconcileImportedLog(log, storedById.get(log.id)) ?? []);
}

async function loadAllLogs(database: Queryable): Promise<FoodLog[]> {
  const logs: FoodLog[] = [];
  while (true) {
    const page = await selectLogPage(database, logs.at(-1)?.id ?? '', READ_LOG_COUNT);
    logs.push(...page);
    if (page.length < READ_LOG_COUNT) return logs;
    await yieldToEventLoop();
  }
}

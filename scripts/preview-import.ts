import { readFileSync, statSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { MAX_FILE_BYTE_COUNT } from '@/domain/imports/importFile';
import type { ImportAnswers } from '@/domain/imports/importQuestions';
import { ValidationError } from '@/lib/validationError';
import { describeImport } from './importDescription';

const USAGE =
  'Usage: npx tsx scripts/preview-import.ts FILE [--foodColumn INDEX] [--child NAME] [--dateOrder dayFirst|monthFirst]';

function parseArguments(): { filePath: string; answers: ImportAnswers } {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: {
      foodColumn: { type: 'string' },
      child: { type: 'string' },
      dateOrder: { type: 'string' },
    },
  });
  const [filePath] = positionals;
  const { foodColumn, child, dateOrder } = values;
  const isOrderValid =
    dateOrder === undefined || dateOrder === 'dayFirst' || dateOrder === 'monthFirst';
  if (filePath === undefined || !isOrderValid || /\D/.test(foodColumn ?? ''))
    throw new Error(USAGE);
  return {
    filePath,
    answers: { foodColumn: foodColumn ? Number(foodColumn) : undefined, child, dateOrder },
  };
}

async function printPreview(): Promise<void> {
  const { filePath, answers } = parseArguments();
  const bytes = statSync(filePath).size > MAX_FILE_BYTE_COUNT ? null : readFileSync(filePath);
  console.log(JSON.stringify(await describeImport({ bytes }, answers, new Date()), null, 2));
}

printPreview().catch((error: Error) => {
  console.error(error instanceof ValidationError ? error.fieldErrors.file : error.message);
  process.exitCode = 1;
});

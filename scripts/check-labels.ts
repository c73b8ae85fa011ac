import { readFileSync } from 'node:fs';
import { checkLabel, MAX_LABEL_LENGTH } from '@/domain/labels/labelCheck';
import { buildLabelIndex } from '@/domain/labels/labelIndex';
import type { AllergenId } from '@/lib/types';
import { STARTER_FOODS, STARTER_TERMS } from './starterContent';

const starterIndex = buildLabelIndex(STARTER_TERMS, STARTER_FOODS);

function readLabelTexts(filePath: string | undefined): string[] {
  if (filePath === undefined) throw new Error('Usage: npx tsx scripts/check-labels.ts FILE');
  const labels: unknown = JSON.parse(new TextDecoder().decode(readFileSync(filePath)));
  if (!Array.isArray(labels)) throw new Error(`${filePath} must hold a JSON array of { text }`);
  return labels.map((label: { text?: unknown } | null, index) => {
    if (typeof label?.text === 'string') return label.text;
    throw new Error(`labels[${index}].text must be a string, received ${typeof label?.text}`);
  });
}

function listAllergenIds(text: string, index: number): AllergenId[] {
  const check = checkLabel(starterIndex, text);
  switch (check.status) {
    case 'checked':
      return check.allergenIds;
    case 'empty':
      return [];
    case 'tooLong':
      throw new Error(
        `labels[${index}].text.length must be at most ${MAX_LABEL_LENGTH}, received ${text.length}`,
      );
    case 'termsMissing':
      throw new Error('The starter content must have terms and foods');
  }
}

try {
  console.log(JSON.stringify(readLabelTexts(process.argv[2]).map(listAllergenIds)));
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}

import type { ImportSource } from '@/lib/types';
import type { ImportQuestion } from './importQuestions';
import type { OmissionCause } from './importRows';

export const IMPORT_SOURCE_LABELS: Record<ImportSource, string> = {
  huckleberry: 'Huckleberry',
  nara: 'Nara',
  spoonlet: 'Spoonlet export',
  spreadsheet: 'Your spreadsheet',
};

export const OMISSION_MESSAGES: Record<OmissionCause, string> = {
  noFood: 'It names no food.',
  noChild: 'It doesn’t say which child.',
  noDate: 'It has no date.',
  unreadableDate: 'Its date can’t be read as a day, month and year.',
  beforeBirth: 'Its date is before your baby was born.',
  future: 'Its date is in the future.',
  extraCells: 'It has more cells than the header row.',
  tooLong: 'It has too much text for one meal.',
};

export function formatImportQuestion(question: ImportQuestion): string {
  switch (question.kind) {
    case 'foodColumn':
      return 'Which column has the foods?';
    case 'child':
      return 'Which child do you want to import?';
    case 'dateOrder':
      return `Which day is ${question.example}?`;
  }
}

import { MAX_REACTION_DURATION_MINUTES } from '@shared/severity';
import { removeDuplicates } from '@/utils/collections';
import { ALLERGEN_LABELS, FOOD_GROUP_LABELS, REACTION_LABELS } from '@/utils/labels';
import {
  EXPORT_COLUMNS,
  LABEL_SEPARATOR,
  parseIngredientData,
  unescapeFormula,
  UNKNOWN_ALLERGENS_CELL,
  type ExportColumn,
} from '@/domain/imports/logsCsvFormat';
import { joinNotes } from '@/domain/logging/notes';
import { NO_REACTION, type ReactionRecord } from '@/domain/reactions/reactionRecord';
import { applySeverityFloor, hasReaction } from '@/domain/reactions/reactions';
import { SYMPTOM_LABELS } from '@/domain/reactions/symptoms';
import { TREATMENT_LABELS } from '@/domain/reactions/treatments';
import {
  createColumnFinder,
  getCell,
  type ExportedFields,
  type FileFood,
  type Layout,
} from './layout';
import { createValueParser, parseAmount, parseLiking, parseTexture } from './valueWords';

const REQUIRED_COLUMNS: ExportColumn[] = [
  'Date',
  'Food',
  'Reaction',
  'Symptoms',
  'Minutes to reaction',
];
const UUID_PATTERN = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/;

const parseGroup = createValueParser(FOOD_GROUP_LABELS);
const parseAllergen = createValueParser(ALLERGEN_LABELS);
const parseSeverity = createValueParser(REACTION_LABELS);
const parseSymptom = createValueParser(SYMPTOM_LABELS);
const parseTreatment = createValueParser(TREATMENT_LABELS);

type ReadCell = (column: ExportColumn) => string;

export function findSpoonletLayout(headers: string[]): Layout | null {
  const findColumn = createColumnFinder(headers);
  if (REQUIRED_COLUMNS.map(findColumn).includes(-1)) return null;

  const indexes = new Map(EXPORT_COLUMNS.map((column) => [column, findColumn(column)]));
  return {
    source: 'spoonlet',
    columns: {
      date: findColumn('Date'),
      time: findColumn('Time'),
      timeZone: findColumn('Time zone'),
      child: findColumn('Baby'),
    },
    readFoods: (cells) => [
      readFood((column) => unescapeFormula(getCell(cells, indexes.get(column) ?? -1))),
    ],
  };
}

function readFood(readCell: ReadCell): FileFood {
  return {
    text: readCell('Food'),
    values: {
      form: parseTexture(readCell('Texture')),
      amount: parseAmount(readCell('Amount')),
      liking: parseLiking(readCell('Liking')),
    },
    note: readCell('Note') || null,
    reaction: readExportedReaction(readCell),
    exported: readExportedFields(readCell),
  };
}

function readExportedFields(readCell: ReadCell): ExportedFields {
  const logId = readCell('Log ID').toLowerCase();
  const definition = {
    name: readCell('Food'),
    group: parseGroup(readCell('Food group')) ?? 'other',
    allergenIds: parseLabels(readCell('Allergens').split(','), parseAllergen),
    ingredients: parseIngredientData(readCell('Ingredient data')),
    isProduct: isYes(readCell('Bought ready-made')),
  };
  return {
    logId: UUID_PATTERN.test(logId) ? logId : null,
    mealId: readCell('Meal ID') || null,
    foodId: readCell('Food ID') || null,
    dishId: readCell('Dish ID') || null,
    recipeId: readCell('Recipe ID') || null,
    isRuledOut: isYes(readCell('Ruled out')),
    onsetMinutes: parseMinutes(readCell('Minutes to reaction')),
    definition: readCell('Allergens') === UNKNOWN_ALLERGENS_CELL ? null : definition,
  };
}

/** A severity or symptom that a parent typed into the file makes a moderate reaction, and its note. */
function readExportedReaction(readCell: ReadCell): ReactionRecord | null {
  const severity = parseSeverity(readCell('Reaction'));
  const symptomTexts = readCell('Symptoms').split(LABEL_SEPARATOR);
  const treatmentTexts = readCell('Given or done').split(LABEL_SEPARATOR);
  const unknownTexts = [
    ...(severity ? [] : [readCell('Reaction')]),
    ...symptomTexts.filter((text) => !parseSymptom(text)),
    ...treatmentTexts.filter((text) => !parseTreatment(text)),
  ].filter((text) => text !== '');
  const record = applySeverityFloor<ReactionRecord>({
    ...NO_REACTION,
    reaction: severity ?? (unknownTexts.length > 0 ? 'moderate' : 'none'),
    symptoms: parseLabels(symptomTexts, parseSymptom),
    reactionDurationMinutes: parseMinutes(readCell('Minutes the reaction lasted')) || null,
    treatments: parseLabels(treatmentTexts, parseTreatment),
    reactionNote: joinNotes([readCell('Reaction note') || null, ...unknownTexts]),
  });
  return hasReaction(record) ? record : null;
}

function parseLabels<Value>(texts: string[], parseLabel: (text: string) => Value | null): Value[] {
  return removeDuplicates(texts.flatMap((text) => parseLabel(text) ?? []));
}

function parseMinutes(cell: string): number | null {
  return /^\d+$/.test(cell) && Number(cell) <= MAX_REACTION_DURATION_MINUTES ? Number(cell) : null;
}

function isYes(cell: string): boolean {
  return cell.toLowerCase() === 'yes';
}

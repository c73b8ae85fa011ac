import { z } from '@hono/zod-openapi';
import { textureSchema } from '../content/vocabulary.js';
import { recipeIdSchema } from '../favorites/schemas.js';
import { createArraySchema, instantSchema, textSchema, uuidSchema } from '../http/schemas.js';
import { MAX_IMPORT_KEY_COUNT, UNRECORDED_FIELDS } from '../shared/importedLogs.js';
import { MAX_MERGED_NOTE_LENGTH, MAX_NOTE_LENGTH } from '../shared/notes.js';
import {
  MAX_REACTION_DURATION_MINUTES,
  REACTIONS,
  SYMPTOM_RULES,
  type SymptomId,
} from '../shared/severity.js';

const MAX_UTC_OFFSET_MINUTES = 18 * 60;

/** The id of a catalog food or of a custom food. */
export const foodIdSchema = textSchema.min(1).max(300);

export const reactionSchema = z.enum(REACTIONS).openapi('Reaction');

const symptomIdSchema = z.enum(Object.keys(SYMPTOM_RULES) as SymptomId[]).openapi('SymptomId');

export const symptomsSchema = createArraySchema(symptomIdSchema, symptomIdSchema.options.length);

/** What was given or done for a reaction. */
const treatmentIdSchema = z
  .enum([
    'observation',
    'skin_cleaning',
    'antihistamine',
    'epinephrine',
    'other_medicine',
    'doctor_call',
    'emergency_call',
    'emergency_visit',
  ])
  .openapi('TreatmentId');

const noteSchema = textSchema
  .max(MAX_MERGED_NOTE_LENGTH)
  .nullable()
  .describe(`A meal's first note has at most ${MAX_NOTE_LENGTH} characters.`);

const firstNoteSchema = z.string().max(MAX_NOTE_LENGTH).nullable();

export const firstNotesSchema = z.object({ note: firstNoteSchema, reactionNote: firstNoteSchema });

const unrecordedFieldSchema = z.enum(UNRECORDED_FIELDS).openapi('UnrecordedField');

const importMetadataSchema = z.object({
  source: z.enum(['huckleberry', 'nara', 'spoonlet', 'spreadsheet']).openapi('ImportSource'),
  importedAt: instantSchema.describe("Equals the log's updatedAt until a parent changes the log."),
  keys: createArraySchema(uuidSchema, MAX_IMPORT_KEY_COUNT).describe(
    'Identify the entries of the file that the log stands for, whichever baby has it.',
  ),
  hasReaction: z.boolean().describe('Whether the file gave a reaction.'),
});

export const foodLogKeySchema = z.object({ id: uuidSchema });

export const foodLogSchema = foodLogKeySchema
  .extend({
    babyId: uuidSchema,
    foodId: foodIdSchema,
    mealId: uuidSchema,
    eatenAt: instantSchema,
    utcOffsetMinutes: z
      .int()
      .min(-MAX_UTC_OFFSET_MINUTES)
      .max(MAX_UTC_OFFSET_MINUTES)
      .describe('The offset where the food was logged. Positive east of Greenwich.'),
    form: textureSchema,
    amount: z.enum(['none', 'taste', 'some', 'lots']).openapi('Amount'),
    liking: z.enum(['loved', 'liked', 'neutral', 'refused']).openapi('Liking'),
    reaction: reactionSchema,
    symptoms: symptomsSchema,
    reactionOnsetAt: instantSchema.nullable(),
    reactionDurationMinutes: z
      .int()
      .min(1)
      .max(MAX_REACTION_DURATION_MINUTES)
      .nullable()
      .default(null),
    treatments: createArraySchema(treatmentIdSchema, treatmentIdSchema.options.length).default([]),
    reactionNote: noteSchema.default(null),
    isRuledOut: z
      .boolean()
      .default(false)
      .describe("True once a parent has excluded the food from its meal's reaction."),
    note: noteSchema,
    recipeId: recipeIdSchema.nullable(),
    dishId: foodIdSchema
      .nullable()
      .default(null)
      .describe('The custom food, on its own log and on those of its ingredients.'),
    unrecordedFields: createArraySchema(unrecordedFieldSchema, UNRECORDED_FIELDS.length)
      .default([])
      .describe('The values that an imported file lacked. Their fields hold placeholders.'),
    importMetadata: importMetadataSchema.nullable().default(null),
    createdByUserId: uuidSchema
      .nullable()
      .describe('Set by the server on creation. Null once that account is deleted.'),
    reportedByUserId: uuidSchema
      .nullable()
      .default(null)
      .describe('Set by the server to the user who first reported the reaction, if known.'),
    updatedAt: instantSchema,
    deleted: z.boolean(),
  })
  .openapi('FoodLog');

export type FoodLog = z.infer<typeof foodLogSchema>;

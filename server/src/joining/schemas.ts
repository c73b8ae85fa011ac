import { z } from '@hono/zod-openapi';
import { displayNameSchema } from '../households/schemas.js';
import { createArraySchema, uuidSchema } from '../http/schemas.js';
import { joinObstacleSchema } from '../invitations/schemas.js';

const MAX_BABY_COUNT = 500;

const mergeCandidateSchema = z
  .object({ id: uuidSchema, name: z.string(), hasSameBirthDate: z.boolean() })
  .openapi('MergeCandidate');

const joiningBabySchema = z
  .object({
    id: uuidSchema,
    name: z.string(),
    candidates: z
      .array(mergeCandidateSchema)
      .describe("The household's babies with the same name or a close birth date."),
    suggestedBabyId: uuidSchema
      .nullable()
      .describe('The only candidate with the same name and birth date.'),
  })
  .openapi('JoiningBaby');

export const joinPreviewSchema = z
  .object({
    obstacle: z.union([joinObstacleSchema, z.null()]),
    caregiverNames: z
      .array(displayNameSchema)
      .describe("The household's members besides the inviter. Empty if `babies` is."),
    babies: z.array(joiningBabySchema).describe('The babies that the user would bring.'),
  })
  .openapi('JoinPreview');

const babyChoiceSchema = z
  .object({
    babyId: uuidSchema,
    mergeIntoBabyId: uuidSchema.nullable().describe('Null keeps the baby separate.'),
  })
  .openapi('BabyChoice');

function hasDistinctSurvivors(choices: BabyChoice[]): boolean {
  const survivorIds = choices.flatMap(({ mergeIntoBabyId }) => mergeIntoBabyId ?? []);
  return new Set(survivorIds).size === survivorIds.length;
}

export const joinRequestSchema = z
  .object({
    displayName: displayNameSchema.unwrap(),
    choices: createArraySchema(babyChoiceSchema, MAX_BABY_COUNT)
      .refine(hasDistinctSurvivors, 'Invalid choices: two babies have the same mergeIntoBabyId')
      .describe("One for each of the user's babies."),
  })
  .openapi('JoinRequest');

export type BabyChoice = z.infer<typeof babyChoiceSchema>;
export type JoiningBaby = z.infer<typeof joiningBabySchema>;
export type JoinPreview = z.infer<typeof joinPreviewSchema>;
export type JoinRequest = z.infer<typeof joinRequestSchema>;

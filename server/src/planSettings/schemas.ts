import { z } from '@hono/zod-openapi';
import { createArraySchema, instantSchema, uuidSchema } from '../http/schemas.js';

const COOKING_DAY_COUNTS = [2, 4, 7] as const;

const cookingDayCountSchema = z
  .literal(COOKING_DAY_COUNTS)
  .openapi('CookingDayCount', { type: 'integer', enum: [...COOKING_DAY_COUNTS] });

export const planSettingsKeySchema = z.object({ babyId: uuidSchema });

/** A field is null until a parent sets it, so two phones that each create the record lose nothing. */
export const planSettingsSchema = planSettingsKeySchema
  .extend({
    mealCount: z.int().min(1).max(5).nullable().describe('With snacks. Null follows the age.'),
    daycareWeekdays: createArraySchema(z.int().min(0).max(6), 7)
      .nullable()
      .describe('The days on which daycare provides lunch. Sunday is 0.'),
    cookingDayCount: z.union([cookingDayCountSchema, z.null()]),
    adultCount: z.int().min(0).max(8).nullable().describe('The adults who share the dinner.'),
    isReadinessConfirmed: z.boolean().nullable().describe('Required for a plan under 6 months.'),
    isNewToSolids: z
      .boolean()
      .nullable()
      .describe('True if the parent said that an older baby has tried nothing yet.'),
    updatedAt: instantSchema,
  })
  .openapi('PlanSettings');

export type PlanSettings = z.infer<typeof planSettingsSchema>;

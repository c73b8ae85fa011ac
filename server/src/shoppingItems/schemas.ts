import { z } from '@hono/zod-openapi';
import { createArraySchema, dateSchema, instantSchema, textSchema } from '../http/schemas.js';
import { MAX_ITEM_TEXT_LENGTH, MAX_LOT_COUNT } from '../shared/shoppingRecords.js';

const stockLotSchema = z
  .object({
    tickNumber: z
      .int()
      .min(1)
      .describe('Shared by the lots of one tick, and higher for a later one.'),
    qty: z.number().positive(),
    unit: textSchema.max(40),
    endDate: dateSchema.describe('The last day whose meals can use the lot.'),
  })
  .openapi('StockLot');

const stockSchema = z
  .object({
    startDate: dateSchema.describe('The first day whose meals use the lots.'),
    lots: createArraySchema(stockLotSchema, MAX_LOT_COUNT),
  })
  .openapi('Stock');

export const shoppingRecordKeySchema = z.object({
  id: textSchema
    .min(1)
    .max(400)
    .describe('Derived from the product or the typed text, so that two phones share one record.'),
});

export const shoppingRecordSchema = shoppingRecordKeySchema
  .extend({
    text: textSchema
      .trim()
      .min(1)
      .max(MAX_ITEM_TEXT_LENGTH)
      .nullable()
      .describe('Null for a product of the plan.'),
    status: z.enum(['open', 'checked', 'deleted']).describe('Applies to a typed item.'),
    stock: z.union([stockSchema, z.null()]).describe('What was ticked of a product of the plan.'),
    updatedAt: instantSchema,
  })
  .openapi('ShoppingRecord');

export type ShoppingRecord = z.infer<typeof shoppingRecordSchema>;

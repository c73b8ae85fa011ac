import { getUnion } from '../records/mergeValues.js';
import type { SyncedResource } from '../records/resource.js';
import { customFoodKeySchema, customFoodSchema, type CustomFood } from './schemas.js';

export const customFoodResource: SyncedResource<CustomFood> = {
  name: 'CustomFood',
  path: '/customfoods',
  table: 'custom_foods',
  keySchema: customFoodKeySchema,
  schema: customFoodSchema,
  columns: {
    id: ['id', 'text'],
    name: ['name', 'text'],
    group: ['food_group', 'text'],
    allergenIds: ['allergen_ids', 'text[]'],
    updatedAt: ['updated_at', 'timestamptz'],
  },
  getBabyId: null,
  mergeRules: { cautiousFields: { allergenIds: getUnion } },
};

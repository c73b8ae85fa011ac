import { z } from '@hono/zod-openapi';

export const illustrationIdSchema = z
  .enum(['avocado', 'banana', 'baby', 'bowl'])
  .openapi('IllustrationId');

export const cutShapeSchema = z
  .enum([
    'puree',
    'mash',
    'spear',
    'strip',
    'floret',
    'grated',
    'shredded',
    'flattened',
    'quartered',
    'diced',
    'thin_spread',
    'wedge',
    'thin_slice',
    'minced',
    'flaked',
    'patty',
    'soft_grains',
    'pasta',
    'sprinkle',
    'drizzle',
    'cup',
  ])
  .openapi('CutShape');

export const dishShapeSchema = z
  .enum([
    'puree_bowl',
    'chunky_bowl',
    'porridge',
    'grain_bowl',
    'patties',
    'meatballs',
    'fingers',
    'pancakes',
    'crepes',
    'muffins',
    'pasta',
    'stew_pot',
    'baking_dish',
    'toast',
    'omelet',
    'tart',
    'loaf',
    'fillet_plate',
    'ramekin',
    'wedges',
    'cup',
    'ice_pops',
  ])
  .openapi('DishShape');

import type { SyncedResource } from '../records/resource.js';
import { replaceBabyId } from '../records/transferRules.js';
import { planSettingsKeySchema, planSettingsSchema, type PlanSettings } from './schemas.js';

export const planSettingsResource: SyncedResource<PlanSettings> = {
  name: 'PlanSettings',
  path: '/plansettings',
  table: 'plan_settings',
  keySchema: planSettingsKeySchema,
  schema: planSettingsSchema,
  columns: {
    babyId: ['baby_id', 'uuid'],
    mealCount: ['meal_count', 'integer'],
    daycareWeekdays: ['daycare_weekdays', 'integer[]'],
    cookingDayCount: ['cooking_day_count', 'integer'],
    adultCount: ['adult_count', 'integer'],
    isReadinessConfirmed: ['is_readiness_confirmed', 'boolean'],
    isNewToSolids: ['is_new_to_solids', 'boolean'],
    updatedAt: ['updated_at', 'timestamptz'],
  },
  getBabyId: (settings) => settings.babyId,
  mergeRules: { cautiousFields: {} },
  transferRules: { replaceIds: replaceBabyId, combineRecords: null },
};

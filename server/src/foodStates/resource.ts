import { loadSymptomCompletion } from '../acknowledgements/missingSymptoms.js';
import { getHigherRanked, getUnion } from '../records/mergeValues.js';
import type { SyncedResource } from '../records/resource.js';
import { replaceBabyId, replaceFoodId } from '../records/transferRules.js';
import {
  avoidReasonSchema,
  foodStateKeySchema,
  foodStateSchema,
  type FoodState,
} from './schemas.js';

export const foodStateResource: SyncedResource<FoodState> = {
  name: 'FoodState',
  path: '/foodstates',
  table: 'food_states',
  keySchema: foodStateKeySchema,
  schema: foodStateSchema,
  columns: {
    babyId: ['baby_id', 'uuid'],
    foodId: ['food_id', 'text'],
    retryOverride: ['retry_override', 'text'],
    retryOverrideAt: ['retry_override_at', 'timestamptz'],
    isAvoided: ['is_avoided', 'boolean'],
    avoidReason: ['avoid_reason', 'text'],
    acknowledgedReactions: ['acknowledged_reactions', 'jsonb'],
    triedReportedAt: ['tried_reported_at', 'timestamptz'],
    toleranceReportedAt: ['tolerance_reported_at', 'timestamptz'],
    updatedAt: ['updated_at', 'timestamptz'],
  },
  getBabyId: (state) => state.babyId,
  mergeRules: {
    cautiousFields: {
      isAvoided: (stored, pushed) => stored || pushed,
      avoidReason: (stored, pushed) =>
        getHigherRanked([null, ...avoidReasonSchema.options], stored, pushed),
      acknowledgedReactions: getUnion,
    },
    linkedFields: [
      ['retryOverride', 'retryOverrideAt'],
      ['isAvoided', 'avoidReason'],
    ],
  },
  transferRules: {
    replaceIds: (state, ids) => replaceFoodId(replaceBabyId(state, ids), ids),
    combineRecords: null,
  },
  loadCompletion: loadSymptomCompletion,
};

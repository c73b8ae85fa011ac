import type {
  AllergenId,
  AllergenState,
  AvoidReason,
  Diet,
  FeedingStyle,
  FoodGroup,
  SymptomId,
  Texture,
  TreatmentId,
} from '@/lib/types';
import {
  buildBaby,
  buildCustomFood,
  buildFoodLog,
  buildFoodState,
  buildProgress,
} from '@tests/support/factories';

function addUnknownField<Fields>(record: Fields) {
  return { ...record, unknownField: 'kept' };
}

/** Records as a later release could send them, with a field and ids that this release lacks. */
export const LATER_RECORDS = {
  babies: [addUnknownField(buildBaby({ knownAllergenIds: ['mustard' as AllergenId] }))],
  customFoods: [
    addUnknownField(
      buildCustomFood({
        group: 'legume' as FoodGroup,
        allergenIds: ['mustard' as AllergenId, 'celery' as AllergenId],
      }),
    ),
  ],
  foodStates: [
    addUnknownField(
      buildFoodState({ foodId: 'oats', isAvoided: true, avoidReason: 'celiac' as AvoidReason }),
    ),
  ],
  progress: [
    addUnknownField(buildProgress({ allergenId: 'egg', state: 'in_progress' })),
    addUnknownField(buildProgress({ allergenId: 'lupin' as AllergenId, state: 'paused' })),
  ],
  foodLogs: [
    addUnknownField(
      buildFoodLog({
        foodId: 'custom:injera',
        eatenAt: '2027-01-09T01:00:00.000Z',
        reaction: 'moderate',
        symptoms: ['hiccups' as SymptomId],
        treatments: ['inhaler' as TreatmentId],
      }),
    ),
  ],
};

/** Records with a diet, feeding style, allergen state and texture that this release lacks. */
export const LATER_ENUM_RECORDS = {
  babies: [buildBaby({ diet: 'halal' as Diet, feedingStyle: 'responsive' as FeedingStyle })],
  progress: [buildProgress({ allergenId: 'egg', state: 'awaiting_test' as AllergenState })],
  foodLogs: [buildFoodLog({ eatenAt: '2027-01-09T01:00:00.000Z', form: 'chopped' as Texture })],
};

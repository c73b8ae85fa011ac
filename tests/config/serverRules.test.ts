import openApiDocument from '@/../server/openapi.json';
import { CORRECTION_END_MONTHS, PRETERM_THRESHOLD_DAYS } from '@/../server/src/babies/correctedAge';
import { STAGE_AGE_RANGES } from '@/../server/src/content/stages';
import { MAX_REACTION_FILE_COUNT } from '@/../server/src/photos/limits';
import { validateQuestion } from '@/domain/advice/questions';
import { ALLERGEN_IDS } from '@/domain/allergens/allergenState';
import { getBabyAge, MAX_AGE_MONTHS, STAGE_MONTHS, STAGES } from '@/domain/babies/age';
import { validateBabyDraft } from '@/domain/babies/babyDraft';
import { validateContactDraft } from '@/domain/contacts/contactDraft';
import { getCustomFoodId, validateCustomFoodDraft } from '@/domain/foods/customFood';
import { matchesDiet } from '@/domain/foods/diets';
import { getNoteLimit } from '@/domain/logging/notes';
import { MAX_PHOTO_COUNT } from '@/domain/photos/photos';
import { MAX_SERVINGS, MIN_SERVINGS } from '@/domain/recipes/recipeScaling';
import type { Diet } from '@/lib/types';
import { validateDisplayName } from '@/services/accountService';
import { MAX_BATCH_SIZE, MAX_PUSHED_EDIT_COUNT } from '@/sync/push';
import { RECORD_DESCRIPTORS } from '@/db/recordTypes';
import { addCalendarDays, addCalendarMonths } from '@/utils/dates';
import { buildBaby, buildCustomFood, TODAY } from '@tests/support/factories';

const { schemas } = openApiDocument.components;
const BIRTH_DATE = '2026-01-10';

function getAgeAfterMonths(monthCount: number, pretermDayCount = 0) {
  const dueDate = addCalendarDays(BIRTH_DATE, pretermDayCount);
  return getBabyAge({ birthDate: BIRTH_DATE, dueDate }, addCalendarMonths(BIRTH_DATE, monthCount));
}

describe('the app and the server agree on', () => {
  it('the stages', () => {
    expect(STAGES).toEqual(schemas.Stage.enum);
  });

  it.each(STAGES)('the first month of stage %d', (stage) => {
    expect(STAGE_MONTHS[stage].start).toBe(STAGE_AGE_RANGES[stage].firstMonth);
  });

  it.each(STAGES)('the last month of stage %d', (stage) => {
    expect(getAgeAfterMonths(STAGE_AGE_RANGES[stage].lastMonth).stage).toBe(stage);
  });

  it('the maximum age', () => {
    expect(MAX_AGE_MONTHS).toBe(STAGE_AGE_RANGES[4].lastMonth);
  });

  it.each([
    { monthCount: 6, dayCount: PRETERM_THRESHOLD_DAYS, isCorrected: false },
    { monthCount: 6, dayCount: PRETERM_THRESHOLD_DAYS + 1, isCorrected: true },
    { monthCount: CORRECTION_END_MONTHS - 1, dayCount: 60, isCorrected: true },
    { monthCount: CORRECTION_END_MONTHS, dayCount: 60, isCorrected: false },
  ])(
    'the age correction at $monthCount months, for a birth $dayCount days early',
    ({ monthCount, dayCount, isCorrected }) => {
      expect(getAgeAfterMonths(monthCount, dayCount).corrected !== null).toBe(isCorrected);
    },
  );

  it('the allergen ids and their order', () => {
    expect(ALLERGEN_IDS).toEqual(schemas.AllergenId.enum);
  });

  it('the order of the diets', () => {
    const diets = schemas.Diet.enum as Diet[];

    const permittedDiets = diets.map((babyDiet) =>
      diets.filter((diet) => matchesDiet({ diet }, babyDiet)),
    );

    expect(permittedDiets).toEqual(diets.map((_, index) => diets.slice(0, index + 1)));
  });

  it.each([
    {
      field: 'a baby’s name',
      schema: schemas.Baby.properties.name,
      validateText: (name: string) => validateBabyDraft(buildBaby({ name }), TODAY),
    },
    {
      field: 'a custom food’s name',
      schema: schemas.CustomFood.properties.name,
      validateText: (name: string) => validateCustomFoodDraft(buildCustomFood({ name })),
    },
    {
      field: 'a display name',
      // The app sends an empty name as null.
      schema: { ...schemas.AccountUpdate.properties.displayName, minLength: 0 },
      validateText: validateDisplayName,
    },
    {
      field: 'a contact’s name',
      schema: schemas.Contact.properties.name,
      validateText: (name: string) => validateContactDraft({ name, phoneNumber: '911' }),
    },
    {
      field: 'a contact’s phone number',
      // Only the app requires 3 digits.
      schema: { ...schemas.Contact.properties.phoneNumber, minLength: 3 },
      validateText: (text: string) =>
        validateContactDraft({ name: 'Sam', phoneNumber: '1'.repeat(text.length) }),
    },
    {
      field: 'a question',
      schema: schemas.Question.properties.text,
      validateText: (text: string) => validateQuestion({ babyId: null, text }),
    },
  ])('the lengths of $field', ({ schema: { minLength, maxLength }, validateText }) => {
    const lengths = Array.from({ length: maxLength + 2 }, (_, length) => length);

    const validLengths = lengths.filter(
      (length) => Object.keys(validateText('x'.repeat(length))).length === 0,
    );

    expect([validLengths[0], validLengths.at(-1)]).toEqual([minLength, maxLength]);
  });

  it('a custom food id that fits the longest name', () => {
    const { id, name } = schemas.CustomFood.properties;

    expect(getCustomFoodId('x'.repeat(name.maxLength)).length).toBeLessThanOrEqual(id.maxLength);
  });

  it('the length of a doctor visit’s merged note', () => {
    const { maxLength } = schemas.DoctorVisit.properties.note;

    expect(getNoteLimit('x'.repeat(maxLength))).toBe(maxLength);
  });

  it('a photo limit per reaction that fits the photos of 4 offline phones', () => {
    expect(MAX_REACTION_FILE_COUNT).toBe(4 * MAX_PHOTO_COUNT);
  });

  it('the range of a recipe’s servings', () => {
    expect(schemas.Recipe.properties.baseServings).toMatchObject({
      minimum: MIN_SERVINGS,
      maximum: MAX_SERVINGS,
    });
  });

  it.each(Object.values(RECORD_DESCRIPTORS))('the batch size of PUT $path', ({ path }) => {
    const { schema } = openApiDocument.paths[path].put.requestBody.content['application/json'];

    expect(schema.properties.items.maxItems).toBe(MAX_BATCH_SIZE);
  });

  it('the number of edits that a pushed record names', () => {
    expect(schemas.PushFields.properties.edits.maxItems).toBe(MAX_PUSHED_EDIT_COUNT);
  });
});

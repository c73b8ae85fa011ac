import { getBabyAge } from '@/domain/babies/age';
import {
  getDefaultTexture,
  getFoodValues,
  listAmountOptions,
  listFoodValues,
  updateAllFoods,
} from '@/domain/logging/foodValues';
import { createEditDraft, createMealDraft, dropRemovedBabies } from '@/domain/logging/mealDraft';
import {
  getPickerTime,
  selectPickerTime,
  selectTimeOfDay,
  selectYesterday,
} from '@/domain/logging/mealTime';
import { validateMealDraft } from '@/domain/logging/mealValidation';
import { createClockOnset } from '@/domain/reactions/onset';
import { BABY_ID, buildBaby, buildFoodLog, NOW, TODAY } from '@tests/support/factories';
import { setTimeZone } from '@tests/support/timeZone';

const babies = [buildBaby()];
const draft = createMealDraft('meal', BABY_ID, 'mashed', { foodIds: ['banana'] });

describe('defaults', () => {
  it('are liked, some, no reaction and now', () => {
    expect(getFoodValues(draft, 'banana')).toMatchObject({ liking: 'liked', amount: 'some' });
    expect(draft).toMatchObject({ reaction: 'none', time: null });
  });

  it.each([
    ['puree', 'puree'],
    ['blw', 'finger'],
    ['mix', 'mixed'],
  ] as const)('give the feeding style %s the texture %s', (feedingStyle, expected) => {
    expect(getDefaultTexture(feedingStyle, getBabyAge(buildBaby(), TODAY), [])).toBe(expected);
  });
});

describe('a refusal', () => {
  const refusedDraft = updateAllFoods(draft, { liking: 'refused' });

  it('preselects the amount none', () => {
    expect(getFoodValues(refusedDraft, 'banana').amount).toBe('none');
  });

  it('is the only liking that offers the amount none', () => {
    expect(listAmountOptions(listFoodValues(draft))).toEqual(['taste', 'some', 'lots']);
    expect(listAmountOptions(listFoodValues(refusedDraft))).toContain('none');
  });

  it('restores the default amount when it is withdrawn', () => {
    const lovedDraft = updateAllFoods(refusedDraft, { liking: 'loved' });

    expect(getFoodValues(lovedDraft, 'banana').amount).toBe('some');
  });
});

it('gives the reaction of a baby that a sync removed to no other baby', () => {
  const twinDraft = { ...draft, babyIds: [BABY_ID, 'twin'], reactionBabyIds: ['twin'] };

  expect(dropRemovedBabies({ ...twinDraft, reaction: 'severe' }, babies)).toMatchObject({
    babyIds: [BABY_ID],
    reaction: 'none',
  });
});

describe('validateMealDraft', () => {
  it('needs a food and a baby', () => {
    expect(validateMealDraft({ ...draft, foodIds: [], babyIds: [] }, babies, NOW)).toEqual({
      babyIds: 'Choose at least one baby.',
      foodIds: 'Choose at least one food.',
    });
  });

  it('refuses a future time', () => {
    const futureDraft = selectPickerTime(draft, new Date(NOW.getTime() + 60_000));

    expect(validateMealDraft(futureDraft, babies, NOW)).toEqual({
      time: 'The time can’t be in the future.',
    });
  });

  it('refuses a day before the birth', () => {
    const earlyDraft = selectPickerTime(draft, new Date(2026, 0, 9));

    expect(validateMealDraft(earlyDraft, babies, NOW)).toEqual({
      time: 'That day is before Léa was born.',
    });
  });

  it('accepts the unchanged time of a log from a device with a fast clock', () => {
    const editDraft = createEditDraft([buildFoodLog({ eatenAt: '2028-01-01T12:00:00.000Z' })], []);

    expect(validateMealDraft(editDraft, babies, NOW)).toEqual({});
  });

  it('limits the note to 500 characters', () => {
    expect(validateMealDraft({ ...draft, note: 'x'.repeat(500) }, babies, NOW)).toEqual({});
    expect(validateMealDraft({ ...draft, note: 'x'.repeat(501) }, babies, NOW)).toHaveProperty(
      'note',
    );
  });
});

describe('the time control', () => {
  const newYorkLog = buildFoodLog({ eatenAt: '2027-01-05T02:50:00.000Z', utcOffsetMinutes: -300 });

  it('selects the same time yesterday, across a daylight saving change', () => {
    setTimeZone('America/New_York');

    expect(selectYesterday(draft, new Date('2027-03-14T12:00:00-04:00')).time).toEqual({
      eatenAt: '2027-03-13T17:00:00.000Z',
      utcOffsetMinutes: -300,
    });
  });

  it('takes an evening time shortly after midnight as yesterday', () => {
    const now = new Date(2027, 0, 9, 0, 20);

    const eveningDraft = selectTimeOfDay(draft, new Date(2027, 0, 9, 18, 30), now);

    expect(getPickerTime(eveningDraft, now)).toEqual(new Date(2027, 0, 8, 18, 30));
  });

  it.each([
    [0, 9],
    [15, 8],
  ])('at %i:20, puts yesterday’s 19:00 corrected to 00:10 on January %i', (hour, expectedDay) => {
    const now = new Date(2027, 0, 9, hour, 20);
    const eveningDraft = selectPickerTime(draft, new Date(2027, 0, 8, 19));

    const correctedDraft = selectTimeOfDay(eveningDraft, new Date(2027, 0, 8, 0, 10), now);

    expect(getPickerTime(correctedDraft, now)).toEqual(new Date(2027, 0, expectedDay, 0, 10));
  });

  it('takes a night-time onset after a dinner as the next day', () => {
    const eatenAt = new Date(2027, 0, 8, 19).toISOString();

    expect(createClockOnset(new Date(2027, 0, 8, 1), eatenAt, NOW)).toEqual({
      instant: new Date(2027, 0, 9, 1).toISOString(),
    });
  });

  it('stays on yesterday when Yesterday is selected twice', () => {
    const yesterdayDraft = selectYesterday(selectYesterday(draft, NOW), NOW);

    expect(getPickerTime(yesterdayDraft, NOW)).toEqual(new Date(2027, 0, 8, 12));
  });

  it('shows a New York log at its New York time in Paris', () => {
    setTimeZone('Europe/Paris');

    expect(getPickerTime(createEditDraft([newYorkLog], []), NOW)).toEqual(
      new Date('2027-01-04T21:50:00+01:00'),
    );
  });

  it('keeps a New York log in New York when its time is edited in Paris', () => {
    setTimeZone('Europe/Paris');

    expect(
      selectPickerTime(createEditDraft([newYorkLog], []), new Date(2027, 0, 4, 20)).time,
    ).toEqual({
      eatenAt: '2027-01-05T01:00:00.000Z',
      utcOffsetMinutes: -300,
    });
  });
});

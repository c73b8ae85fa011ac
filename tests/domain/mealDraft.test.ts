import {
  createMealDraft,
  listAmountOptions,
  selectLiking,
  validateMealDraft,
} from '@/domain/logging/mealDraft';
import { createEditDraft } from '@/domain/logging/mealLogs';
import { getPickerTime, selectPickerTime, selectYesterday } from '@/domain/logging/mealTime';
import { buildBaby, buildFoodLog, NOW } from '@tests/support/factories';
import { setTimeZone } from '@tests/support/timeZone';

const draft = createMealDraft('meal', buildBaby(), { foodIds: ['banana'] });

describe('defaults', () => {
  it('are liked, some, no reaction and now', () => {
    expect(draft).toMatchObject({ liking: 'liked', amount: 'some', reaction: 'none', time: null });
  });

  it.each([
    ['puree', 'puree'],
    ['blw', 'finger'],
    ['mix', 'mixed'],
  ] as const)('give the feeding style %s the texture %s', (feedingStyle, expected) => {
    expect(createMealDraft('meal', buildBaby({ feedingStyle })).form).toBe(expected);
  });
});

describe('selectLiking', () => {
  it('preselects the amount none for a refusal', () => {
    expect(selectLiking(draft, 'refused').amount).toBe('none');
  });

  it('offers the amount none only with a refusal', () => {
    expect(listAmountOptions(draft)).toEqual(['taste', 'some', 'lots']);
    expect(listAmountOptions(selectLiking(draft, 'refused'))).toContain('none');
  });

  it('restores the default amount when a refusal is withdrawn', () => {
    expect(selectLiking(selectLiking(draft, 'refused'), 'loved').amount).toBe('some');
  });
});

describe('validateMealDraft', () => {
  it('needs a food and a baby', () => {
    expect(validateMealDraft({ ...draft, foodIds: [], babyIds: [] }, NOW)).toEqual({
      babyIds: 'Choose at least one baby.',
      foodIds: 'Choose at least one food.',
    });
  });

  it('refuses a future time', () => {
    const futureDraft = selectPickerTime(draft, new Date(NOW.getTime() + 60_000));

    expect(validateMealDraft(futureDraft, NOW)).toEqual({
      time: 'The time can’t be in the future.',
    });
  });

  it('accepts the unchanged time of a log from a device with a fast clock', () => {
    const editDraft = createEditDraft([buildFoodLog({ eatenAt: '2028-01-01T12:00:00.000Z' })]);

    expect(validateMealDraft(editDraft, NOW)).toEqual({});
  });

  it('limits the note to 500 characters', () => {
    expect(validateMealDraft({ ...draft, note: 'x'.repeat(500) }, NOW)).toEqual({});
    expect(validateMealDraft({ ...draft, note: 'x'.repeat(501) }, NOW)).toHaveProperty('note');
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

  it('stays on yesterday when Yesterday is selected twice', () => {
    const yesterdayDraft = selectYesterday(selectYesterday(draft, NOW), NOW);

    expect(getPickerTime(yesterdayDraft, NOW)).toEqual(new Date(2027, 0, 8, 12));
  });

  it('shows a New York log at its New York time in Paris', () => {
    setTimeZone('Europe/Paris');

    expect(getPickerTime(createEditDraft([newYorkLog]), NOW)).toEqual(
      new Date('2027-01-04T21:50:00+01:00'),
    );
  });

  it('keeps a New York log in New York when its time is edited in Paris', () => {
    setTimeZone('Europe/Paris');

    expect(selectPickerTime(createEditDraft([newYorkLog]), new Date(2027, 0, 4, 20)).time).toEqual({
      eatenAt: '2027-01-05T01:00:00.000Z',
      utcOffsetMinutes: -300,
    });
  });
});

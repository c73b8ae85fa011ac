import { addMinutes } from 'date-fns/addMinutes';
import type { MealDraft } from '@/domain/logging/mealDraft';
import { EMPTY_REACTION_DRAFT } from '@/domain/reactions/reactionDraft';
import { NO_REACTION } from '@/domain/reactions/reactionRecord';
import type { FoodLog, SymptomId, TreatmentId } from '@/lib/types';
import { listMealReactions, listReactions } from '@/services/reactionService';
import { TWIN } from '@tests/support/accountFixtures';
import { BABY_ID, buildFoodLog, NOW } from '@tests/support/factories';
import { createTwinSession, editLogs, editMeal, listLogs } from '@tests/support/mealEdits';

const eggLog = buildFoodLog({ mealId: 'meal', foodId: 'egg' });
const pearLog = buildFoodLog({ mealId: 'meal', foodId: 'pear' });
const mealLogs = [eggLog, pearLog];
const HIVES: Partial<FoodLog> = { reaction: 'moderate', symptoms: ['localized_urticaria'] };
const hivesLogs = mealLogs.map((log) => ({ ...log, ...HIVES }));

function addSymptom(symptomId: SymptomId) {
  return (draft: MealDraft) => ({ symptoms: [...draft.symptoms, symptomId] });
}

describe('reporting a reaction', () => {
  it('pauses every food of the meal, for one baby only', async () => {
    const twinLog = buildFoodLog({ mealId: 'meal', foodId: 'egg', babyId: TWIN.id });
    const session = await createTwinSession([...mealLogs, twinLog]);

    await editLogs(session, [eggLog], addSymptom('localized_urticaria'));

    expect(await listMealReactions(session, 'meal')).toMatchObject([
      {
        baby: { id: BABY_ID },
        pauses: { allergenIds: ['egg'], foods: [{ id: 'egg' }, { id: 'pear' }] },
      },
    ]);
  });

  it('records no onset unless one is chosen', async () => {
    expect(await editMeal([eggLog], { reaction: 'mild' })).toMatchObject([
      { reaction: 'mild', reactionOnsetAt: null },
    ]);
  });

  it('records every detail, the reporter and the ruled-out food', async () => {
    const session = await createTwinSession(mealLogs);

    await editLogs(session, mealLogs, {
      reaction: 'mild',
      ruledOutFoodIds: ['pear'],
      onset: { instant: '2027-01-08T13:30:00.000Z' },
      durationMinutes: 60,
      treatments: ['doctor_call'],
      reactionNote: ' Red cheeks ',
    });

    expect(await listReactions(session, BABY_ID)).toMatchObject([
      {
        logIds: [eggLog.id],
        otherEntries: [{ log: { id: pearLog.id, isRuledOut: true } }],
        delayMinutes: 90,
        reactionDurationMinutes: 60,
        treatments: ['doctor_call'],
        reactionNote: 'Red cheeks',
        reportedByUserId: session.user.id,
      },
    ]);
  });

  it('saves its note beside a meal’s note of 500 characters', async () => {
    const note = 'a'.repeat(500);

    expect(
      await editMeal([{ ...eggLog, note }], { reaction: 'mild', reactionNote: 'Red cheeks' }),
    ).toMatchObject([{ note, reactionNote: 'Red cheeks' }]);
  });

  it('rules out a log that release 1.0 moved to another time', async () => {
    const session = await createTwinSession([
      eggLog,
      { ...pearLog, eatenAt: '2027-01-07T12:00:00.000Z' },
    ]);

    await editLogs(session, [eggLog], { reaction: 'mild' });

    expect(await listLogs(session)).toMatchObject([
      { reaction: 'mild' },
      { reaction: 'none', isRuledOut: true },
    ]);
  });

  it('accepts a meal that another device’s clock dated in the future', async () => {
    const log = { ...eggLog, eatenAt: addMinutes(NOW, 5).toISOString() };

    expect(
      await editMeal([log], { symptoms: ['wheeze'], onset: { delayMinutes: 0 } }),
    ).toMatchObject([{ reaction: 'severe', reactionOnsetAt: log.eatenAt }]);
  });

  it.each<[keyof MealDraft, Partial<MealDraft>]>([
    ['ruledOutFoodIds', { ruledOutFoodIds: ['egg', 'pear'] }],
    ['reaction', { reaction: 'none', reactionNote: 'Red cheeks' }],
    ['onset', { onset: { instant: '2027-01-08T11:00:00.000Z' } }],
    ['onset', { onset: { instant: '2027-01-11T12:00:00.000Z' } }],
    ['reactionNote', { reactionNote: 'x'.repeat(501) }],
  ])('refuses an invalid %s (case %#)', async (field, changes) => {
    await expect(editMeal(mealLogs, { reaction: 'mild', ...changes })).rejects.toHaveProperty([
      'fieldErrors',
      field,
    ]);
  });
});

describe('editing a reaction', () => {
  it('keeps a food that is ruled out as eaten', async () => {
    expect(await editMeal(hivesLogs, { ruledOutFoodIds: ['pear'] })).toEqual([
      hivesLogs[0],
      { ...pearLog, isRuledOut: true, updatedAt: NOW.toISOString() },
    ]);
  });

  it('gives the whole reaction to a food that is suspected again', async () => {
    const details = { ...HIVES, reactionDurationMinutes: 30, reportedByUserId: 'partner' };
    const logs = [
      { ...eggLog, ...details },
      { ...pearLog, isRuledOut: true },
    ];

    expect(await editMeal(logs, { ruledOutFoodIds: [] })).toMatchObject(
      Array(2).fill({ ...details, isRuledOut: false }),
    );
  });

  it('adds a later symptom to the one reaction and its suspects only', async () => {
    const session = await createTwinSession(mealLogs);
    await editLogs(session, mealLogs, { symptoms: ['pruritic_rash'], ruledOutFoodIds: ['pear'] });

    await editLogs(session, mealLogs, addSymptom('eyelid_swelling'));

    expect(await listReactions(session, BABY_ID)).toMatchObject([
      { logIds: [eggLog.id], reaction: 'moderate', symptoms: ['pruritic_rash', 'eyelid_swelling'] },
    ]);
  });

  it.each([
    [{ delayMinutes: 120 }, '2027-01-08T14:00:00.000Z'],
    [null, null],
  ])('changes a recorded onset to %j', async (onset, expectedOnsetAt) => {
    const log = { ...eggLog, ...HIVES, reactionOnsetAt: '2027-01-08T12:10:00.000Z' };

    expect(await editMeal([log], { onset })).toMatchObject([{ reactionOnsetAt: expectedOnsetAt }]);
  });

  it('lowers a severity that only a removed symptom required', async () => {
    const log = buildFoodLog({ reaction: 'severe', symptoms: ['pruritic_rash', 'dyspnea'] });

    expect(await editMeal([log], { symptoms: ['pruritic_rash'] })).toMatchObject([
      { reaction: 'mild' },
    ]);
  });

  it('keeps a chosen severity when the symptoms change', async () => {
    const log = buildFoodLog({ reaction: 'severe', symptoms: ['pruritic_rash'] });

    expect(await editMeal([log], { symptoms: [] })).toMatchObject([{ reaction: 'severe' }]);
  });

  it('keeps a symptom and a treatment of a later release', async () => {
    const log = buildFoodLog({
      reaction: 'mild',
      symptoms: ['hiccups' as SymptomId],
      treatments: ['cool_bath' as TreatmentId],
    });

    const logs = await editMeal([log], (draft) => ({
      symptoms: [...draft.symptoms, 'pruritic_rash'],
      treatments: [...draft.treatments, 'doctor_call'],
    }));

    expect(logs).toMatchObject([
      { symptoms: ['hiccups', 'pruritic_rash'], treatments: ['cool_bath', 'doctor_call'] },
    ]);
  });

  it('removes a mistaken reaction and its marks, and keeps the meal', async () => {
    const logs = [
      { ...eggLog, ...HIVES, reactionNote: 'Red cheeks' },
      { ...pearLog, isRuledOut: true },
    ];

    expect(await editMeal(logs, EMPTY_REACTION_DRAFT)).toMatchObject(
      Array(2).fill({ ...NO_REACTION, isRuledOut: false }),
    );
  });

  it.each([
    ['a second body system', addSymptom('single_vomiting'), 'urgent'],
    ['a second skin symptom', addSymptom('eyelid_swelling'), 'moderate'],
    ['a duration', { durationMinutes: 30 }, null],
  ])('follows %s with its notice', async (_, edit, notice) => {
    const session = await createTwinSession(hivesLogs);

    expect(await editLogs(session, hivesLogs, edit)).toMatchObject({ notice });
  });
});

import type {
  AllergenAction,
  AllergenConfirmation,
  AllergenRejection,
} from '@/domain/allergens/allergenActions';
import type { AllergenId, AllergenState, FoodLog } from '@/lib/types';
import {
  performAllergenAction,
  type AllergenActionRequest,
  type AllergenActionResult,
} from '@/services/allergenActionService';
import { getAllergenStep } from '@/services/allergenService';
import { getDoctorReport } from '@/services/reportService';
import { acceptConfirmation, declineConfirmation } from '@tests/support/confirmations';
import { BABY_ID, buildFoodLog, buildProgress, NOW, TODAY } from '@tests/support/factories';
import { createSeededSession, type SessionSeed } from '@tests/support/seededSession';
import { setTimeZone } from '@tests/support/timeZone';

type Outcome = AllergenActionResult & {
  confirmations: AllergenConfirmation[];
  state?: AllergenState;
};

/** Performs the action, accepting and recording each confirmation. */
async function runAction(
  action: AllergenAction,
  allergenId: AllergenId,
  seed: SessionSeed,
): Promise<Outcome> {
  const session = await createSeededSession(seed);
  const confirmAction = jest.fn((_confirmation: AllergenConfirmation) => Promise.resolve(true));
  const request = { babyId: BABY_ID, allergenId, action };
  const result = await performAllergenAction(session, request, confirmAction, NOW);
  const step = await getAllergenStep(session, BABY_ID, allergenId, TODAY);
  const confirmations = confirmAction.mock.calls.map(([confirmation]) => confirmation);
  return { ...result, confirmations, state: step?.state };
}

function buildEggLog(dayOfMonth: number, overrides: Partial<FoodLog> = {}): FoodLog {
  return buildFoodLog({
    foodId: 'egg',
    eatenAt: `2027-01-0${dayOfMonth}T12:00:00.000Z`,
    ...overrides,
  });
}

function introduceEgg(foodLogs: FoodLog[]): Promise<Outcome> {
  return runAction('introduce', 'egg', { foodLogs, progress: [buildProgress()] });
}

const severeEggLog = buildEggLog(4, { reaction: 'severe' });

describe('start', () => {
  it('puts the allergen in progress', async () => {
    expect(await runAction('start', 'egg', {})).toEqual({
      status: 'done',
      confirmations: [],
      state: 'in_progress',
    });
  });

  it.each<[AllergenRejection, SessionSeed]>([
    [{ reason: 'another_in_progress', allergenId: 'egg' }, { progress: [buildProgress()] }],
    [{ reason: 'wrong_state', state: 'avoid' }, { baby: { knownAllergenIds: ['peanut'] } }],
    [{ reason: 'not_ready' }, { baby: { birthDate: '2026-10-01' } }],
  ])('is refused with %j', async (rejection, seed) => {
    expect(await runAction('start', 'peanut', seed)).toMatchObject({
      status: 'refused',
      rejection,
    });
  });

  it.each<[string, SessionSeed, AllergenConfirmation[]]>([
    ['severe eczema', { baby: { eczemaSeverity: 'severe' } }, ['peanut_risk']],
    ['an egg allergy', { baby: { knownAllergenIds: ['egg'] } }, ['peanut_risk']],
    ['egg paused by a reaction', { foodLogs: [severeEggLog] }, ['peanut_risk']],
    ['egg paused by hand', { progress: [buildProgress({ state: 'paused' })] }, []],
    ['mild eczema', { baby: { eczemaSeverity: 'mild' } }, []],
    ['an age of 5 months', { baby: { birthDate: '2026-08-01' } }, ['below_min_age']],
  ])('of peanut with %s', async (_description, seed, confirmations) => {
    expect(await runAction('start', 'peanut', seed)).toMatchObject({
      confirmations,
      state: 'in_progress',
    });
  });

  it('asks about the doctor after a mild reaction', async () => {
    const foodLogs = [buildEggLog(4, { reaction: 'mild' })];

    expect(await runAction('start', 'egg', { foodLogs })).toMatchObject({
      confirmations: ['mild_reaction'],
    });
  });
});

describe('introduce', () => {
  it('succeeds after clean logs on two days', async () => {
    expect(await introduceEgg([buildEggLog(4), buildEggLog(5)])).toEqual({
      status: 'done',
      confirmations: [],
      state: 'introduced',
    });
  });

  it.each<[string, FoodLog[]]>([
    ['one log', [buildEggLog(4)]],
    ['two logs on one day', [buildEggLog(4), buildEggLog(4)]],
    ['nothing eaten on the second day', [buildEggLog(4), buildEggLog(5, { amount: 'none' })]],
  ])('needs one more day after %s', async (_description, foodLogs) => {
    expect(await introduceEgg(foodLogs)).toMatchObject({
      rejection: { reason: 'more_days_needed', remainingDayCount: 1 },
      state: 'in_progress',
    });
  });

  it('counts 09:00 and 21:50 in New York as one day, also in Paris', async () => {
    setTimeZone('Europe/Paris');
    const foodLogs = ['2027-01-04T14:00:00.000Z', '2027-01-05T02:50:00.000Z'].map((eatenAt) =>
      buildEggLog(4, { eatenAt, utcOffsetMinutes: -300 }),
    );

    expect(await introduceEgg(foodLogs)).toMatchObject({ status: 'refused' });
  });

  it('counts yogurt and cheese as two days of milk', async () => {
    const outcome = await runAction('introduce', 'milk', {
      foodLogs: [
        buildFoodLog({ foodId: 'yogurt', eatenAt: '2027-01-04T12:00:00.000Z' }),
        buildFoodLog({ foodId: 'cheddar' }),
      ],
      progress: [buildProgress({ allergenId: 'milk' })],
    });

    expect(outcome.state).toBe('introduced');
  });

  it('counts only logs after the last moderate or severe reaction', async () => {
    const outcome = await runAction('introduce', 'egg', {
      foodLogs: [buildEggLog(2), buildEggLog(3), severeEggLog, buildEggLog(8)],
      progress: [
        buildProgress({ acknowledgedReactions: [{ logId: severeEggLog.id, reaction: 'severe' }] }),
      ],
    });

    expect(outcome).toMatchObject({ rejection: { remainingDayCount: 1 } });
  });

  it('does not count a log eaten before the onset of a delayed reaction', async () => {
    const delayedLog = { ...severeEggLog, reactionOnsetAt: '2027-01-06T08:00:00.000Z' };
    const outcome = await runAction('introduce', 'egg', {
      foodLogs: [delayedLog, buildEggLog(5), buildEggLog(8)],
      progress: [
        buildProgress({ acknowledgedReactions: [{ logId: delayedLog.id, reaction: 'severe' }] }),
      ],
    });

    expect(outcome).toMatchObject({ rejection: { remainingDayCount: 1 } });
  });

  it('asks about the doctor when a counted log was mild', async () => {
    expect(
      await introduceEgg([buildEggLog(4, { reaction: 'mild' }), buildEggLog(5)]),
    ).toMatchObject({ confirmations: ['mild_reaction'], state: 'introduced' });
  });

  it('asks about the doctor after a mild reaction with nothing eaten', async () => {
    const mildLog = buildEggLog(6, { reaction: 'mild', amount: 'none' });

    expect(await introduceEgg([buildEggLog(4), buildEggLog(5), mildLog])).toMatchObject({
      confirmations: ['mild_reaction'],
    });
  });
});

describe('pause and resume', () => {
  const pauseRequest: AllergenActionRequest = {
    babyId: BABY_ID,
    allergenId: 'egg',
    action: 'pause',
  };

  it('pauses the allergen in progress', async () => {
    expect((await runAction('pause', 'egg', { progress: [buildProgress()] })).state).toBe('paused');
  });

  it('asks before pausing an introduced allergen', async () => {
    const progress = [buildProgress({ state: 'introduced' })];

    expect(await runAction('pause', 'egg', { progress })).toMatchObject({
      confirmations: ['ends_introduced'],
      state: 'paused',
    });
  });

  it('resumes a pause by hand without the doctor', async () => {
    const progress = [buildProgress({ state: 'paused' })];

    expect(await runAction('resume', 'egg', { progress })).toMatchObject({
      confirmations: [],
      state: 'in_progress',
    });
  });

  it('leaves a pause after a reaction to the doctor’s visit', async () => {
    expect(await runAction('resume', 'egg', { foodLogs: [severeEggLog] })).toMatchObject({
      rejection: { reason: 'doctor_visit_needed' },
      state: 'paused',
    });
  });

  it('keeps the introduction date through a pause, a resume and a second introduction', async () => {
    const introducedAt = '2027-01-05T18:00:00.000Z';
    const session = await createSeededSession({
      foodLogs: [buildEggLog(4), buildEggLog(5)],
      progress: [buildProgress({ state: 'introduced', introducedAt })],
    });

    for (const action of ['pause', 'resume', 'introduce'] as const) {
      await performAllergenAction(session, { ...pauseRequest, action }, acceptConfirmation, NOW);
    }

    const { allergens } = await getDoctorReport(session, BABY_ID, TODAY);
    expect(allergens[0]).toMatchObject({ allergenId: 'egg', state: 'introduced', introducedAt });
  });

  it('resumes only one allergen at a time', async () => {
    const seed = {
      progress: [buildProgress({ state: 'paused' }), buildProgress({ allergenId: 'milk' })],
    };

    expect(await runAction('resume', 'egg', seed)).toMatchObject({
      rejection: { reason: 'another_in_progress', allergenId: 'milk' },
      state: 'paused',
    });
  });

  it('stays introduced when the confirmation is declined', async () => {
    const session = await createSeededSession({
      progress: [buildProgress({ state: 'introduced' })],
    });

    await performAllergenAction(session, pauseRequest, declineConfirmation, NOW);

    expect((await getAllergenStep(session, BABY_ID, 'egg', TODAY))?.state).toBe('introduced');
  });
});

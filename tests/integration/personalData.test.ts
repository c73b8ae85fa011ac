import { setDisplayName, setTipNotifications } from '@/services/accountService';
import { listFavoriteRecipeIds, setFavorite } from '@/services/favoriteService';
import {
  askQuestion,
  discardQuestion,
  listQuestions,
  retryQuestion,
} from '@/services/questionService';
import { getSyncStatus } from '@/services/syncStatusService';
import { BABY_ID, buildBaby, buildFoodLog, NOW } from '@tests/support/factories';
import { getOnlyItem } from '@tests/support/getOnlyItem';
import {
  dropResponse,
  respondWithError,
  runInFlight,
  sendRequest,
} from '@tests/support/testNetwork';
import { createDevice, createDevicePair, executeServerSql, signInAgain } from './devices';

async function createDeviceWithQuestion() {
  const device = await createDevice().signIn();
  await askQuestion(device.session, { babyId: null, text: 'When can she have honey?' }, NOW);
  return { device, question: getOnlyItem(await listQuestions(device.session)) };
}

describe('account settings', () => {
  it('sends changes made offline, also after a restart', async () => {
    const device = await createDevice().signIn();
    await setDisplayName(device.session, 'Sam');
    await setTipNotifications(device.session, true);

    await device.restart();
    const restoredUser = device.session.user;
    await device.sync('full');

    const expectedSettings = { displayName: 'Sam', tipNotifications: true };
    expect(restoredUser).toMatchObject(expectedSettings);
    expect((await signInAgain(device)).session.user).toMatchObject(expectedSettings);
    expect(await getSyncStatus(device.session)).toMatchObject({ pendingCount: 0 });
  });

  it('keeps a change made while another is in flight', async () => {
    const device = await createDevice().signIn();
    await setTipNotifications(device.session, true);
    device.network.intercept(
      'PATCH /account',
      runInFlight(() => setTipNotifications(device.session, false)),
    );

    await device.sync('full');

    expect(device.session.user.tipNotifications).toBe(false);
    expect(await getSyncStatus(device.session)).toMatchObject({ pendingCount: 1 });
  });
});

describe('favorites', () => {
  it('syncs an addition and a removal to another device', async () => {
    const { first, second } = await createDevicePair();
    await setFavorite(first.session, 'porridge', true, NOW);
    await setFavorite(first.session, 'omelet', true, NOW);
    for (const device of [first, second]) await device.sync('full');

    await setFavorite(second.session, 'porridge', false, NOW);
    for (const device of [second, first]) await device.sync('full');

    expect(await listFavoriteRecipeIds(first.session)).toEqual(['omelet']);
    expect(await listFavoriteRecipeIds(second.session)).toEqual(['omelet']);
  });

  it('keeps a removal made while the addition is in flight', async () => {
    const device = await createDevice().signIn();
    await setFavorite(device.session, 'porridge', true, NOW);
    device.network.intercept(
      'PUT /favorites',
      runInFlight(() => setFavorite(device.session, 'porridge', false, NOW)),
    );

    await device.sync('full');

    expect(await listFavoriteRecipeIds(device.session)).toEqual([]);
  });
});

describe('questions', () => {
  it('sends the baby’s allergies, pauses, eczema and diet, and then keeps no copy', async () => {
    const device = await createDevice().signIn();
    await device.save({
      babies: [
        buildBaby({ knownAllergenIds: ['milk'], eczemaSeverity: 'severe', diet: 'vegetarian' }),
      ],
      foodLogs: [buildFoodLog({ foodId: 'egg', reaction: 'moderate', symptoms: [] })],
    });
    await device.sync('full');
    await askQuestion(device.session, { babyId: BABY_ID, text: 'What can she eat now?' }, NOW);
    let sentBody: unknown;
    device.network.intercept('POST /questions', (config) => {
      sentBody = JSON.parse(config.data);
      return sendRequest(config);
    });

    await device.sync('full');

    expect(sentBody).toMatchObject({
      babySummary: {
        eczemaSeverity: 'severe',
        diet: 'vegetarian',
        exclusions: [
          { name: 'Milk', cause: 'allergy' },
          { name: 'Egg', cause: 'paused' },
        ],
      },
    });
    const question = getOnlyItem(await listQuestions(device.session));
    expect([question.status, question.babySummary]).toEqual(['waiting', undefined]);
  });

  it('is waiting once sent, and answered once staff reply', async () => {
    const { device, question } = await createDeviceWithQuestion();
    await device.sync('full');
    const sentQuestions = await listQuestions(device.session);

    await executeServerSql(
      `UPDATE questions
       SET answer = 'At 12 months.', answered_by_role = 'dietitian', answered_at = now()
       WHERE id = $1`,
      [question.id],
    );
    await device.sync('full');

    expect(sentQuestions).toMatchObject([{ status: 'waiting' }]);
    expect(await listQuestions(device.session)).toMatchObject([
      { status: 'answered', answer: 'At 12 months.', answeredByRole: 'dietitian' },
    ]);
  });

  it.each([
    ['a lost response', dropResponse],
    ['a 429', respondWithError(429)],
  ])('is stored once after %s', async (_fault, adapter) => {
    const { device } = await createDeviceWithQuestion();
    device.network.intercept('POST /questions', adapter);
    await expect(device.sync('full')).rejects.toMatchObject({ name: 'ApiError' });

    await device.sync('full');

    expect(await listQuestions(device.session)).toMatchObject([{ status: 'waiting' }]);
  });

  it.each([
    ['retried', retryQuestion, [{ status: 'waiting' }]],
    ['discarded', discardQuestion, []],
  ])('fails on a rejection, and can then be %s', async (_name, resolveFailure, expected) => {
    const { device, question } = await createDeviceWithQuestion();
    device.network.intercept('POST /questions', respondWithError(400));
    await device.sync('full');
    const rejectedQuestions = await listQuestions(device.session);

    await resolveFailure(device.session, question.id);
    await device.sync('full');

    expect(rejectedQuestions).toEqual([{ ...question, status: 'failed' }]);
    expect(await listQuestions(device.session)).toMatchObject(expected);
  });
});

import { setDisplayName } from '@/services/accountService';
import { createBaby } from '@/services/babyService';
import { saveCustomFood } from '@/services/catalogService';
import { openMealDraft, saveMeal } from '@/services/mealService';
import { askQuestion, listQuestions } from '@/services/questionService';
import { acceptConfirmation } from '@tests/support/confirmations';
import { buildBaby, buildCustomFood, NOW } from '@tests/support/factories';
import { listStoredRecords } from '@tests/support/storedRecords';
import { createDevice, signInAgain } from './devices';

describe.each([
  ['a NUL character', 'Pasted\0 from a PDF', 'Pasted from a PDF'],
  ['a lone surrogate', 'Half an emoji \uD83E', 'Half an emoji'],
  ['emoji and other scripts', '🥜 2% حمص 豆腐 ?#', '🥜 2% حمص 豆腐 ?#'],
])('text with %s', (_description, input, expected) => {
  it('reaches a second device in a baby, a custom food and a note', async () => {
    const device = await createDevice().signIn();
    const baby = await createBaby(device.session, buildBaby({ name: input }), NOW);
    const foodId = await saveCustomFood(device.session, buildCustomFood({ name: input }), NOW);
    const draft = await openMealDraft(device.session, { babyId: baby.id, foodIds: [foodId] }, NOW);
    await saveMeal(device.session, { ...draft, note: input }, acceptConfirmation, NOW);

    await device.sync();

    const { session } = await signInAgain(device);
    expect(await listStoredRecords(session, 'babies')).toMatchObject([{ name: expected }]);
    expect(await listStoredRecords(session, 'customFoods')).toMatchObject([{ name: expected }]);
    expect(await listStoredRecords(session, 'foodLogs')).toMatchObject([
      { foodId, note: expected },
    ]);
  });

  it('is accepted in a display name and a question', async () => {
    const device = await createDevice().signIn();
    await setDisplayName(device.session, input);
    await askQuestion(device.session, { babyId: null, text: input }, NOW);

    await device.sync('personal');

    expect(device.session.user.displayName).toBe(expected);
    expect(await listQuestions(device.session)).toMatchObject([
      { text: expected, status: 'waiting' },
    ]);
  });
});

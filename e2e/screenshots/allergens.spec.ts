import { buildFoodLog, buildProgress } from '@tests/support/factories';
import { createAccount, createDemoAccount, getPastDate, getPastInstant } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { captureScreen, captureSection } from '../support/screenshots';

test('allergen timeline and a step in progress', async ({ phone }) => {
  await phone.signIn(await createDemoAccount());
  await phone.tap('tab', 'Allergens');
  await expect(phone.getByText('4 of 9')).toBeVisible();
  await captureScreen(phone, 'allergens');

  await phone.tapButton(/^Fish, In progress/);
  await expect(phone.getByText('Log fish')).toBeVisible();
  await captureScreen(phone, 'allergen-in-progress');
  await captureSection(phone, 'allergen-guide', 'How to introduce it');
  await captureSection(phone, 'allergen-foods', 'Foods that contain it');
  await phone.tapButton('Log fish');
  await captureScreen(phone, 'allergen-food-choice');
  await phone.tapButton('Close');
  await phone.tapButton('Mark introduced');
  await expect(phone.getByText('1 more day needed')).toBeVisible();
  await captureScreen(phone, 'allergen-more-days');
});

test('allergen steps that are not in progress', async ({ phone }) => {
  await phone.signIn(await createDemoAccount());
  await phone.tap('tab', 'Allergens');

  await phone.tapButton(/^Egg, Introduced/);
  await expect(phone.getByText('Log egg')).toBeVisible();
  await captureScreen(phone, 'allergen-introduced');
  await phone.tapButton('Pause');
  await phone.tapButton('Pause it');
  await expect(phone.getByText('Taking a break')).toBeVisible();
  await captureScreen(phone, 'allergen-paused-by-hand');
  await phone.tapButton('Back');

  await phone.tapButton(/^Sesame, Avoid/);
  await expect(phone.getByText('Edit known allergies')).toBeVisible();
  await captureScreen(phone, 'allergen-avoid');
  await phone.tapButton('Back');

  await phone.tapButton(/^Soy, Not started/);
  await expect(phone.getByText('How to introduce it')).toBeVisible();
  await captureScreen(phone, 'allergen-not-started');
  await phone.tapButton('Start');
  await expect(phone.getByText('finish or pause')).toBeVisible();
  await captureScreen(phone, 'allergen-blocked');
});

test('allergen steps after a reaction to egg', async ({ phone }) => {
  const reactionLog = buildFoodLog({
    foodId: 'egg',
    eatenAt: getPastInstant({ days: 3 }),
    reaction: 'moderate',
    symptoms: ['localized_urticaria'],
  });
  await phone.signIn(await createAccount({ foodLogs: [reactionLog] }));
  await phone.tap('tab', 'Allergens');

  await phone.tapButton(/^Peanut, /);
  await expect(phone.getByText('How to introduce it')).toBeVisible();
  await captureScreen(phone, 'allergen-peanut-risk');
  await phone.tapButton('Start');
  await expect(phone.getByText('Our doctor agreed')).toBeVisible();
  await captureScreen(phone, 'allergen-peanut-confirmation');
  await phone.tapButton('Not yet');
  await phone.tapButton('Back');

  await phone.tapButton(/^Egg, Paused/);
  await expect(phone.getByText('Paused after a reaction')).toBeVisible();
  await captureScreen(phone, 'allergen-paused');
  await phone.tapButton('Resume');
  await phone.tap('radio', 'Cleared');
  await phone.tapButton('Save');
  await phone.tapButton('Yes, our doctor agreed');
  await expect(phone.getByText('Log egg')).toBeVisible();
  await captureScreen(phone, 'allergen-resumed');
});

test('allergens that are due again', async ({ phone }) => {
  const eatenAt = getPastInstant({ days: 9 });
  const foodLogs = [
    buildFoodLog({ foodId: 'egg', eatenAt }),
    buildFoodLog({ foodId: 'tahini', eatenAt, reaction: 'mild' }),
  ];
  const progress = [
    buildProgress({ allergenId: 'egg', state: 'introduced' }),
    buildProgress({ allergenId: 'sesame', state: 'introduced' }),
  ];
  await phone.signIn(await createAccount({ foodLogs, progress }));
  await captureSection(phone, 'dashboard-reoffer', 'It’s been a little while');

  await phone.tap('tab', 'Allergens');
  await expect(phone.getByText('2 of 9')).toBeVisible();
  await captureScreen(phone, 'allergens-reoffer');
  await phone.tapButton(/^Sesame, /);
  await expect(phone.getByText('Hold off for now')).toBeVisible();
  await captureScreen(phone, 'allergen-mild-reaction');
});

test('allergens under 4 months', async ({ phone }) => {
  await phone.signIn(await createAccount({ baby: { birthDate: getPastDate({ months: 3 }) } }));
  await phone.tap('tab', 'Allergens');
  await expect(phone.getByText('0 of 9')).toBeVisible();
  await captureScreen(phone, 'allergens-not-ready');

  await phone.tapButton(/^Egg, /);
  await phone.tapButton('Start');
  await expect(phone.getByText('It’s too early')).toBeVisible();
  await captureScreen(phone, 'allergen-too-early');
});

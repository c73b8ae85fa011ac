import { randomUUID } from 'node:crypto';
import { buildBaby, buildFoodLog } from '@tests/support/factories';
import { createAccount, createDemoAccount, getPastInstant } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/phone';
import { captureElement, captureScreen } from '../support/screenshots';

async function openReportSheet(phone: Phone, babyName: string): Promise<void> {
  const eggLog = buildFoodLog({ foodId: 'egg', eatenAt: getPastInstant({ minutes: 90 }) });
  const bananaLog = buildFoodLog({ mealId: eggLog.mealId, eatenAt: eggLog.eatenAt });
  await phone.signIn(
    await createAccount({ baby: { name: babyName }, foodLogs: [eggLog, bananaLog] }),
  );
  await phone.tapButton('See timeline');
  await phone.tapButton('Report a reaction');
  await phone.tapButton(/^Banana and Egg/);
}

test('reaction history and recent meals', async ({ phone }) => {
  await phone.signIn(await createDemoAccount());
  await phone.tapButton('Reactions');
  await expect(phone.getByText('About reactions to tree nuts')).toBeVisible();
  await captureScreen(phone, 'reactions');
  await phone.tapButton('Report a reaction');
  await expect(phone.getByText('eat before it?')).toBeVisible();
  await captureScreen(phone, 'reaction-meals');
});

test('no reactions and no recent meals', async ({ phone }) => {
  await phone.signIn(await createAccount());
  await phone.tapButton('Reactions');
  await expect(phone.getByText('No reactions logged')).toBeVisible();
  await captureScreen(phone, 'reactions-empty');
  await phone.tapButton('Report a reaction');
  await expect(phone.getByText('No recent meals')).toBeVisible();
  await captureScreen(phone, 'reaction-meals-empty');
});

test('recent meals of twins', async ({ phone }) => {
  const babies = [
    buildBaby(),
    buildBaby({ id: randomUUID(), name: 'Marie-Charlotte Anne Joséphine' }),
  ];
  const foodLogs = [buildFoodLog({ eatenAt: getPastInstant({ minutes: 90 }) })];
  await phone.signIn(await createAccount({ babies, foodLogs }));
  await phone.tapButton('Reactions');
  await phone.tapButton('Report a reaction');
  await expect(phone.getByText('Who reacted?')).toBeVisible();
  await captureScreen(phone, 'reaction-meals-twins');
});

test('severe reaction', async ({ phone }) => {
  await openReportSheet(phone, 'Léa');
  await captureScreen(phone, 'reaction-report');

  await phone.tapButton('Save');
  await captureScreen(phone, 'reaction-report-error');

  await phone.tapButton('Tummy');
  await phone.tap('checkbox', 'Vomiting again and again');
  await captureScreen(phone, 'reaction-report-severe');

  await phone.tapButton('Tummy');
  await phone.tap('checkbox', 'Banana');
  await phone.tapButton('When it started');
  await phone.tap('radio', '30 min later');
  await captureElement(phone, 'reaction-onset', phone.getByRole('radio', '30 min later'));

  await phone.tapButton('How long it lasted');
  await phone.tap('radio', '1 hr');
  await phone.tapButton('What was given or done');
  await phone.tap('checkbox', 'Called the doctor');
  await captureElement(
    phone,
    'reaction-treatments',
    phone.getByRole('checkbox', 'Called the doctor'),
  );

  await phone.tapButton('Reaction note');
  await phone.fillField('Anything else for the doctor?', 'Three times, then slept.');
  await captureElement(phone, 'reaction-note', phone.getByRole('textbox', /^Anything else/));

  await phone.tapButton('Save');
  await expect(phone.getByText('Your log is saved.')).toBeVisible();
  await captureElement(phone, 'urgent-notice-paused', phone.getByText('Spoonlet can’t diagnose'));
  await phone.tapButton(/^Add to Léa’s reaction/);
  await expect(phone.getByText('Ruled out: Banana')).toBeVisible();
  await captureScreen(phone, 'reactions-severe');

  await phone.tapButton('Edit reaction to Egg');
  await expect(phone.getByRole('button', 'Save')).toBeInViewport();
  await captureScreen(phone, 'reaction-edit');
  await phone.tapButton('Remove this reaction');
  await captureScreen(phone, 'reaction-removal');
});

test('moderate reaction', async ({ phone }) => {
  await openReportSheet(phone, 'Marie-Charlotte Anne Joséphine');
  await phone.tap('checkbox', 'Puffy eyes');
  await phone.tapButton('Save');
  await expect(phone.getByText('Your log is saved.')).toBeVisible();
  await captureScreen(phone, 'reaction-moderate');
});

test('health info', async ({ phone }) => {
  await phone.signIn(await createAccount());
  await phone.tapButton(/^Allergen step/);
  await phone.goOffline();
  await phone.tapButton('About reactions to egg');
  await expect(phone.getByText('needs a connection')).toBeVisible();
  await captureScreen(phone, 'health-info-offline');

  await phone.tapButton('Back');
  await phone.goOnline();
  await phone.tapButton('About reactions to egg');
  await expect(phone.getByRole('heading', 'About egg allergy')).toBeVisible();
  await captureScreen(phone, 'health-info');
  await captureElement(phone, 'health-info-source', phone.getByText('Spoonlet can’t diagnose'));
});

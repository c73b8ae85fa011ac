import { randomUUID } from 'node:crypto';
import { buildBaby, buildFoodLog } from '@tests/support/factories';
import { buildPlannedMeal } from '@tests/support/planRecords';
import {
  createAccount,
  createAuthorizedClient,
  createDemoAccount,
  fetchCredentials,
  getPastDate,
  getPastInstant,
} from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { logFood } from '../support/logSheet';
import { createToddlerAccount, planWeekFromToday, selectPlanDay } from '../support/plans';
import { captureScreen, captureSection } from '../support/screenshots';

test('the week and its sheets', async ({ phone }) => {
  await phone.signIn(await createDemoAccount());
  await phone.tapButton(/^Avocado with a taste of salmon/);
  await captureScreen(phone, 'plan-serving');
  await phone.tapButton('Close');
  await phone.tapButton('This week');
  await selectPlanDay(phone, 2);
  await captureScreen(phone, 'plan');

  await phone.tapButton('Swap dinner');
  await captureScreen(phone, 'plan-swap');
  await phone.fillField('Search foods, dishes and recipes', 'almond');
  await captureScreen(phone, 'plan-search');
  await phone.tapButton('Clear search');
  await phone.tapButton('Add a side');
  await captureScreen(phone, 'plan-side');
  await phone.tapButton('Close');
  await phone.tapButton('Move');
  await captureScreen(phone, 'plan-move');
  await phone.tapButton('Close');
  await phone.tapButton('Add a meal');
  await captureScreen(phone, 'plan-add-meal');
  await phone.tapButton('Close');
  await phone.tapButton('Plan settings');
  await captureScreen(phone, 'plan-settings');
  await phone.tapButton('Close');

  await phone.tapButton(/Lunch · /);
  await phone.tapButton('Add to plan');
  await captureScreen(phone, 'plan-add-recipe');
});

test('marked meals', async ({ phone }) => {
  await phone.signIn(await createDemoAccount());
  await logFood(phone, { foodName: 'Red lentils', reaction: 'moderate' });
  await phone.page.goBack();
  await expect(phone.getByRole('button', 'Replace them')).toBeVisible();
  await captureScreen(phone, 'dashboard-marked-meals');
  await phone.tapButton('This week');
  await captureScreen(phone, 'plan-marked-meals');
});

test('a toddler’s week', async ({ phone }) => {
  await phone.signIn(await createToddlerAccount());
  await planWeekFromToday(phone);
  await captureScreen(phone, 'dashboard-planned');
  await phone.tapButton('This week');
  await captureSection(phone, 'plan-actions', 'Allergens this week');
  await phone.tapButton(/^Clear/);
  await captureScreen(phone, 'plan-empty');
});

test('siblings, and the questions before a plan', async ({ phone }) => {
  const birthDate = getPastDate({ months: 5 });
  const babies = [
    buildBaby({ birthDate }),
    buildBaby({ id: randomUUID(), name: 'Noé', birthDate: getPastDate({ months: 20 }) }),
  ];
  await phone.signIn(await createAccount({ babies }));
  await phone.tapButton('Plan my week');
  await phone.tap('radio', 'Noé');
  await captureScreen(phone, 'plan-tried-question');
  await phone.tap('radio', 'Léa');
  await captureScreen(phone, 'plan-readiness');
  await phone.tapButton(/^I see all three/);
  await expect(phone.getByRole('button', 'Swap lunch')).toBeVisible();
  await captureScreen(phone, 'plan-first-week');
});

test('Today after a first taste', async ({ phone }) => {
  const log = buildFoodLog({
    foodId: 'egg',
    eatenAt: getPastInstant({ minutes: 1 }),
    utcOffsetMinutes: -new Date().getTimezoneOffset(),
  });
  await phone.signIn(await createAccount({ foodLogs: [log] }));
  await expect(phone.getByRole('button', 'Report a reaction')).toBeVisible();
  await captureScreen(phone, 'dashboard-first-taste');
  await phone.tapButton(/^A day at this age/);
  await captureScreen(phone, 'dashboard-daily-amounts');
});

test('a meal of several new foods, which a partner removes', async ({ phone }) => {
  const meal = buildPlannedMeal({
    date: getPastDate({ days: 0 }),
    slot: 'dinner',
    foodIds: ['avocado', 'banana', 'pear'],
    isChosen: true,
  });
  const email = await createAccount({ plannedMeals: [meal] });
  await phone.signIn(email);
  await phone.tapButton('This week');
  await expect(phone.getByRole('button', 'Swap dinner')).toBeVisible();
  await expect(phone.getByText('Several foods are new on this day')).toBeVisible();
  await captureScreen(phone, 'plan-new-food-caution');

  await phone.tapButton(/^Avocado/);
  await phone.goOffline();
  const credentials = await fetchCredentials(email);
  const updatedAt = new Date().toISOString();
  await createAuthorizedClient(credentials).put('/plannedmeals', {
    body: {
      householdId: credentials.user.householdId,
      items: [{ ...meal, updatedAt, deleted: true, baseRevision: null }],
    },
  });
  await phone.goOnline();
  await expect(phone.getByText('This meal is no longer in the plan.')).toBeVisible();
  await captureScreen(phone, 'plan-serving-removed');
});

import type { Route } from '@playwright/test';
import { subDays } from 'date-fns/subDays';
import { createAccount } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { addSubscription } from '../support/households';
import type { Phone } from '../support/phone';
import { fulfillWithError } from '../support/responses';
import { captureScreen } from '../support/screenshots';

async function captureState(phone: Phone, expectedText: string, name: string): Promise<void> {
  await expect(phone.getByText(expectedText)).toBeVisible();
  await captureScreen(phone, name);
}

async function purchasePlan(phone: Phone, outcome: 'Succeed' | 'Cancel' | 'Fail'): Promise<void> {
  await phone.tapButton(/^Subscribe for/);
  await phone.tapButton(outcome);
}

test.describe('free account', () => {
  test.beforeEach(async ({ phone }) => {
    await phone.signIn(await createAccount());
    await phone.tapButton('Profile');
  });

  test('paywall and its failures', async ({ phone }) => {
    await phone.goOffline();
    await phone.tapButton(/^Free plan/);
    await captureState(phone, 'We can’t reach the store', 'paywall-unreachable');

    await phone.goOnline();
    await phone.tapButton('Try again');
    await captureState(phone, 'Save 44%', 'paywall');

    await purchasePlan(phone, 'Cancel');
    await captureState(phone, 'Purchase canceled', 'paywall-canceled');

    await purchasePlan(phone, 'Fail');
    await captureState(phone, 'didn’t go through', 'paywall-failed');

    await phone.tapButton('Restore purchases');
    await captureState(phone, 'no active subscription', 'paywall-nothing-to-restore');

    await phone.goOffline();
    await phone.tapButton(/^Subscribe for/);
    await captureState(phone, 'We can’t reach Spoonlet', 'paywall-server-unreachable');
    await phone.goOnline();

    const refusal = { code: 'receipt_already_used', message: 'receipt belongs to another account' };
    await phone.page.route('**/entitlement', (route) =>
      route.request().method() === 'POST'
        ? fulfillWithError(route, 409, refusal)
        : route.fallback(),
    );
    await purchasePlan(phone, 'Succeed');
    await captureState(phone, 'another Spoonlet account', 'paywall-receipt-used');
  });

  test('purchase', async ({ phone }) => {
    await phone.tapButton(/^Free plan/);
    await phone.tapButton(/^Subscribe for/);
    await expect(phone.getByText('Sandbox store')).toBeVisible();
    await phone.goOffline();
    await phone.tapButton('Succeed');
    await captureState(phone, 'Your purchase is saved', 'paywall-unconfirmed');

    const recipesRoute = new Promise<Route>((resolve) => {
      void phone.page.route('**/content/recipes*', resolve, { times: 1 });
    });
    await phone.goOnline();
    await captureState(phone, 'Opening Premium', 'paywall-confirming');

    await (await recipesRoute).continue();
    await captureState(phone, 'Active until', 'profile-premium');

    await phone.launchApp('/paywall');
    await captureState(phone, 'You already have Premium', 'paywall-already-premium');
  });
});

test('expired subscription, and a store without offers', async ({ phone }) => {
  const email = await createAccount();
  await addSubscription(email, subDays(new Date(), 3));
  await phone.signIn(email);
  await phone.tapButton('Profile');
  await captureState(phone, 'Premium has ended', 'profile-expired');

  await phone.tapButton('Manage or cancel subscription');
  await phone.tapButton('Block offers');
  await phone.tapButton(/^Premium has ended/);
  await expect(phone.getByRole('progressbar', 'Loading prices')).toBeVisible();
  await captureScreen(phone, 'paywall-loading');

  await phone.tapButton('Close');
  await phone.tapButton('Manage or cancel subscription');
  await phone.tapButton('Remove offers');
  await phone.tapButton(/^Premium has ended/);
  await captureState(phone, 'Purchases aren’t available', 'paywall-unavailable');
});

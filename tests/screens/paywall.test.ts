import { act, screen, within } from '@testing-library/react-native';
import type { Billing } from '@/platform/types';
import { EMPTY_OVERVIEW, ONLINE_ROUTES } from '@tests/support/accountFixtures';
import { enterForeground } from '@tests/support/appState';
import { buildRecipe } from '@tests/support/factories';
import { tapButton, tapByRole } from '@tests/support/gestures';
import { renderApp } from '@tests/support/renderApp';
import { dropRequest, respondWithError, respondWithJson } from '@tests/support/testNetwork';

const PAYWALL_PATH = '/paywall?next=/recipes/porridge';
const RECIPE_STEP = 'Simmer the oats in the water until soft.';
const EXPIRES_AT = '2028-01-09T12:00:00.000Z';
const PREMIUM_RECIPE = buildRecipe({ premium: true });
const PREMIUM_ENTITLEMENT = {
  entitlement: 'premium',
  entitlementExpiresAt: EXPIRES_AT,
  isPurchaser: true,
};
const PREMIUM_RESPONSE = respondWithJson(PREMIUM_ENTITLEMENT);

/** What the server answers once it has accepted a receipt. */
const PREMIUM_ROUTES = {
  'GET /entitlement': PREMIUM_RESPONSE,
  'GET /overview': respondWithJson({
    ...EMPTY_OVERVIEW,
    entitlement: PREMIUM_ENTITLEMENT,
    contentCursors: { ...EMPTY_OVERVIEW.contentCursors, recipes: '2' },
  }),
  'GET /content/recipes': respondWithJson({ items: [PREMIUM_RECIPE], removedIds: [], cursor: '2' }),
};

function createBilling() {
  const billing: Billing = {
    getOffers: jest.fn().mockResolvedValue([
      { planId: 'yearly', price: 39.99, currencyCode: 'USD' },
      { planId: 'monthly', price: 5.99, currencyCode: 'USD' },
    ]),
    purchase: jest.fn().mockResolvedValue({ status: 'purchased', receipt: 'receipt' }),
    restore: jest.fn().mockResolvedValue(null),
    getEntitlement: jest.fn().mockResolvedValue(null),
    openManagement: jest.fn(),
  };
  return jest.mocked(billing);
}

async function renderPaywall({ path = PAYWALL_PATH, billing = createBilling() } = {}) {
  const routes = { ...ONLINE_ROUTES };
  const postReceipt = jest.fn((config) => {
    Object.assign(routes, PREMIUM_ROUTES);
    return PREMIUM_RESPONSE(config);
  });
  routes['POST /entitlement'] = postReceipt;
  const recipes = [{ ...PREMIUM_RECIPE, ingredients: null, steps: null }];
  await renderApp(path, { recipes, routes, services: { billing } });
  return { billing, postReceipt, routes };
}

describe('Paywall offers', () => {
  it('preselects the yearly plan and shows its saving', async () => {
    await renderPaywall();

    const selectedPlan = await screen.findByRole('radio', { checked: true });

    expect(within(selectedPlan).getByText('Save 44%')).toBeVisible();
    expect(within(selectedPlan).getByText('$3.33 a month, billed yearly')).toBeVisible();
  });

  it('offers no purchase while the prices load', async () => {
    const billing = createBilling();
    billing.getOffers.mockReturnValue(new Promise(() => {}));
    await renderPaywall({ billing });

    expect(await screen.findByLabelText('Loading prices')).toBeVisible();
    expect(screen.queryByText(/^Subscribe/)).toBeNull();
  });

  it('says that purchases are unavailable when the store has no offers', async () => {
    await renderApp('/paywall');

    expect(await screen.findByText('Purchases aren’t available')).toBeVisible();
  });

  it('opens the item for a user who already has premium', async () => {
    await renderApp(PAYWALL_PATH, { recipes: [PREMIUM_RECIPE], premiumExpiresAt: EXPIRES_AT });

    await tapButton('Continue');

    expect(await screen.findByText(RECIPE_STEP)).toBeVisible();
  });
});

describe('a purchase', () => {
  it('buys the selected plan and opens the item with its body', async () => {
    const { billing } = await renderPaywall();

    await tapByRole('radio', /Monthly/);
    await tapButton('Subscribe for $5.99 a month');

    expect(await screen.findByText(RECIPE_STEP)).toBeVisible();
    expect(billing.purchase.mock.calls).toEqual([['monthly']]);
  });

  it('ignores a next parameter that is not an in-app path', async () => {
    await renderPaywall({ path: `/paywall?next=${encodeURIComponent('//other.test/page')}` });

    await tapButton(/^Subscribe/);

    expect(await screen.findByRole('button', { name: 'Switch baby, now Léa' })).toBeVisible();
  });

  it.each<[RegExp, Billing['purchase']]>([
    [/^Purchase canceled/, async () => ({ status: 'canceled' })],
    [/^The purchase didn’t go through/, async () => ({ status: 'failed' })],
    [/^We can’t reach the store/, () => Promise.reject(new Error('Store unreachable'))],
  ])('shows %s and sends no receipt', async (expectedMessage, purchasePlan) => {
    const { billing, postReceipt } = await renderPaywall();
    billing.purchase.mockImplementation(purchasePlan);

    await tapButton(/^Subscribe/);

    expect(await screen.findByText(expectedMessage)).toBeVisible();
    expect(postReceipt).not.toHaveBeenCalled();
  });

  it('is kept while the server is unreachable, and opens the item once confirmed', async () => {
    const { postReceipt } = await renderPaywall();
    postReceipt.mockImplementationOnce(dropRequest);

    await tapButton(/^Subscribe/);
    expect(await screen.findByText('Your purchase is saved')).toBeVisible();
    await tapButton('Try again now');

    expect(await screen.findByText(RECIPE_STEP)).toBeVisible();
  });
});

describe('a subscription that another member bought after the last sync', () => {
  it.each([/^Subscribe/, 'Restore purchases'])('unlocks on %s and sells nothing', async (name) => {
    const { billing, routes } = await renderPaywall();
    await screen.findByText('Save 44%');
    await act(() => jest.advanceTimersByTimeAsync(1000));
    Object.assign(routes, PREMIUM_ROUTES);

    await tapButton(name);

    expect(await screen.findByText(RECIPE_STEP)).toBeVisible();
    expect(billing.purchase).not.toHaveBeenCalled();
  });

  it('cannot be ruled out while the server is unreachable, so nothing is sold', async () => {
    const { billing, routes } = await renderPaywall();
    routes['GET /entitlement'] = dropRequest;

    await tapButton(/^Subscribe/);

    expect(await screen.findByText(/^We can’t reach Spoonlet/)).toBeVisible();
    expect(billing.purchase).not.toHaveBeenCalled();
  });
});

describe('restoring', () => {
  it('opens the item', async () => {
    const { billing } = await renderPaywall();
    billing.restore.mockResolvedValue({ receipt: 'receipt' });

    await tapButton('Restore purchases');

    expect(await screen.findByText(RECIPE_STEP)).toBeVisible();
  });

  it('says when there is nothing to restore', async () => {
    await renderPaywall();

    await tapButton('Restore purchases');

    expect(await screen.findByText(/no active subscription to restore/)).toBeVisible();
  });

  it('says when the receipt belongs to another account', async () => {
    const { billing, postReceipt } = await renderPaywall();
    billing.restore.mockResolvedValue({ receipt: 'receipt' });
    postReceipt.mockImplementation(respondWithError(409, 'receipt_already_used'));

    await tapButton('Restore purchases');

    expect(await screen.findByText(/belongs to another Spoonlet account/)).toBeVisible();
  });
});

describe('renewals', () => {
  it('are sent once each, on start and on a return to the foreground', async () => {
    const billing = createBilling();
    billing.getEntitlement.mockResolvedValue({ receipt: 'first' });
    const { postReceipt } = await renderPaywall({ path: '/profile', billing });
    await screen.findByText(/^Active until/);

    await enterForeground();
    billing.getEntitlement.mockResolvedValue({ receipt: 'second' });
    await enterForeground();

    expect(postReceipt.mock.calls.map(([config]) => JSON.parse(config.data))).toEqual([
      { receipt: 'first' },
      { receipt: 'second' },
    ]);
  });
});

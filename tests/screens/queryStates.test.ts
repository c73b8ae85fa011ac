import { act, screen } from '@testing-library/react-native';
import { MissingBabyError } from '@/services/babyService';
import * as dashboardService from '@/services/dashboardService';
import { ONLINE_ROUTES } from '@tests/support/accountFixtures';
import { enterForeground } from '@tests/support/appState';
import { BABY_ID, NOW } from '@tests/support/factories';
import { tapButton } from '@tests/support/gestures';
import { renderApp } from '@tests/support/renderApp';
import { TEST_ALLERGENS, TEST_FOODS } from '@tests/support/testContent';
import { respondWithJson } from '@tests/support/testNetwork';
import { PORRIDGE } from '@tests/support/testRecipes';

describe('the Dashboard query', () => {
  let getDashboard: jest.SpyInstance;

  beforeEach(() => {
    getDashboard = jest.spyOn(dashboardService, 'getDashboard');
  });

  afterEach(() => getDashboard.mockRestore());

  it('shows a failure, and its data after a retry', async () => {
    getDashboard.mockRejectedValue(new Error('SQLITE_IOERR'));
    await renderApp('/');
    await screen.findByText('This didn’t load');
    getDashboard.mockRestore();

    await tapButton('Try again');

    expect(await screen.findByText('7 months, 2 weeks')).toBeVisible();
  });

  it('shows no failure while a removed baby leaves the screen', async () => {
    await renderApp('/');
    await screen.findByText('7 months, 2 weeks');
    getDashboard.mockRejectedValue(new MissingBabyError(BABY_ID));

    await enterForeground();

    expect(screen.queryByText('This didn’t load')).toBeNull();
  });

  it('shows the result of a reload although more changes arrive during it', async () => {
    await renderApp('/');
    await screen.findByText('7 months, 2 weeks');
    const [session] = getDashboard.mock.lastCall;
    const dashboard = await dashboardService.getDashboard(session, BABY_ID, NOW);
    getDashboard
      .mockClear()
      .mockResolvedValueOnce({ ...dashboard, counts: { ...dashboard.counts, tried: 41 } })
      .mockReturnValue(new Promise(() => {}));

    await act(async () => {
      for (let index = 0; index < 3; index++) session.changes.emit('household');
    });

    expect(await screen.findByRole('button', { name: '41 Tried' })).toBeVisible();
    expect(getDashboard).toHaveBeenCalledTimes(2);
  });

  it('keeps Emergency available after a failure', async () => {
    getDashboard.mockRejectedValue(new Error('SQLITE_IOERR'));
    await renderApp('/');
    await screen.findByText('This didn’t load');

    await tapButton('Emergency help');

    expect(await screen.findByRole('button', { name: 'Call 911' })).toBeVisible();
  });

  it('keeps Emergency available while it is pending', async () => {
    getDashboard.mockReturnValue(new Promise(() => {}));
    await renderApp('/');

    await tapButton('Emergency help');

    expect(await screen.findByRole('button', { name: 'Call 911' })).toBeVisible();
  });
});

describe('content that was never downloaded', () => {
  it.each([
    { type: 'foods', path: '/foods?tab=notYet', items: TEST_FOODS, expectedText: 'Banana' },
    { type: 'allergens', path: '/allergens', items: TEST_ALLERGENS, expectedText: 'Sesame' },
    { type: 'recipes', path: '/recipes', items: [PORRIDGE], expectedText: 'Porridge' },
  ] as const)('downloads the $type on retry', async ({ type, path, items, expectedText }) => {
    const routes = {};
    await renderApp(path, { routes, isContentMissing: true });
    await screen.findByText(/isn’t on this phone yet$/);
    Object.assign(routes, ONLINE_ROUTES, {
      'GET /content/foods': respondWithJson({ items: TEST_FOODS, removedIds: [], cursor: '1' }),
      [`GET /content/${type}`]: respondWithJson({ items, removedIds: [], cursor: '1' }),
    });

    await tapButton('Try again');

    expect(await screen.findByText(expectedText)).toBeVisible();
  });
});

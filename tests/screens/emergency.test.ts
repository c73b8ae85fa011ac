import { act, screen } from '@testing-library/react-native';
import { useCalendars, type Calendar } from 'expo-localization';
import { Linking } from 'react-native';
import { serverCacheTable } from '@/db/stateTables';
import * as babyService from '@/services/babyService';
import * as reactionService from '@/services/reactionService';
import { tapButton, tapByRole } from '@tests/support/gestures';
import { renderApp, type AppOptions } from '@tests/support/renderApp';
import { respondWithError } from '@tests/support/testNetwork';

function setTimeZone(timeZone: string) {
  jest.mocked(useCalendars).mockReturnValue([{ timeZone, uses24hourClock: false } as Calendar]);
}

/** The next sync retry receives a 401. */
async function expireSession(routes: NonNullable<AppOptions['routes']>) {
  routes['PUT /babies'] = respondWithError(401, 'unauthorized');
  await act(() => jest.advanceTimersByTimeAsync(60_000));
}

beforeEach(() => setTimeZone('America/New_York'));

describe('Urgent Notice', () => {
  const listMealReactions = jest.spyOn(reactionService, 'listMealReactions');

  it('dials the number of the phone’s time zone', async () => {
    const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    setTimeZone('Australia/Perth');
    await renderApp('/urgent-notice');

    await tapButton('Call 000');

    expect(openURL).toHaveBeenLastCalledWith('tel:000');
    expect(screen.getByText('or your local emergency number')).toBeVisible();
  });

  it('lists epinephrine, the call, the position, the second dose and CPR, in order', async () => {
    await renderApp('/urgent-notice');

    const steps = await screen.findAllByText(/^(Give epi|Call for|Keep the|Repeat epi|Be ready)/);

    expect(steps.map((step) => step.props.children)).toEqual([
      'Give epinephrine first, if prescribed',
      'Call for an ambulance',
      'Keep the child lying flat',
      'Repeat epinephrine after 5 minutes',
      'Be ready to give CPR',
    ]);
  });

  it('leads to the CPR steps for the baby’s age', async () => {
    await renderApp('/urgent-notice', { baby: { birthDate: '2025-06-01' } });

    await tapButton('Show CPR steps');

    expect(await screen.findByText(/about 2 inches \(5 cm\), 100 to 120/)).toBeVisible();
  });

  it('shows the number when the call fails', async () => {
    jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No application handles tel:911'));
    await renderApp('/urgent-notice');

    await tapButton('Call 911');

    expect(screen.getByText('Dial 911 from any phone')).toBeVisible();
  });

  it('dismisses an earlier toast, which could cover the call button', async () => {
    await renderApp('/allergens/egg');
    await tapButton('Start');
    await screen.findByText('Egg started');

    await tapButton(/Get emergency help/);

    expect(screen.queryByText('Egg started')).toBeNull();
  });

  it('guesses no number in an unknown region', async () => {
    setTimeZone('Africa/Nairobi');
    await renderApp('/urgent-notice');

    expect(await screen.findByText('Call your local emergency number')).toBeVisible();
    expect(screen.queryByText(/^Call \d/)).toBeNull();
  });

  it('shows its message and call button while the meal query is pending', async () => {
    listMealReactions.mockReturnValue(new Promise(() => {}));
    await renderApp('/urgent-notice?mealId=lunch');

    expect(await screen.findByRole('button', { name: 'Call 911' })).toBeVisible();
    expect(screen.getByText('Keep the child lying flat')).toBeVisible();
  });

  it('keeps its call button when the meal query fails', async () => {
    listMealReactions.mockRejectedValue(new Error('SQLITE_IOERR'));
    await renderApp('/urgent-notice?mealId=lunch');

    expect(await screen.findByText('Hold off on every food from this meal.')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Call 911' })).toBeVisible();
  });
});

describe('choking first aid', () => {
  it.each([
    ['/', 'Emergency help'],
    ['/allergens', 'Emergency'],
  ])('is two taps from %s', async (path, buttonName) => {
    await renderApp(path);

    await tapButton(buttonName);
    await tapButton(/Choking\?/);

    expect(await screen.findByText('Give 5 back blows')).toBeVisible();
  });

  it.each([
    ['2026-01-10', 'Give 5 chest thrusts'],
    ['2026-01-09', 'Give 5 abdominal thrusts'],
  ])('defaults for a baby born on %s to "%s"', async (birthDate, expectedStep) => {
    await renderApp('/first-aid', { baby: { birthDate } });

    expect(await screen.findByText(/^Give 5 \w+ thrusts$/)).toHaveTextContent(expectedStep);
  });

  it('counts a weak cough, no cry and high-pitched breaths as choking', async () => {
    await renderApp('/first-aid');

    expect(await screen.findByText(/^A weak cough, no cry, high-pitched breaths/)).toBeVisible();
  });

  it.each([
    [
      'Under 12 months',
      ['infantBackBlows', 'infantChestThrusts', 'infantCompressions', 'infantBreaths'],
    ],
    [
      '12 months and up',
      ['childBackBlows', 'childAbdominalThrusts', 'childCompressions', 'childBreaths'],
    ],
  ])('draws each position through CPR for "%s"', async (ageLabel, expectedPositions) => {
    await renderApp('/first-aid');

    await tapByRole('radio', ageLabel);

    const drawings = screen.getAllByTestId(/^(infant|child)/, { includeHiddenElements: true });
    expect(drawings.map((drawing) => drawing.props.testID)).toEqual(expectedPositions);
  });

  it('switches to the steps of the other age group', async () => {
    await renderApp('/first-aid');

    await tapByRole('radio', '12 months and up');

    expect(screen.getByText('Give 5 abdominal thrusts')).toBeVisible();
  });
});

describe('emergency help without a usable session', () => {
  it.each<[string, AppOptions]>([
    ['Welcome', { isSignedOut: true }],
    [
      'the first sync',
      {
        prepareSession: ({ database }) =>
          serverCacheTable.set(database, 'isFirstPullComplete', false),
      },
    ],
    ['Baby Setup', { babies: [] }],
  ])('opens from %s', async (_screenName, options) => {
    await renderApp('/', options);
    await act(() => jest.advanceTimersByTimeAsync(1000));

    await tapButton('Emergency help');
    await tapButton(/Choking\?/);

    expect(await screen.findByText('Give 5 back blows')).toBeVisible();
  });

  it('opens when the babies cannot be read', async () => {
    const listBabies = jest
      .spyOn(babyService, 'listBabies')
      .mockRejectedValue(new Error('SQLITE_IOERR'));
    await renderApp('/');

    await tapButton('Emergency help');
    await tapButton(/Choking\?/);

    expect(await screen.findByText('Give 5 back blows')).toBeVisible();
    listBabies.mockRestore();
  });

  it('opens after a failure at startup', async () => {
    // React logs each error that a boundary catches.
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    const get = jest.fn().mockRejectedValue(new Error('The keychain is locked'));
    await renderApp('/', {
      isSignedOut: true,
      services: { tokenStore: { get, set: jest.fn(), clear: jest.fn() } },
    });

    await tapButton('Emergency help');
    await tapByRole('radio', 'Choking and CPR');

    expect(screen.getByText('Give 5 back blows')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Call 911' })).toBeVisible();
    consoleError.mockRestore();
  });

  it('stays open after a 401, and then closes to Welcome', async () => {
    const routes = {};
    await renderApp('/', { routes });
    await tapButton('Emergency help');

    await expireSession(routes);
    await tapButton('Close');

    expect(await screen.findByText(/^You were signed out/)).toBeVisible();
  });

  it('keeps a toddler’s steps after a 401', async () => {
    const routes = {};
    await renderApp('/first-aid', { routes, baby: { birthDate: '2025-06-01' } });
    await screen.findByText('Give 5 abdominal thrusts');

    await expireSession(routes);

    expect(screen.getByText('Give 5 abdominal thrusts')).toBeVisible();
  });

  it('goes back to Welcome from a link that was opened signed out', async () => {
    await renderApp('/first-aid', { isSignedOut: true });

    await tapButton('Back');

    expect(await screen.findByText('Continue with email')).toBeVisible();
  });
});

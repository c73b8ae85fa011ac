import { screen } from '@testing-library/react-native';
import { useLocales, type Locale } from 'expo-localization';
import { Linking } from 'react-native';
import * as reactionService from '@/services/reactionService';
import { tapButton, tapByRole } from '@tests/support/gestures';
import { renderApp } from '@tests/support/renderApp';

function setRegion(regionCode: string | null) {
  jest.mocked(useLocales).mockReturnValue([{ languageTag: 'en-US', regionCode } as Locale]);
}

beforeEach(() => setRegion('US'));

describe('Urgent Notice', () => {
  const listMealReactions = jest.spyOn(reactionService, 'listMealReactions');

  it('dials the number of the phone’s region', async () => {
    const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    setRegion('AU');
    await renderApp('/urgent-notice');

    await tapButton('Call 000');

    expect(openURL).toHaveBeenLastCalledWith('tel:000');
    expect(screen.getByText('or your local emergency number')).toBeVisible();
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
    setRegion(null);
    await renderApp('/urgent-notice');

    expect(await screen.findByText('Call your local emergency number')).toBeVisible();
    expect(screen.queryByText(/^Call \d/)).toBeNull();
  });

  it('shows its message and call button while the meal query is pending', async () => {
    listMealReactions.mockReturnValue(new Promise(() => {}));
    await renderApp('/urgent-notice?mealId=lunch');

    expect(await screen.findByRole('button', { name: 'Call 911' })).toBeVisible();
    expect(screen.getByText('Keep your child lying flat')).toBeVisible();
  });

  it('keeps its call button when the meal query fails', async () => {
    listMealReactions.mockRejectedValue(new Error('SQLITE_IOERR'));
    await renderApp('/urgent-notice?mealId=lunch');

    expect(await screen.findByText('Hold off on every food from this meal.')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Call 911' })).toBeVisible();
  });
});

describe('choking first aid', () => {
  it.each(['/', '/allergens'])('is two taps from %s', async (path) => {
    await renderApp(path);

    await tapButton('Emergency');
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

  it('switches to the steps of the other age group', async () => {
    await renderApp('/first-aid');

    await tapByRole('radio', '12 months and up');

    expect(screen.getByText('Give 5 abdominal thrusts')).toBeVisible();
  });
});

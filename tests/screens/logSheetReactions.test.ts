import { screen } from 'expo-router/testing-library';
import { TWIN } from '@tests/support/accountFixtures';
import { BABY_ID, buildBaby } from '@tests/support/factories';
import { fillField, tapButton, tapByRole } from '@tests/support/gestures';
import { FOOD_SEARCH_LABEL, renderLogSheet, selectFood } from '@tests/support/logSheet';

const TWINS = [buildBaby(), TWIN];

describe('warnings', () => {
  it('warns about honey at 7 months and still saves it', async () => {
    const listLogs = await renderLogSheet();

    await selectFood('Honey');
    expect(screen.getByText('Honey · Too early for Léa')).toBeOnTheScreen();
    await tapButton('Save');

    expect(await listLogs()).toMatchObject([{ foodId: 'honey' }]);
  });

  it('names the twin who has the allergy', async () => {
    await renderLogSheet({ babies: TWINS });

    await tapByRole('checkbox', 'Noé');
    await selectFood('Yogurt');

    expect(screen.getByText(/^Yogurt · /)).toHaveTextContent('Yogurt · Not for Noé: milk');
  });
});

describe('reactions', () => {
  it('keeps the emergency call, and hides Save, during a search', async () => {
    await renderLogSheet();

    await tapByRole('radio', 'Severe');
    await fillField(FOOD_SEARCH_LABEL, 'egg');

    expect(screen.getByRole('button', { name: 'Call 911' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  });

  it.each([
    ['Severe', '/urgent-notice'],
    ['Moderate', '/moderate-reaction'],
    ['Mild', '/'],
  ])('follows a %s reaction with %s', async (reactionLabel, expectedPathname) => {
    await renderLogSheet();
    await selectFood('Egg');

    await tapByRole('radio', reactionLabel);
    await tapButton('Save');

    expect(screen).toHavePathname(expectedPathname);
  });

  it('asks who reacted before saving a meal of two babies', async () => {
    await renderLogSheet({ babies: TWINS });
    await tapByRole('checkbox', 'Noé');
    await tapByRole('checkbox', 'Banana');

    await tapByRole('radio', 'Moderate');
    await tapButton('Save');

    expect(screen.getByText('Choose who reacted.')).toBeOnTheScreen();
  });

  it('records the reaction only for the twin who had it', async () => {
    const listLogs = await renderLogSheet({ babies: TWINS });
    await tapByRole('checkbox', 'Noé');
    await tapByRole('checkbox', 'Banana');

    await tapByRole('radio', 'Mild');
    await tapByRole('checkbox', 'Noé reacted');
    await tapButton('Save');

    const reactions = (await listLogs()).map((log) => [log.babyId, log.reaction]);
    expect(Object.fromEntries(reactions)).toEqual({ [BABY_ID]: 'none', [TWIN.id]: 'mild' });
  });
});

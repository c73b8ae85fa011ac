import { screen, waitFor } from '@testing-library/react-native';
import { BABY_ID } from '@tests/support/factories';
import { fillField, tapButton, tapByRole } from '@tests/support/gestures';
import { LATER_ENUM_RECORDS, LATER_RECORDS } from '@tests/support/laterRelease';
import { FOOD_SEARCH_LABEL, renderLogSheet } from '@tests/support/logSheet';
import { renderApp } from '@tests/support/renderApp';

describe('records from a later release', () => {
  it.each([
    ['/', /^Leave out mustard, oats/],
    ['/foods', 'Don’t give'],
    ['/foods/custom:injera', /has a known allergy to mustard/],
    ['/foods/oats', /avoids oats/],
    ['/allergens', 'Mustard'],
    ['/recipes', /mustard/i],
    ['/diary', 'Injera'],
    ['/reactions', /Another symptom/i],
    ['/feeding-summary', 'Mustard'],
    ['/profile', /Avoids mustard/],
    [`/babies/${BABY_ID}`, 'Mustard'],
  ])('open %s, which shows %s', async (path, expectedText) => {
    await renderApp(path, LATER_RECORDS);

    expect(await screen.findAllByText(expectedText)).not.toHaveLength(0);
    expect(screen.queryAllByText(/undefined/)).toHaveLength(0);
  });

  it.each([
    ['/', /^Leave out egg and animal products/],
    ['/allergens', 'Avoid'],
    ['/allergens/egg', 'Avoid'],
    ['/foods/beef', /diet is halal/],
    ['/diary', /Chopped/],
    ['/feeding-summary', /^Halal diet/],
  ])(
    'with an unknown diet, state and texture open %s, which shows %s',
    async (path, expectedText) => {
      await renderApp(path, LATER_ENUM_RECORDS);

      expect(await screen.findAllByText(expectedText)).not.toHaveLength(0);
      expect(screen.queryAllByText(/undefined/)).toHaveLength(0);
    },
  );

  it('put a food of an unknown group under Other', async () => {
    await renderApp('/foods?tab=all', LATER_RECORDS);

    await tapByRole('radio', 'Other');

    expect(screen.getByText('Injera')).toBeOnTheScreen();
  });

  it('mark an untried food’s unknown allergen as a first taste', async () => {
    await renderApp('/foods/custom:injera', { customFoods: LATER_RECORDS.customFoods });

    expect(await screen.findByText('First taste of mustard and celery')).toBeOnTheScreen();
  });

  it('warn of an unknown allergy in the Log sheet', async () => {
    await renderLogSheet(LATER_RECORDS);

    await fillField(FOOD_SEARCH_LABEL, 'Injera');
    await tapButton(/^Injera/);

    expect(await screen.findByText(/has a known allergy to mustard/)).toBeOnTheScreen();
  });

  it.each([
    ['Share the report', /Known allergies:<\/b>\s*mustard/],
    ['Share the sheet', /Anything with mustard<\/bdi><\/b>\s*\(known allergy\)/],
  ])('keep an unknown allergy in "%s"', async (label, expectedHtml) => {
    const { documentSharing } = await renderApp('/reports', LATER_RECORDS);

    await tapButton(label);

    await waitFor(() => expect(documentSharing.sharePdf).toHaveBeenCalled());
    const html = jest.mocked(documentSharing.sharePdf).mock.lastCall?.[1];
    expect(html).toMatch(expectedHtml);
    expect(html).not.toContain('undefined');
  });
});

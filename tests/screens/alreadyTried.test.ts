import { randomUUID } from 'node:crypto';
import { act, screen } from '@testing-library/react-native';
import { buildBaby } from '@tests/support/factories';
import { fillField, pressBackButton, tapButton, tapByRole } from '@tests/support/gestures';
import { renderApp, type AppOptions } from '@tests/support/renderApp';
import { editTriedReport } from '@tests/support/triedReports';

const REPORTED_PEAR_AND_EGG: AppOptions = {
  prepareSession: (session) =>
    editTriedReport(session, { foodIds: ['pear'], allergenIds: ['egg'] }),
};

it('saves a report from Today, and undoes it', async () => {
  await renderApp('/');

  await tapButton('Choose foods');
  await tapByRole('checkbox', 'Banana');
  await tapButton('Continue with 1 food');
  await tapButton('Save for Léa');

  expect(await screen.findByText('Saved for Léa')).toBeOnTheScreen();
  expect(screen.queryByText('Has Léa already started?')).toBeNull();

  await tapButton('Undo');

  expect(await screen.findByText('Has Léa already started?')).toBeVisible();
});

it('does not prompt for a baby under 4 months', async () => {
  await renderApp('/', { baby: { birthDate: '2026-11-01' } });

  await screen.findByRole('button', { name: /^Leave out/ });

  expect(screen.queryByText('Has Léa already started?')).toBeNull();
});

it('selects a pasted list, and a near match only when it is tapped', async () => {
  await renderApp('/already-tried');

  await fillField('Search, or paste a list', 'pear\nbannana');
  expect(screen.getByRole('button', { name: 'Continue with 1 food' })).toBeVisible();
  await tapButton('Banana');

  expect(screen.getByRole('checkbox', { name: 'Banana' })).toBeChecked();
});

it('ignores the late layout event of a row that a search has removed', async () => {
  await renderApp('/already-tried');
  let cell = (await screen.findAllByRole('checkbox')).at(-1) ?? null;
  while (cell && !cell.props.onLayout) cell = cell.parent;
  const onLayout = cell?.props.onLayout;

  await fillField('Search, or paste a list', 'banana');
  await act(() => onLayout({ nativeEvent: { layout: { x: 0, y: 0, width: 1, height: 1 } } }));

  expect(screen.getAllByRole('checkbox')).toHaveLength(1);
});

it('preselects no allergen, and gives the reason for an unavailable one', async () => {
  await renderApp('/already-tried', { baby: { knownAllergenIds: ['sesame'] } });

  await fillField('Search, or paste a list', 'yogurt, pear');
  await tapButton('Continue with 2 foods');

  expect(screen.getByRole('checkbox', { name: 'Milk' })).not.toBeChecked();
  expect(screen.getByRole('checkbox', { name: 'Sesame, Known allergy' })).toBeDisabled();
});

it('reopens with the stored report, and returns to the foods on Android’s back button', async () => {
  const { backHandler } = await renderApp('/already-tried', REPORTED_PEAR_AND_EGG);

  await tapButton('Continue with 1 food');
  expect(screen.getByRole('checkbox', { name: 'Egg' })).toBeChecked();
  await pressBackButton(backHandler);

  expect(await screen.findByRole('checkbox', { name: 'Pear' })).toBeChecked();
});

it('asks before discarding a selection', async () => {
  await renderApp('/already-tried');

  await tapButton('Select all: Fruit');
  await tapButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('names each baby that the report is saved for', async () => {
  const twin = buildBaby({ id: randomUUID(), name: 'Noah', createdAt: '2027-01-02T12:00:00.000Z' });
  await renderApp('/already-tried', { ...REPORTED_PEAR_AND_EGG, babies: [buildBaby(), twin] });

  await tapButton('Continue with 1 food');
  await tapByRole('switch', 'Same for Noah');
  await tapButton('Save for Léa and Noah');

  expect(await screen.findByText('Saved for Léa and Noah')).toBeOnTheScreen();
});

it.each([
  ['/foods/pear', /^Not offered yet/],
  ['/allergens/egg', 'Not started'],
])('takes a report back on %s', async (path, expectedText) => {
  await renderApp(path, REPORTED_PEAR_AND_EGG);

  await tapButton('Take back');

  expect(await screen.findByText(expectedText)).toBeVisible();
});

it('offers a retry before the first download', async () => {
  await renderApp('/already-tried', { isContentMissing: true });

  expect(await screen.findByText('The food guide isn’t on this phone yet')).toBeVisible();
});

import { fireEvent, screen } from '@testing-library/react-native';
import { buildFood, buildFoodLog } from '@tests/support/factories';
import { fillField, tapButton, tapByRole } from '@tests/support/gestures';
import { renderApp } from '@tests/support/renderApp';

describe('Food Tracker', () => {
  it('shows the offer count, last date, worst reaction and latest liking', async () => {
    const earlierLog = buildFoodLog({ eatenAt: '2027-01-02T12:00:00.000Z', reaction: 'mild' });
    await renderApp('/foods', { foodLogs: [earlierLog, buildFoodLog({ liking: 'loved' })] });

    expect(await screen.findByText('Offered twice · Yesterday')).toBeOnTheScreen();
    expect(screen.getByText('Mild')).toBeOnTheScreen();
    expect(screen.getByLabelText('Loved')).toBeOnTheScreen();
  });

  it.each([
    [358, 'Search foods'],
    [130, 'Search'],
  ])('gives a search field %d points wide the placeholder %s', async (width, placeholder) => {
    await renderApp('/foods');
    const field = await screen.findByLabelText('Search foods');

    fireEvent(field, 'layout', { nativeEvent: { layout: { width } } });

    expect(field).toHaveProp('placeholder', placeholder);
  });

  it('opens on the tab of a Dashboard count', async () => {
    const foodLogs = [buildFoodLog(), buildFoodLog({ foodId: 'pear', liking: 'refused' })];
    await renderApp('/', { foodLogs });

    await tapButton('1 To Retry');

    expect(await screen.findByText('Pear')).toBeOnTheScreen();
    expect(screen.queryByText('Banana')).toBeNull();
  });

  it('drops an earlier search and group each time that a Dashboard count opens it', async () => {
    await renderApp('/', { foodLogs: [buildFoodLog()] });
    await tapButton('1 Tried');
    await fillField('Search foods', 'honey');
    await tapByRole('radio', 'Dairy');
    await tapByRole('tab', 'Today');

    await tapButton('1 Tried');

    expect(await screen.findByText('Banana')).toBeOnTheScreen();
    expect(screen.getByLabelText('Search foods')).toHaveDisplayValue('');
  });

  it('keeps the search after a return from Food Detail', async () => {
    await renderApp('/foods?tab=tried');
    await fillField('Search foods', 'honey');
    await tapButton(/Honey/);

    await tapButton('Back');

    expect(screen.getByLabelText('Search foods')).toHaveDisplayValue('honey');
  });

  it('filters by food group', async () => {
    await renderApp('/foods?tab=notYet');

    await tapByRole('radio', 'Dairy');

    expect(screen.getByText('Yogurt')).toBeOnTheScreen();
    expect(screen.queryByText('Banana')).toBeNull();
  });

  it('finds a food above the baby’s age and says why it waits', async () => {
    await renderApp('/foods');

    await fillField('Search foods', 'honey');

    expect(screen.getByText('Wait until 12 months. Risk of infant botulism.')).toBeOnTheScreen();
  });

  it('offers a near match for a misspelled food', async () => {
    await renderApp('/foods');

    await fillField('Search foods', 'bannana');

    expect(screen.getByText('Did you mean')).toBeOnTheScreen();
    expect(screen.getByText('Banana')).toBeOnTheScreen();
  });

  it('clears a search that has no results', async () => {
    await renderApp('/foods', { foodLogs: [buildFoodLog()] });
    await fillField('Search foods', 'pierogi');

    await tapButton('Clear filters');

    expect(screen.getByText('Banana')).toBeOnTheScreen();
  });

  it('mounts only the first rows of 2,000 foods', async () => {
    const foods = Array.from({ length: 2000 }, (_, index) =>
      buildFood({ id: `food-${index}`, name: `Food ${index}` }),
    );
    await renderApp('/foods?tab=notYet', { foods });

    expect((await screen.findAllByText(/^Food \d+$/)).length).toBeLessThan(40);
  });

  it('has no Log food button under 4 months', async () => {
    await renderApp('/foods', { baby: { birthDate: '2026-10-01' } });

    expect(await screen.findByText('Breast milk or formula for now')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Log food' })).toBeNull();
  });
});

import { act, screen } from '@testing-library/react-native';
import type { FoodLog } from '@/lib/types';
import { buildFood, buildFoodLog, buildProgress } from '@tests/support/factories';
import { tapButton } from '@tests/support/gestures';
import { renderApp } from '@tests/support/renderApp';

const EGG_IN_PROGRESS = buildProgress({ allergenId: 'egg', state: 'in_progress' });
const HIVES_LOG = buildEggLog({ reaction: 'moderate', symptoms: ['localized_urticaria'] });

function buildEggLog(overrides: Partial<FoodLog> = {}) {
  return buildFoodLog({ foodId: 'egg', ...overrides });
}

function findButton(name: string | RegExp) {
  return screen.findByRole('button', { name });
}

describe('Allergen Timeline', () => {
  it('shows each state with the days since the last offer', async () => {
    await renderApp('/allergens', {
      baby: { knownAllergenIds: ['sesame'] },
      foodLogs: [
        buildEggLog(),
        buildFoodLog({ foodId: 'yogurt', eatenAt: '2027-01-01T12:00:00.000Z' }),
        buildFoodLog({ foodId: 'cashew', reaction: 'severe' }),
      ],
      progress: [EGG_IN_PROGRESS, buildProgress({ allergenId: 'milk', state: 'introduced' })],
    });

    expect(await screen.findByLabelText('1 of 9 allergens introduced')).toBeVisible();
    for (const label of [
      'Egg, In progress, 1 of 2 days · Offered yesterday',
      'Peanut, Not started, Not offered yet',
      'Milk, Introduced, Time to offer again · Offered 8 days ago, eaten on 0 days this week',
      'Sesame, Avoid, Known allergy',
      'Tree nuts, Paused, Reaction on Jan 8 · Offered yesterday',
    ]) {
      expect(await screen.findByLabelText(label)).toBeVisible();
    }
  });
});

describe('Allergen Step', () => {
  it('drops a refusal once the current allergen is paused', async () => {
    await renderApp('/allergens/peanut', { progress: [EGG_IN_PROGRESS] });
    await tapButton('Start');
    expect(screen.getByText(/finish or pause the current one first/)).toBeVisible();

    await tapButton('Go to egg');
    await tapButton('Pause');
    await tapButton('Back');

    expect(await findButton('Start')).toBeVisible();
    expect(screen.queryByText(/finish or pause/)).toBeNull();
  });

  it('says how many days Mark introduced still needs', async () => {
    await renderApp('/allergens/egg', { progress: [EGG_IN_PROGRESS] });

    await tapButton('Mark introduced');

    expect(screen.getByText('2 more days needed')).toBeVisible();
  });

  it('asks about a mild reaction before marking it introduced', async () => {
    const mildLog = buildEggLog({ reaction: 'mild', eatenAt: '2027-01-06T12:00:00.000Z' });
    await renderApp('/allergens/egg', {
      progress: [EGG_IN_PROGRESS],
      foodLogs: [mildLog, buildEggLog()],
    });

    await tapButton('Mark introduced');
    expect(screen.getByText(/^Léa had a mild reaction after a food with egg/)).toBeVisible();
    await tapButton('Our doctor agreed');

    expect(await screen.findByText('Introduced')).toBeVisible();
  });

  it('advises the doctor before peanut for a baby with severe eczema', async () => {
    await renderApp('/allergens/peanut', { baby: { eczemaSeverity: 'severe' } });

    await tapButton('Start');
    expect(screen.getByText(/Léa should see the doctor before any peanut/)).toBeVisible();
    await tapButton('Not yet');

    expect(screen.getByText('Not started')).toBeVisible();
  });

  it('does not prompt a food that is still paused after its allergen was resumed', async () => {
    const acknowledgedReactions = [{ ...HIVES_LOG, logId: HIVES_LOG.id }];
    await renderApp('/allergens/egg', {
      foodLogs: [HIVES_LOG],
      progress: [buildProgress({ acknowledgedReactions })],
    });

    expect(await screen.findByText('On hold in Foods: Egg')).toBeVisible();
    expect(screen.queryByText(/Offer a small taste/)).toBeNull();
  });

  it.each([
    [400, 'Paused'],
    [1000, 'In progress'],
  ])('tapping Pause and again %i ms later leaves it %s', async (delayMs, expected) => {
    await renderApp('/allergens/egg', { progress: [EGG_IN_PROGRESS] });

    await tapButton('Pause');
    await act(() => jest.advanceTimersByTimeAsync(delayMs));
    await tapButton('Resume');

    expect(screen.getByText(expected)).toBeVisible();
  });

  it('resumes a manual pause without a confirmation', async () => {
    await renderApp('/allergens/egg', { progress: [buildProgress({ state: 'paused' })] });

    await tapButton('Resume');

    expect(await screen.findByText('In progress')).toBeVisible();
  });

  it('offers only Baby edit for a known allergy', async () => {
    await renderApp('/allergens/milk', { baby: { knownAllergenIds: ['milk'] } });
    await screen.findByText('Known allergy');
    expect(screen.queryByText(/^(Start|Start with|How to introduce it)$/)).toBeNull();

    await tapButton('Edit known allergies');

    expect(await screen.findByRole('checkbox', { name: 'Milk' })).toBeChecked();
  });

  it('lists which tree nuts were tried', async () => {
    await renderApp('/allergens/treenut', { foodLogs: [buildFoodLog({ foodId: 'almond' })] });

    expect(await screen.findByText('Tried: Almond. Not yet: Cashew.')).toBeVisible();
  });

  it('names 4 of 40 untried fish, the common ones first', async () => {
    const foods = Array.from({ length: 40 }, (_value, index) =>
      buildFood({
        id: `fish-${index}`,
        name: `Fish ${index + 10}`,
        allergenIds: ['fish'],
        isSpecies: true,
        isCommon: index === 39,
      }),
    );
    await renderApp('/allergens/fish', { foods });

    expect(
      await screen.findByText(
        'Tried: none. Not yet: Fish 49, Fish 10, Fish 11, Fish 12 and 36 more.',
      ),
    ).toBeVisible();
    expect(await findButton('Show all 40 foods')).toBeVisible();
  });

  it('counts a day that is logged through its shortcut', async () => {
    await renderApp('/allergens/milk', { progress: [buildProgress({ allergenId: 'milk' })] });

    await tapButton('Log milk');
    await tapButton('Yogurt');
    await tapButton('Save');

    expect(await screen.findByText('1 of 2 days')).toBeVisible();
  });
});

describe('Dashboard allergen cards', () => {
  it('replaces the prompt of the step after a mild reaction', async () => {
    const foodLogs = [buildEggLog({ reaction: 'mild' })];
    await renderApp('/', { progress: [EGG_IN_PROGRESS], foodLogs });

    expect(await screen.findByText('Ask the doctor first')).toBeVisible();
    expect(screen.queryByText(/Offer it again/)).toBeNull();
  });

  it('reminds of allergens that are due, without prompting one that had a mild reaction', async () => {
    const eatenAt = '2027-01-01T12:00:00.000Z';
    await renderApp('/', {
      foodLogs: [
        buildEggLog({ eatenAt }),
        buildFoodLog({ foodId: 'yogurt', eatenAt, reaction: 'mild' }),
      ],
      progress: [
        buildProgress({ allergenId: 'egg', state: 'introduced' }),
        buildProgress({ allergenId: 'milk', state: 'introduced' }),
      ],
    });

    expect(await screen.findByText('Offer egg again')).toBeVisible();
    expect(screen.getByText('Milk: ask the doctor first')).toBeVisible();
  });

  it('reminds of the doctor while a food without an allergen is paused', async () => {
    await renderApp('/', { foodLogs: [buildFoodLog({ foodId: 'oats', reaction: 'moderate' })] });

    await tapButton(/Oats are paused until then/);

    expect(await screen.findByText('After the doctor’s visit')).toBeVisible();
  });
});

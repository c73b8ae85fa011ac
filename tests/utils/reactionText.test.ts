import { formatOnsetDelay, formatPauseSummary } from '@/components/reactions/reactionText';
import { buildFood } from '@tests/support/factories';

describe('formatOnsetDelay', () => {
  it.each([
    [0, 'Started during the meal'],
    [1, 'Started 1 min after the meal'],
    [120, 'Started 2 hr after the meal'],
    [1565, 'Started 26 hr 5 min after the meal'],
  ])('describes %i minutes', (delayMinutes, expected) => {
    expect(formatOnsetDelay(delayMinutes)).toBe(expected);
  });
});

describe('formatPauseSummary', () => {
  it.each([
    ['Oats', 'Oats are paused'],
    ['Hummus', 'Hummus is paused'],
  ])('agrees the verb with %s', (name, expected) => {
    expect(formatPauseSummary({ allergenIds: [], foods: [buildFood({ name })] })).toBe(expected);
  });

  it('names a food and the allergen of the same name once', () => {
    const foods = [buildFood({ name: 'Egg' })];

    expect(formatPauseSummary({ allergenIds: ['egg'], foods })).toBe('Egg is paused');
  });
});

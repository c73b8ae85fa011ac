import { applyBabyChoice } from '@/domain/households/babyChoices';

it('makes a baby separate when its twin is merged into the same baby', () => {
  const choices = [
    { babyId: 'first', mergeIntoBabyId: 'survivor' },
    { babyId: 'second', mergeIntoBabyId: null },
  ];

  expect(applyBabyChoice(choices, { babyId: 'second', mergeIntoBabyId: 'survivor' })).toEqual([
    { babyId: 'first', mergeIntoBabyId: null },
    { babyId: 'second', mergeIntoBabyId: 'survivor' },
  ]);
});

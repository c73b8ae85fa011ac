import {
  changeLabelText,
  createDishForm,
  resolveDish,
  toggleAllergen,
  validateDish,
  type DishForm,
} from '@/domain/dishes/dishForm';
import { buildCatalog } from '@/domain/foods/catalog';
import { buildCustomFood } from '@tests/support/factories';
import { STARTER_LABEL_INDEX } from '@tests/support/starterLabels';
import { STARTER_FOODS } from '../../scripts/starterContent';

const sources = { catalog: buildCatalog(STARTER_FOODS, []), labelIndex: STARTER_LABEL_INDEX };

function resolveValues(values: Partial<DishForm>) {
  return resolveDish(sources, createDishForm(values));
}

function listIngredients(values: Partial<DishForm>) {
  return resolveValues(values).draft.ingredients.map(
    ({ role, foodId, name }) => `${role} ${foodId ?? name}`,
  );
}

describe('a name', () => {
  it('suggests honey and bread for "Honey toast"', () => {
    expect(listIngredients({ name: 'Honey toast' })).toEqual(['main honey', 'main bread']);
  });

  it('selects peanut for "Chicken satay"', () => {
    expect(resolveValues({ name: 'Chicken satay' }).allergenIds).toEqual(['peanut']);
  });

  it('has no unknown words', () => {
    expect(listIngredients({ name: 'Grandma’s special' })).toEqual([]);
  });

  it('makes an allergen precautionary when the list omits it', () => {
    expect(listIngredients({ name: 'Chicken satay', labelText: 'chicken, rice' })).toContain(
      'precautionary Peanut',
    );
  });

  it('suggests nothing again in an edit', () => {
    expect(listIngredients({ name: 'Honey toast', savedName: 'Honey toast' })).toEqual([]);
  });
});

describe('a label', () => {
  it('gives library foods, other ingredients and unknown words', () => {
    const labelText = 'Organic pear purée (52%), bananas, whole grain oat flour, whey, zzyzx';

    expect(listIngredients({ labelText })).toEqual([
      'main pear',
      'main banana',
      'main oats',
      'main Whey',
      'unknown zzyzx',
    ]);
  });

  it('leaves a precautionary allergen unselected', () => {
    expect(resolveValues({ labelText: 'Pear. May contain sesame.' }).allergenIds).toEqual([]);
  });

  it('is one unknown ingredient before the terms are downloaded', () => {
    const { draft } = resolveDish(
      { ...sources, labelIndex: null },
      createDishForm({ labelText: 'whey, pear' }),
    );

    expect(draft.ingredients).toMatchObject([{ role: 'unknown', name: 'whey, pear' }]);
  });

  it('is refused past 5000 characters', () => {
    const dish = resolveValues({ name: 'Pouch', labelText: 'x'.repeat(5001) });

    expect(validateDish(dish, []).labelText).toContain('up to 5000 characters');
  });
});

describe('deselecting an allergen', () => {
  const form = toggleAllergen(sources, createDishForm({ labelText: 'pear, yogurt' }), 'milk');

  it('removes its ingredient', () => {
    expect(listIngredients(form)).toEqual(['main pear']);
  });

  it('is undone by selecting it again', () => {
    expect(listIngredients(toggleAllergen(sources, form, 'milk'))).toEqual([
      'main pear',
      'main yogurt',
    ]);
  });

  it('does not hide it in a text that is pasted later', () => {
    expect(resolveValues(changeLabelText(sources, form, 'rice, whey')).allergenIds).toEqual([
      'milk',
    ]);
  });
});

it('refuses the name of another custom food, whatever its case', () => {
  expect(validateDish(resolveValues({ name: ' INJERA' }), [buildCustomFood()])).toEqual({
    name: 'You already have “Injera”. Choose another name.',
  });
});

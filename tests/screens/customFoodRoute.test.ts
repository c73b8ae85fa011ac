import { screen } from '@testing-library/react-native';
import { getCustomFoodId } from '@/domain/foods/customFood';
import { buildCustomFood, buildFoodLog } from '@tests/support/factories';
import { tapButton } from '@tests/support/gestures';
import { renderApp } from '@tests/support/renderApp';

it.each(['Kefir 2% plain', 'Kefir #1? 🥛', 'Kefir 50%50'])(
  'opens Food Detail for the custom food %j',
  async (name) => {
    const id = getCustomFoodId(name);
    await renderApp('/foods', {
      customFoods: [buildCustomFood({ id, name })],
      foodLogs: [buildFoodLog({ foodId: id })],
    });

    await tapButton(/Kefir/);

    expect(await screen.findByRole('button', { name: /^Your own food/ })).toBeOnTheScreen();
  },
);

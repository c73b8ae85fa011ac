import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createContact } from '@/services/contactService';
import { buildFoodState, NOW } from '@tests/support/factories';
import { fillField, tapButton } from '@tests/support/gestures';
import { RELATED_FOODS } from '@tests/support/relatedFoods';
import { renderApp, type AppOptions } from '@tests/support/renderApp';

const OAT_FPIES: AppOptions = {
  foods: RELATED_FOODS,
  foodStates: [buildFoodState({ foodId: 'oats', isAvoided: true, avoidReason: 'fpies' })],
};

it('opens from the line on Today, with each reason and what it hides in', async () => {
  await renderApp('/', { ...OAT_FPIES, baby: { knownAllergenIds: ['milk'] } });

  await tapButton(/^Leave out milk and oats/);

  expect(await screen.findByRole('button', { name: /^Oats/ })).toHaveTextContent(
    /Also oat cereal, oat drink, rusks.*FPIES/,
  );
});

it('answers a food check with the reason', async () => {
  await renderApp('/feeding-summary', OAT_FPIES);

  await fillField('Check a food or paste a label', 'rusks');

  expect(screen.getByRole('button', { name: /^Rusks/ })).toHaveTextContent(
    /made from oats.*Don’t give/,
  );
});

it('does not answer for a dish with the answer for one ingredient', async () => {
  await renderApp('/feeding-summary');

  await fillField('Check a food or paste a label', 'banana muffin');

  expect(screen.getByText('We don’t know that food')).toBeVisible();
});

it('adds a phone number and calls it', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderApp('/feeding-summary');

  await tapButton('Add a phone number');
  await fillField('Name', 'Mom');
  await fillField('Phone number', '(212) 555-0142');
  await tapButton('Save');
  await tapButton(/^Call Mom/);

  expect(openUrl).toHaveBeenLastCalledWith('tel:2125550142');
});

it('undoes the removal of a phone number', async () => {
  await renderApp('/feeding-summary', {
    prepareSession: (session) =>
      createContact(session, { name: 'Mom', phoneNumber: '555-0142' }, NOW),
  });

  await tapButton('Edit Mom');
  await tapButton('Remove this number');
  await screen.findByText('Add a phone number');
  expect(screen.queryByText('Call Mom')).toBeNull();
  await tapButton('Undo');

  expect(await screen.findByText('Call Mom')).toBeVisible();
});

it('lists an avoided food on the Allergens tab', async () => {
  await renderApp('/allergens', OAT_FPIES);

  expect(await screen.findByRole('button', { name: /^Oats/ })).toHaveTextContent(/FPIES/);
});

import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { tapButton } from '@tests/support/gestures';
import { renderApp } from '@tests/support/renderApp';

it('leads from an unknown link back to the Dashboard', async () => {
  await renderApp('/no-such-page');

  await tapButton('Back to Spoonlet');

  expect(await screen.findByText('7 months, 2 weeks')).toBeVisible();
});

it('recovers from a failure at startup on retry', async () => {
  // React logs each error that a boundary catches.
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const get = jest
    .fn()
    .mockRejectedValueOnce(new Error('The keychain is locked'))
    .mockResolvedValue(null);
  await renderApp('/', {
    isSignedOut: true,
    services: { tokenStore: { get, set: jest.fn(), clear: jest.fn() } },
  });

  await tapButton('Try again');

  expect(await screen.findByText('Continue with email')).toBeVisible();
  consoleError.mockRestore();
});

it.each(['/foods/banana', '/first-aid'])('has the Dashboard under a link to %s', async (path) => {
  await renderApp(path);
  await screen.findByRole('button', { name: 'Back' });

  await act(async () => router.back());

  expect(await screen.findByText('7 months, 2 weeks')).toBeVisible();
});

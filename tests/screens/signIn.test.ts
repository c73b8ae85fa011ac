import { act, screen } from '@testing-library/react-native';
import { fillField, tapButton } from '@tests/support/gestures';
import { renderApp, type AppOptions } from '@tests/support/renderApp';
import { dropRequest, respondWithError, respondWithJson } from '@tests/support/testNetwork';
import { TEST_USER } from '@tests/support/testSession';

const FAILURE_MESSAGE = 'Sign-in didn’t complete, try again.';

async function requestCode(routes: AppOptions['routes'] = {}) {
  await renderApp('/', {
    isSignedOut: true,
    routes: { 'POST /auth/code': respondWithJson({}), ...routes },
  });
  await tapButton('Continue with email');
  await fillField('Email address', TEST_USER.email);
  await tapButton('Send code');
}

it('reports an unreachable server and keeps the address', async () => {
  await requestCode({ 'POST /auth/code': dropRequest });

  expect(await screen.findByText(FAILURE_MESSAGE)).toBeVisible();
  expect(screen.getByLabelText('Email address')).toHaveDisplayValue(TEST_USER.email);
});

it('explains an address that the server rejects', async () => {
  await requestCode({ 'POST /auth/code': respondWithError(400, 'invalid_request') });

  expect(await screen.findByText('Enter an email address like name@example.com.')).toBeVisible();
});

it('reports a wrong code', async () => {
  await requestCode({ 'POST /auth/verify': respondWithError(400, 'invalid_code') });

  await fillField('Sign-in code', '123456');

  expect(await screen.findByText(FAILURE_MESSAGE)).toBeVisible();
});

it('submits the digits of a pasted code', async () => {
  const verifyCode = jest.fn(dropRequest);
  await requestCode({ 'POST /auth/verify': verifyCode });

  await fillField('Sign-in code', ' 123 456\n');

  expect(JSON.parse(verifyCode.mock.lastCall?.[0].data)).toEqual({
    email: TEST_USER.email,
    code: '123456',
  });
});

it('resends the code after 30 seconds', async () => {
  const sendCode = jest.fn(respondWithJson({}));
  await requestCode({ 'POST /auth/code': sendCode });

  await act(() => jest.advanceTimersByTimeAsync(30_000));
  await tapButton('Resend code');

  expect(sendCode).toHaveBeenCalledTimes(2);
});

it('returns to the typed address for a correction', async () => {
  await requestCode();

  await tapButton('Change email');

  expect(await screen.findByLabelText('Email address')).toHaveDisplayValue(TEST_USER.email);
});

it('offers a retry instead of Baby Setup when the first pull fails', async () => {
  await requestCode({ 'POST /auth/verify': respondWithJson({ token: 'token', user: TEST_USER }) });

  await fillField('Sign-in code', '123456');

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeVisible();
});

it('returns to Welcome when the server ends the session', async () => {
  await renderApp('/', { routes: { 'PUT /babies': respondWithError(401, 'unauthorized') } });

  expect(await screen.findByText(/^You were signed out/)).toBeVisible();
});

it('asks for the address when a link opens the code screen without one', async () => {
  await renderApp('/sign-in/code', { isSignedOut: true });

  expect(await screen.findByLabelText('Email address')).toBeVisible();
});

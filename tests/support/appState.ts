import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

/** Calls the AppState listeners that are still subscribed, as a return to the app would. */
export async function enterForeground() {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const subscribedCalls = calls.filter(
    (_call, index) => results[index]?.value.remove.mock.calls.length === 0,
  );
  await act(async () => {
    for (const [, listener] of subscribedCalls) listener('active');
  });
}

import { act, renderHook } from '@testing-library/react-native';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { useOnReconnect } from '@/hooks/session/useOnReconnect';

jest.mock('expo-network', () => ({
  getNetworkStateAsync: jest.fn(),
  addNetworkStateListener: jest.fn(() => ({ remove: () => {} })),
}));

it.each([
  {
    name: 'repeated reports of a connection',
    initialState: true,
    states: [true, true],
    expected: 0,
  },
  { name: 'a lost connection', initialState: true, states: [false], expected: 0 },
  {
    name: 'a connection that returns',
    initialState: true,
    states: [false, true, true],
    expected: 1,
  },
  {
    name: 'the first connection after an offline launch',
    initialState: false,
    states: [true],
    expected: 1,
  },
  { name: 'two outages', initialState: true, states: [false, true, false, true], expected: 2 },
])('counts $expected reconnects for $name', async ({ initialState, states, expected }) => {
  jest.mocked(getNetworkStateAsync).mockResolvedValue({ isConnected: initialState });
  const onReconnect = jest.fn();
  renderHook(() => useOnReconnect(onReconnect));
  await act(async () => {});
  const listener = jest.mocked(addNetworkStateListener).mock.lastCall?.[0];

  for (const isConnected of states) listener?.({ isConnected });

  expect(onReconnect).toHaveBeenCalledTimes(expected);
});

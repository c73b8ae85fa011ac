import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import type { PlatformServices } from '@/platform/types';

type Name = string | RegExp;

export async function tapByRole(role: string, name: Name) {
  const element = await screen.findByRole(role, { name });
  await act(async () => {
    fireEvent.press(element);
  });
}

export function tapButton(name: Name) {
  return tapByRole('button', name);
}

/** Sends Android's back press to the latest listener, and returns whether it was consumed. */
export function pressBackButton(backHandler: PlatformServices['backHandler']) {
  const listener = jest.mocked(backHandler.addEventListener).mock.lastCall?.[1];
  return act(async () => listener?.({ type: 'hardwareBackPress', timeStamp: Date.now() }));
}

export async function fillField(label: string, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

/** Answers the open date or time picker as the platform's native module would. */
export async function answerPicker(date: Date) {
  const event = { nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } };
  if (Platform.OS === 'android') {
    const dialogOptions = jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0];
    await act(async () => dialogOptions?.onValueChange?.(event, date));
  } else {
    fireEvent(screen.UNSAFE_getByProps({ display: 'spinner' }), 'valueChange', event, date);
    await tapButton('Done');
  }
}

import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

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

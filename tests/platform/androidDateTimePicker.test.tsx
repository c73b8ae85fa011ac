import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { CurrentOverlayContext } from '@/contexts/OverlayContext';
import { showErrorToast } from '@/lib/toast';
import { AndroidDateTimePicker } from '@/components/ui/forms/AndroidDateTimePicker';

jest.mock('@/lib/toast');

const BIRTH_DATE = new Date(2026, 5, 1);
const TODAY = new Date(2027, 0, 9);

function renderPicker() {
  const close = jest.fn();
  const onConfirm = jest.fn();
  render(
    <CurrentOverlayContext value={{ isClosing: false, close }}>
      <AndroidDateTimePicker
        title="Birth date"
        mode="date"
        initialValue={TODAY}
        maximumDate={TODAY}
        onConfirm={onConfirm}
      />
    </CurrentOverlayContext>,
  );
  return { close, onConfirm, dialog: jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0] };
}

describe('AndroidDateTimePicker', () => {
  it('opens the dialog with the maximum date', () => {
    expect(renderPicker().dialog).toMatchObject({ mode: 'date', maximumDate: TODAY });
  });

  it('closes its overlay and confirms the chosen date', () => {
    const { dialog, close, onConfirm } = renderPicker();

    dialog?.onValueChange?.({ nativeEvent: { timestamp: 0, utcOffset: 0 } }, BIRTH_DATE);

    expect(close).toHaveBeenCalledTimes(1);
    expect(onConfirm).toHaveBeenCalledWith(BIRTH_DATE);
  });

  it('closes its overlay without a date when the dialog is dismissed', () => {
    const { dialog, close, onConfirm } = renderPicker();

    dialog?.onDismiss?.();

    expect(close).toHaveBeenCalledTimes(1);
    expect(onConfirm).not.toHaveBeenCalled();
  });

  it('closes its overlay and shows an error when the dialog fails to open', () => {
    const { dialog, close } = renderPicker();

    dialog?.onError?.(new Error('No activity'));

    expect(close).toHaveBeenCalledTimes(1);
    expect(showErrorToast).toHaveBeenCalledTimes(1);
  });
});

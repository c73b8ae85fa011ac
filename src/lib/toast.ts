import Toast from 'react-native-toast-message';

const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 8000;

export interface ToastAction {
  label: string;
  onPress: () => void;
}

export function showSuccessToast(message: string, action?: ToastAction): void {
  const visibilityTime = action ? LONG_DURATION_MS : SHORT_DURATION_MS;
  Toast.show({ type: 'success', text1: message, props: { action }, visibilityTime });
}

export function showErrorToast(message: string): void {
  Toast.show({ type: 'error', text1: message, props: {}, visibilityTime: LONG_DURATION_MS });
}

export function hideToast(): void {
  Toast.hide();
}

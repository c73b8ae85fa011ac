import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { useKeyboardHeight } from '@/hooks/ui/useKeyboardHeight';
import type { ToastAction } from '@/lib/toast';
import { Announcement } from '@/components/ui/feedback/Announcement';
import { AppText } from '@/components/ui/display/AppText';
import { Button } from '@/components/ui/buttons/Button';
import { Icon } from '@/components/ui/display/Icon';

/** Clears the tab bar and the floating button above it. */
const BOTTOM_OFFSET = 140;
/** Clears an ActionFooter above the keyboard. */
const KEYBOARD_OFFSET = 84;

type ToastCardProps = ToastConfigParams<{ action?: ToastAction }>;

function ToastCard({
  type,
  text1 = '',
  props,
  isVisible,
  hide,
}: ToastCardProps): ReactElement | null {
  const { action } = props;

  function runAction(): void {
    hide();
    action?.onPress();
  }

  if (!isVisible) {
    return null;
  }
  return (
    <View className="w-full px-4">
      <Announcement message={text1}>
        <View className="min-h-[52px] flex-row items-center gap-2.5 rounded-button border border-track bg-surface px-4 shadow-card">
          {type === 'error' ? (
            <Icon name="alert-circle" color="red" />
          ) : (
            <Icon name="checkmark-circle" color="green" />
          )}
          <AppText variant="control" className="flex-1 py-3">
            {text1}
          </AppText>
          {action && <Button variant="link" label={action.label} onPress={runAction} />}
        </View>
      </Announcement>
    </View>
  );
}

const toastConfig: ToastConfig = {
  success: (toastProps) => <ToastCard {...toastProps} />,
  error: (toastProps) => <ToastCard {...toastProps} />,
};

/** On Android the slide runs on the JavaScript thread, and the default spring settles slowly. */
const SLIDE_ANIMATION = { type: 'timing', duration: 150 } as const;

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  // The library avoids the keyboard on iOS only, and an edge-to-edge Android window does not resize.
  const keyboardHeight = useKeyboardHeight();
  const bottomOffset = insets.bottom + Math.max(BOTTOM_OFFSET, keyboardHeight + KEYBOARD_OFFSET);

  return (
    <Toast
      config={toastConfig}
      position="bottom"
      bottomOffset={bottomOffset}
      animationConfig={SLIDE_ANIMATION}
    />
  );
}

import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useCurrentOverlay } from '@/contexts/OverlayContext';
import { useBackPress } from '@/hooks/ui/useBackPress';
import { useIsCompactLayout } from '@/hooks/ui/useIsCompactLayout';
import { AppText } from '@/components/ui/display/AppText';
import { Button } from '@/components/ui/buttons/Button';
import { OverlayTitle } from './OverlayTitle';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmDialogProps extends Confirmation {
  onAnswer: (isConfirmed: boolean) => void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onAnswer,
}: ConfirmDialogProps): ReactNode {
  const { isClosing, close } = useCurrentOverlay();
  // Large text scrolls under the buttons.
  const dividerClass = useIsCompactLayout() ? 'border-t' : 'border-t-0';

  function submitAnswer(isConfirmed: boolean): void {
    close();
    onAnswer(isConfirmed);
  }

  useBackPress(() => submitAnswer(false));

  if (isClosing) {
    return null;
  }
  return (
    <View className="flex-1 items-center justify-center bg-backdrop px-6 py-16">
      <View
        role="alertdialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={() => submitAnswer(false)}
        className="max-h-full w-full max-w-96 rounded-sheet bg-surface"
      >
        <ScrollView alwaysBounceVertical={false} persistentScrollbar>
          <View className="gap-2 p-5 pb-2">
            <OverlayTitle>{title}</OverlayTitle>
            <AppText color="muted">{message}</AppText>
          </View>
        </ScrollView>
        <View className={`gap-2 border-border px-5 py-3 ${dividerClass}`}>
          <Button
            variant={isDestructive ? 'destructive' : 'primary'}
            label={confirmLabel}
            onPress={() => submitAnswer(true)}
          />
          <Button variant="link" label={cancelLabel} onPress={() => submitAnswer(false)} />
        </View>
      </View>
    </View>
  );
}

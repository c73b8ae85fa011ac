import { useEffect, useState, type ReactNode } from 'react';
import { Modal, View } from 'react-native';
import { AppText } from '@/components/ui/display/AppText';
import { Button } from '@/components/ui/buttons/Button';

interface StandInDialog {
  title: string;
  message: string;
  buttons: { label: string; onPress: () => void }[];
}

let showDialog: ((dialog: StandInDialog) => void) | undefined;

/** Stands in for a system dialog, and resolves to the label of the pressed button. */
export function requestChoice<Label extends string>(
  title: string,
  message: string,
  labels: Label[],
): Promise<Label> {
  return new Promise((resolve) => {
    const buttons = labels.map((label) => ({ label, onPress: () => resolve(label) }));
    showDialog?.({ title, message, buttons });
  });
}

export function StandInDialogHost(): ReactNode {
  const [dialog, setDialog] = useState<StandInDialog | null>(null);

  useEffect(() => {
    showDialog = setDialog;
  }, []);

  if (!dialog) {
    return null;
  }
  return (
    <Modal transparent aria-label={dialog.title}>
      <View className="flex-1 justify-center bg-backdrop p-6">
        <View className="gap-2 rounded-sheet bg-surface p-5">
          <AppText variant="section">{dialog.title}</AppText>
          <AppText color="muted">{dialog.message}</AppText>
          {dialog.buttons.map(({ label, onPress }) => (
            <Button
              key={label}
              variant="outline"
              label={label}
              onPress={() => {
                setDialog(null);
                onPress();
              }}
            />
          ))}
        </View>
      </View>
    </Modal>
  );
}

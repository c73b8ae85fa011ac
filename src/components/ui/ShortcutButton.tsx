import type { ReactElement } from 'react';
import type { Tone } from '@/lib/theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';

interface ShortcutButtonProps {
  icon: IconName;
  tone: Tone;
  label: string;
  onPress: () => void;
}

/** Grows to share a wrapping row with its siblings. */
export function ShortcutButton({ icon, tone, label, onPress }: ShortcutButtonProps): ReactElement {
  return (
    <Card
      padding="none"
      accessibilityLabel={label}
      onPress={onPress}
      className="min-h-11 grow flex-row items-center justify-center gap-1.5 px-2 py-2"
    >
      <Icon name={icon} size={18} color={tone} />
      <AppText variant="control" className="shrink">
        {label}
      </AppText>
    </Card>
  );
}

import type { ReactElement } from 'react';
import type { Tone } from '@/lib/theme';
import { AppText } from '@/components/ui/display/AppText';
import { Card } from '@/components/ui/layout/Card';
import { Icon, type IconName } from '@/components/ui/display/Icon';

interface ShortcutButtonProps {
  icon: IconName;
  tone: Tone;
  label: string;
  onPress: () => void;
  /** Puts the icon above the label, for a row of longer labels. */
  isStacked?: boolean;
}

/** Grows to share a wrapping row with its siblings. */
export function ShortcutButton({
  icon,
  tone,
  label,
  onPress,
  isStacked = false,
}: ShortcutButtonProps): ReactElement {
  const layoutClasses = isStacked
    ? 'min-w-[22%] flex-col gap-0.5 px-1'
    : 'min-w-11 flex-row gap-1.5 px-2';

  return (
    <Card
      padding="none"
      accessibilityLabel={label}
      onPress={onPress}
      className={`min-h-11 grow items-center justify-center py-2 ${layoutClasses}`}
    >
      <Icon name={icon} size={18} color={tone} />
      <AppText variant={isStacked ? 'captionStrong' : 'control'} className="shrink">
        {label}
      </AppText>
    </Card>
  );
}

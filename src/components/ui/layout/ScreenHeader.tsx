import type { ReactElement, ReactNode } from 'react';
import { useIsCompactLayout } from '@/hooks/ui/useIsCompactLayout';
import { navigateBack } from '@/lib/navigation';
import { AppText } from '@/components/ui/display/AppText';
import { HeaderBar } from './HeaderBar';
import { IconButton } from '@/components/ui/buttons/IconButton';

interface ScreenHeaderProps {
  title?: string;
  action?: ReactNode;
  /** Shows one small line, for a title that the content also has in full. */
  isCondensed?: boolean;
  /** Replaces leaving the route, for a later step of one screen. */
  onBack?: () => void;
}

export function ScreenHeader({
  title,
  action,
  isCondensed = false,
  onBack = navigateBack,
}: ScreenHeaderProps): ReactElement {
  const isCompact = useIsCompactLayout();

  return (
    <HeaderBar>
      <IconButton icon="chevron-back" label="Back" onPress={onBack} />
      {title !== undefined && (
        <AppText
          role="heading"
          variant={isCondensed || isCompact ? 'section' : 'headline'}
          color="heading"
          numberOfLines={isCondensed ? 1 : 2}
          className="ml-1 flex-1"
        >
          {title}
        </AppText>
      )}
      {action}
    </HeaderBar>
  );
}

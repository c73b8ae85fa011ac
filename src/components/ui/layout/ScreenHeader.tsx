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
}

export function ScreenHeader({
  title,
  action,
  isCondensed = false,
}: ScreenHeaderProps): ReactElement {
  const isCompact = useIsCompactLayout();

  return (
    <HeaderBar>
      <IconButton icon="chevron-back" label="Back" onPress={navigateBack} />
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

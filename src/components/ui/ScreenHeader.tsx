import type { ReactElement, ReactNode } from 'react';
import { AppText } from './AppText';
import { BackButton } from './BackButton';
import { HeaderBar } from './HeaderBar';

interface ScreenHeaderProps {
  title?: string;
  action?: ReactNode;
}

export function ScreenHeader({ title, action }: ScreenHeaderProps): ReactElement {
  return (
    <HeaderBar>
      <BackButton />
      {title !== undefined && (
        <AppText
          role="heading"
          variant="headline"
          color="heading"
          numberOfLines={2}
          className="ml-1 flex-1"
        >
          {title}
        </AppText>
      )}
      {action}
    </HeaderBar>
  );
}

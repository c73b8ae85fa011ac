import { use, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { IsCacheOutdatedContext } from '@/contexts/QueryCacheContext';

interface TabContentProps {
  children: ReactNode;
}

/**
 * All of a tab below its header. After a change that the tab missed, it is concealed until it has
 * reloaded. It stays mounted and laid out, so it keeps its input and scroll position.
 */
export function TabContent({ children }: TabContentProps): ReactElement {
  const isOutdated = use(IsCacheOutdatedContext);

  return (
    <View
      aria-hidden={isOutdated}
      collapsable={false}
      className={`flex-1 ${isOutdated ? 'pointer-events-none opacity-0' : ''}`}
    >
      {children}
    </View>
  );
}

import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import type { GradientName } from '@/lib/theme';
import { HeroPanel } from './HeroPanel';
import { ScreenContent } from './ScreenContent';
import { ScreenHeader } from './ScreenHeader';

const COLLAPSE_OFFSET = 140;

interface HeroContentProps {
  /** Appears in the header once the picture has scrolled away. */
  title: string;
  gradient: GradientName;
  picture: ReactNode;
  action?: ReactNode;
  children: ReactNode;
}

/** The header and scrolling content of a detail screen that opens with a large picture. */
export function HeroContent({
  title,
  gradient,
  picture,
  action,
  children,
}: HeroContentProps): ReactElement {
  const [isCollapsed, setIsCollapsed] = useState(false);

  const hero = (
    <HeroPanel gradient={gradient}>
      <View className="h-52 items-center justify-end pb-4">{picture}</View>
    </HeroPanel>
  );

  return (
    <>
      <View
        className={`absolute inset-x-0 top-0 z-10 ${isCollapsed ? 'bg-background' : 'bg-transparent'}`}
      >
        <ScreenHeader title={isCollapsed ? title : undefined} action={action} isCondensed />
      </View>
      <ScreenContent
        hero={hero}
        onScroll={(event) => setIsCollapsed(event.nativeEvent.contentOffset.y > COLLAPSE_OFFSET)}
      >
        {children}
      </ScreenContent>
    </>
  );
}

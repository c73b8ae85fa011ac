import { useRef, type ReactElement, type ReactNode, type RefObject } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scrollToFocusedInput } from './scrollToFocusedInput';

interface ScreenContentProps extends Pick<ScrollViewProps, 'refreshControl' | 'onScroll'> {
  children: ReactNode;
  /** Scrolls with the content, outside its gutter. */
  hero?: ReactNode;
  /** Classes of the padded column that holds `children`. */
  className?: string;
  ref?: RefObject<ScrollView | null>;
}

export function ScreenContent({
  children,
  hero,
  className = 'gap-3 pb-6',
  ref,
  ...scrollProps
}: ScreenContentProps): ReactElement {
  const insets = useSafeAreaInsets();
  const defaultScrollRef = useRef<ScrollView>(null);
  const scrollRef = ref ?? defaultScrollRef;

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={32}
      contentContainerStyle={{ flexGrow: 1, paddingBottom: insets.bottom }}
      onLayout={(event) => scrollToFocusedInput(event.currentTarget, scrollRef.current)}
      {...scrollProps}
    >
      {hero}
      <View className={`grow px-4 pt-1 ${className}`}>{children}</View>
    </ScrollView>
  );
}

import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface ScreenContentProps extends Pick<ScrollViewProps, 'refreshControl' | 'onScroll'> {
  children: ReactNode;
  /** Scrolls with the content, outside its gutter. */
  hero?: ReactNode;
  /** Classes of the padded column that holds `children`. */
  className?: string;
  ref?: Ref<ScrollView>;
}

export function ScreenContent({
  children,
  hero,
  className = 'gap-3 pb-6',
  ...scrollProps
}: ScreenContentProps): ReactElement {
  const insets = useSafeAreaInsets();

  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={32}
      contentContainerStyle={{ flexGrow: 1, paddingBottom: insets.bottom }}
      {...scrollProps}
    >
      {hero}
      <View className={`grow px-4 pt-1 ${className}`}>{children}</View>
    </ScrollView>
  );
}

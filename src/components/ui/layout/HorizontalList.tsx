import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';
// Unlike React Native's ScrollView, this one scrolls inside a bottom sheet on Android.
import { ScrollView } from 'react-native-gesture-handler';

const styles = StyleSheet.create({
  content: { gap: 8, paddingHorizontal: 16, paddingVertical: 2 },
});

interface HorizontalListProps extends Pick<ScrollViewProps, 'onScroll' | 'onContentSizeChange'> {
  children: ReactNode;
}

/** A row of chips or cards that scrolls past the gutter to the screen's edges. */
export function HorizontalList({ children, ...scrollProps }: HorizontalListProps): ReactElement {
  return (
    <View className="-mx-4">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        {...scrollProps}
      >
        {children}
      </ScrollView>
    </View>
  );
}

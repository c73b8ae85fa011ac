import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
// Unlike React Native's ScrollView, this one scrolls inside a bottom sheet on Android.
import { ScrollView } from 'react-native-gesture-handler';

const styles = StyleSheet.create({
  content: { gap: 8, paddingHorizontal: 16, paddingVertical: 2 },
});

interface HorizontalListProps {
  children: ReactNode;
}

/** A row of chips or cards that scrolls past the gutter to the screen's edges. */
export function HorizontalList({ children }: HorizontalListProps): ReactElement {
  return (
    <View className="-mx-4">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
    </View>
  );
}

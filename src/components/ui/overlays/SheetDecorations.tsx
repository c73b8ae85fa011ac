import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

interface SheetBackdropProps {
  /** -1 when the sheet is closed, 0 when it is open. */
  animatedIndex: SharedValue<number>;
  onPress: () => void;
}

/** Not an accessibility element: screen readers use the sheet's Close button. */
export function SheetBackdrop({ animatedIndex, onPress }: SheetBackdropProps): ReactElement {
  const fadeStyle = useAnimatedStyle(() => ({ opacity: animatedIndex.get() + 1 }));

  return (
    <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]}>
      <View
        className="flex-1 bg-backdrop"
        onStartShouldSetResponder={() => true}
        onResponderRelease={onPress}
      />
    </Animated.View>
  );
}

export function SheetBackground(): ReactElement {
  return (
    <View className="pointer-events-none absolute -inset-px rounded-t-sheet border border-border bg-background" />
  );
}

export function SheetHandle(): ReactElement {
  return (
    <View className="items-center pb-1 pt-2.5">
      <View className="h-1 w-10 rounded-full bg-track" />
    </View>
  );
}

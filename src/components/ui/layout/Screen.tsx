import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';

interface ScreenProps {
  children: ReactNode;
}

/** The root of every route: a header, a ScreenContent or a list, then an optional ActionFooter. */
export function Screen({ children }: ScreenProps): ReactElement {
  return (
    <View className="flex-1 bg-background">
      {/* Android draws edge to edge and does not resize the window, so it needs padding too. */}
      <KeyboardAvoidingView behavior="padding" className="flex-1">
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

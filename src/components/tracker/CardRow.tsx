import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

export interface RowPosition {
  isFirst: boolean;
  isLast: boolean;
}

interface CardRowProps extends RowPosition {
  children: ReactNode;
}

/** Draws one row's part of a card, for a virtualized list that cannot wrap its rows in one. */
export function CardRow({ isFirst, isLast, children }: CardRowProps): ReactElement {
  const topClass = isFirst ? 'rounded-t-card' : 'rounded-t-none';
  const bottomClass = isLast ? 'rounded-b-card' : 'rounded-b-none';

  return (
    <View className={`mx-1.5 bg-surface px-3.5 ${topClass} ${bottomClass}`}>
      <View className={`border-border ${isFirst ? 'border-t-0' : 'border-t'}`}>{children}</View>
    </View>
  );
}

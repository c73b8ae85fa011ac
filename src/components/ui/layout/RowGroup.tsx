import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from './Card';

interface RowGroupProps {
  children: ReactNode;
}

/** A card with a divider between its rows. */
export function RowGroup({ children }: RowGroupProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <Card padding="none">
      {rows.map((row, index) => (
        <View
          key={row.key}
          className={`mx-4 border-border ${index > 0 ? 'border-t' : 'border-t-0'}`}
        >
          {row}
        </View>
      ))}
    </Card>
  );
}

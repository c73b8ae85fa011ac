import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useIsCompactLayout } from '@/hooks/ui/useIsCompactLayout';

interface ColumnsProps {
  /** The narrowest window that fits the columns at 100% text. */
  minWidth?: number;
  children: ReactNode;
}

/** Equal columns that stack when the text is too large for them. */
export function Columns({ minWidth, children }: ColumnsProps): ReactElement {
  const isCompact = useIsCompactLayout(minWidth);
  const columns = Children.toArray(children).filter(isValidElement);

  return (
    <View className={`gap-3 ${isCompact ? 'flex-col' : 'flex-row'}`}>
      {columns.map((column) => (
        <View key={column.key} className={isCompact ? 'flex-none' : 'flex-1'}>
          {column}
        </View>
      ))}
    </View>
  );
}

import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useIsCompactLayout } from '@/hooks/ui/useIsCompactLayout';

interface ColumnsProps {
  children: ReactNode;
}

/** Equal columns that stack when the text is too large for them. */
export function Columns({ children }: ColumnsProps): ReactElement {
  const isCompact = useIsCompactLayout();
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

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface CheckListProps {
  items: readonly string[];
}

export function CheckList({ items }: CheckListProps): ReactElement {
  return (
    <View className="gap-2.5">
      {items.map((item) => (
        <View key={item} className="flex-row gap-2.5">
          <Icon name="checkmark-circle" size={22} color="green" />
          <AppText className="flex-1">{item}</AppText>
        </View>
      ))}
    </View>
  );
}

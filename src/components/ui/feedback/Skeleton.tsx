import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/layout/Card';

const ROW_COUNT = 4;

export function Skeleton(): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading" className="gap-3">
      <View className="h-32 rounded-card bg-gray-tint" />
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <Card key={index} padding="small" className="flex-row items-center gap-3">
          <View className="h-[52px] w-[52px] rounded-button bg-gray-tint" />
          <View className="flex-1 gap-2">
            <View className="h-4 w-1/2 rounded-full bg-gray-tint" />
            <View className="h-3 w-3/4 rounded-full bg-gray-tint" />
          </View>
        </Card>
      ))}
    </View>
  );
}

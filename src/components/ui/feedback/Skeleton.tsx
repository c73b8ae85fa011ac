import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/layout/Card';

const ROW_COUNT = 4;
/** Most queries end sooner. Their placeholders would only flash, and delay the content. */
const PLACEHOLDER_DELAY_MS = 200;

function Placeholders(): ReactElement {
  return (
    <>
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
    </>
  );
}

export function Skeleton(): ReactElement {
  const [hasDelayElapsed, setHasDelayElapsed] = useState(false);

  useEffect(() => {
    const timeoutId = setTimeout(() => setHasDelayElapsed(true), PLACEHOLDER_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  return (
    <View accessible role="progressbar" aria-label="Loading" className="min-h-32 gap-3">
      {hasDelayElapsed && <Placeholders />}
    </View>
  );
}

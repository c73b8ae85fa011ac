import type { ReactElement } from 'react';
import { View } from 'react-native';
import { STAGES } from '@/domain/babies/age';
import type { Stage } from '@/lib/types';

interface StageProgressProps {
  stage: Stage;
  /** Elapsed fraction of `stage`, from 0 to 1. */
  progress: number;
}

export function StageProgress({ stage, progress }: StageProgressProps): ReactElement {
  function getFillPercent(segmentStage: Stage): number {
    if (segmentStage === stage) return progress * 100;
    return segmentStage < stage ? 100 : 0;
  }

  return (
    <View className="mr-3 mt-2 flex-row gap-1">
      {STAGES.map((segmentStage) => (
        <View
          key={segmentStage}
          className="h-1.5 flex-1 overflow-hidden rounded-full bg-hero-surface"
        >
          <View
            className="h-full bg-hero-progress"
            style={{ width: `${getFillPercent(segmentStage)}%` }}
          />
        </View>
      ))}
    </View>
  );
}

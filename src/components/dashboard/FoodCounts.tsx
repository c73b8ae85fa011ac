import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { TRACKER_TAB_LABELS } from '@/components/tracker/trackerTabs';
import { AppText } from '@/components/ui/display/AppText';
import type { Dashboard } from '@/services/dashboardService';

const COUNTED_TABS = ['tried', 'liked', 'toRetry'] as const;

interface FoodCountsProps {
  counts: Dashboard['counts'];
}

export function FoodCounts({ counts }: FoodCountsProps): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-2">
      {COUNTED_TABS.map((tab) => (
        <Pressable
          key={tab}
          role="button"
          aria-label={`${counts[tab]} ${TRACKER_TAB_LABELS[tab]}`}
          onPress={() => router.navigate({ pathname: '/foods', params: { tab } })}
          className="min-h-11 grow flex-row items-center justify-center gap-1.5 rounded-control bg-hero-surface px-1.5 active:opacity-70"
        >
          <AppText variant="section" color="on-primary">
            {counts[tab]}
          </AppText>
          <AppText variant="caption" color="on-primary">
            {TRACKER_TAB_LABELS[tab]}
          </AppText>
        </Pressable>
      ))}
    </View>
  );
}

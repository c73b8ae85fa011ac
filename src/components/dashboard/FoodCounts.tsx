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
    <View className="grow flex-row justify-around">
      {COUNTED_TABS.map((tab) => (
        <Pressable
          key={tab}
          role="button"
          aria-label={`${counts[tab]} ${TRACKER_TAB_LABELS[tab]}`}
          onPress={() => router.navigate({ pathname: '/foods', params: { tab } })}
          className="min-h-11 min-w-11 items-center justify-center rounded-control px-1.5 active:bg-hero-surface"
        >
          <AppText variant="section" color="on-primary">
            {counts[tab]}
          </AppText>
          <AppText variant="small" color="on-primary">
            {TRACKER_TAB_LABELS[tab]}
          </AppText>
        </Pressable>
      ))}
    </View>
  );
}

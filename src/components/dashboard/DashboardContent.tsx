import type { ReactElement } from 'react';
import { HouseholdUpdates } from '@/components/caregivers/HouseholdUpdates';
import { DownloadRetry } from '@/components/content/DownloadRetry';
import { ShortcutRow, type Shortcut } from '@/components/navigation/ShortcutRow';
import { AllergenWeekSection } from '@/components/allergens/AllergenWeekSection';
import { ReadinessCard } from '@/components/babies/ReadinessCard';
import { AlreadyTriedCard } from '@/components/triedFoods/AlreadyTriedCard';
import { Columns } from '@/components/ui/layout/Columns';
import { ScreenContent } from '@/components/ui/layout/ScreenContent';
import { useSyncRefreshControl } from '@/components/ui/feedback/useSyncRefreshControl';
import type { Dashboard } from '@/services/dashboardService';
import { AllergenStepCard } from './AllergenStepCard';
import { LeaveOutCard } from './LeaveOutCard';
import { MenuSection } from './MenuSection';
import { PauseReminderCard } from './PauseReminderCard';
import { RecommendedArticles } from './RecommendedArticles';
import { RecommendedRecipes } from './RecommendedRecipes';
import { ReofferCard } from './ReofferCard';
import { StageCard } from './StageCard';
import { SuggestionCard } from './SuggestionCard';
import { TasteWatchCard } from './TasteWatchCard';
import { TipCard } from './TipCard';

const SHORTCUTS: Shortcut[] = [
  { label: 'Shopping', icon: 'cart', tone: 'green', path: '/shopping' },
  { label: 'Diary', icon: 'calendar', tone: 'blue', path: '/diary' },
  { label: 'Reactions', icon: 'pulse', tone: 'purple', path: '/reactions' },
];

interface DashboardContentProps {
  dashboard: Dashboard;
}

export function DashboardContent({ dashboard }: DashboardContentProps): ReactElement {
  const { age, menu, suggestion, nextAllergenStep } = dashboard;
  const refreshControl = useSyncRefreshControl();

  return (
    <ScreenContent refreshControl={refreshControl} className="gap-3 pb-24">
      <HouseholdUpdates />
      <StageCard age={age} counts={dashboard.counts} />
      {menu?.tasteWatches.map((watch) => (
        <TasteWatchCard key={watch.endsAt} watch={watch} />
      ))}
      <LeaveOutCard names={dashboard.namesToLeaveOut} />
      <AlreadyTriedCard />
      {menu && <MenuSection menu={menu} />}
      {menu && <ShortcutRow shortcuts={SHORTCUTS} isStacked />}
      <PauseReminderCard pauses={dashboard.pauses} />
      {age.phase === 'early' && <ReadinessCard />}
      <TipCard dailyTip={dashboard.dailyTip} />
      {(suggestion || nextAllergenStep) && (
        <Columns>
          {suggestion && <SuggestionCard suggestion={suggestion} />}
          {nextAllergenStep && <AllergenStepCard entry={nextAllergenStep} />}
        </Columns>
      )}
      <AllergenWeekSection allergenDays={menu?.allergenDays ?? []} />
      <ReofferCard entries={dashboard.reofferReminders} />
      <RecommendedRecipes listings={dashboard.recipes} />
      <RecommendedArticles articles={dashboard.articles} phase={age.phase} />
      {dashboard.isContentMissing && <DownloadRetry title="Guidance isn’t on this phone yet" />}
    </ScreenContent>
  );
}

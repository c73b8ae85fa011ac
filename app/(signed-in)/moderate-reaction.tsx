import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { EmergencyRow } from '@/components/emergency/EmergencyRow';
import { DoctorDisclaimer } from '@/components/reactions/DoctorDisclaimer';
import { HealthTopicRow } from '@/components/reactions/HealthTopicRow';
import { MealPauseNotices } from '@/components/reactions/MealPauseNotices';
import { ReactionDetailsRow } from '@/components/reactions/ReactionDetailsRow';
import { formatDoctor } from '@/components/reactions/reactionText';
import { useOpenReactionSheet } from '@/components/reactions/useOpenReactionSheet';
import { ActionFooter } from '@/components/ui/layout/ActionFooter';
import { Button } from '@/components/ui/buttons/Button';
import { Card } from '@/components/ui/layout/Card';
import { HeaderBar } from '@/components/ui/layout/HeaderBar';
import { PageIntro } from '@/components/ui/layout/PageIntro';
import { RowGroup } from '@/components/ui/layout/RowGroup';
import { Screen } from '@/components/ui/layout/Screen';
import { ScreenContent } from '@/components/ui/layout/ScreenContent';
import { StepList } from '@/components/ui/display/StepList';
import { useBabies } from '@/contexts/BabiesContext';
import { useMealReactions } from '@/hooks/reactions/useReactions';
import { navigateBack } from '@/lib/navigation';
import { indexBy } from '@/utils/collections';

const NEXT_STEPS = [
  'Stop the food until you’ve talked to the doctor.',
  'Stay close for 2 hours, and watch for vomiting for up to 4 hours.',
  'If it gets worse, or shows in a second part of the body, call emergency services.',
];

export default function ModerateReactionScreen(): ReactElement {
  const { mealId } = useLocalSearchParams<{ mealId?: string }>();
  const reactionsQuery = useMealReactions(mealId);
  const { babies } = useBabies();
  const openReactionSheet = useOpenReactionSheet();
  const events = reactionsQuery.data?.flatMap((mealReaction) => mealReaction.events) ?? [];
  const affectedBabies = reactionsQuery.data?.map((mealReaction) => mealReaction.baby) ?? [];
  const topicsByCode = indexBy(
    events.flatMap((event) => event.healthTopics),
    (topic) => topic.conditionCode,
  );

  return (
    <Screen>
      <HeaderBar />
      <ScreenContent>
        <PageIntro
          pictureId="stethoscope"
          tone="blue"
          title={`Call ${formatDoctor(affectedBabies.length > 0 ? affectedBabies : babies)} today`}
          message="You did well to notice. A photo of any skin changes will help."
        />
        <MealPauseNotices query={reactionsQuery} />
        <Card>
          <StepList steps={NEXT_STEPS} />
        </Card>
        <RowGroup>
          <EmergencyRow />
          {reactionsQuery.data?.flatMap((mealReaction) =>
            mealReaction.events.map(({ key, logIds }) => (
              <ReactionDetailsRow
                key={key}
                baby={mealReaction.baby}
                onPress={() => openReactionSheet(logIds)}
              />
            )),
          )}
          {[...topicsByCode.values()].map((topic) => (
            <HealthTopicRow key={topic.conditionCode} topic={topic} />
          ))}
        </RowGroup>
      </ScreenContent>
      <ActionFooter>
        <DoctorDisclaimer />
        <Button label="Got it" onPress={navigateBack} />
      </ActionFooter>
    </Screen>
  );
}

import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { EmergencyCallButton } from '@/components/emergency/EmergencyCallButton';
import { EmergencySigns } from '@/components/emergency/EmergencySigns';
import { UrgentNoticeHeader } from '@/components/emergency/UrgentNoticeHeader';
import { DoctorDisclaimer } from '@/components/reactions/DoctorDisclaimer';
import { MealPauseNotices } from '@/components/reactions/MealPauseNotices';
import { formatDoctor } from '@/components/reactions/reactionText';
import { ActionFooter } from '@/components/ui/layout/ActionFooter';
import { AppText } from '@/components/ui/display/AppText';
import { Button } from '@/components/ui/buttons/Button';
import { Screen } from '@/components/ui/layout/Screen';
import { ScreenContent } from '@/components/ui/layout/ScreenContent';
import { useBabies } from '@/contexts/BabiesContext';
import { useIsCompactLayout } from '@/hooks/ui/useIsCompactLayout';
import { useMealReactions } from '@/hooks/reactions/useReactions';
import { navigateBack } from '@/lib/navigation';

/** In a smaller window the signs could push the call button out of view, so the footer pins it. */
const MIN_INLINE_CALL_WINDOW = { width: 350, height: 760 };

export default function UrgentNoticeScreen(): ReactElement {
  const { mealId } = useLocalSearchParams<{ mealId?: string }>();
  const reactionsQuery = useMealReactions(mealId);
  const { babies } = useBabies();
  const { height } = useWindowDimensions();
  const isCompact = useIsCompactLayout(MIN_INLINE_CALL_WINDOW.width);
  const isCallPinned = isCompact || height < MIN_INLINE_CALL_WINDOW.height;

  const closeAction = (
    <>
      <DoctorDisclaimer />
      <Button variant="outline" label="Close" onPress={navigateBack} />
    </>
  );

  return (
    <Screen>
      <UrgentNoticeHeader />
      <ScreenContent className="gap-2.5 pb-3">
        <AppText role="heading" variant={isCallPinned ? 'section' : 'title'} color="heading">
          Call emergency services now if you see
        </AppText>
        <EmergencySigns />
        {!isCallPinned && <EmergencyCallButton />}
        <AppText>
          Give epinephrine now if it was prescribed.{' '}
          <AppText variant="label">Keep your child lying flat</AppText>, never held upright: on
          their side if vomiting or unconscious, or sitting with legs out if breathing is hard.
        </AppText>
        <AppText>
          Stop offering the food and{' '}
          <AppText variant="label">contact {formatDoctor(babies)}</AppText>, even if things seem
          better.
        </AppText>
        <MealPauseNotices query={reactionsQuery} />
        {isCallPinned && closeAction}
      </ScreenContent>
      <ActionFooter>{isCallPinned ? <EmergencyCallButton /> : closeAction}</ActionFooter>
    </Screen>
  );
}

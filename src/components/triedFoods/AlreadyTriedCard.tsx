import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/buttons/IconButton';
import { PictureTile } from '@/components/ui/display/PictureTile';
import { Card } from '@/components/ui/layout/Card';
import { Button } from '@/components/ui/buttons/Button';
import { AppText } from '@/components/ui/display/AppText';
import { useActiveBaby } from '@/contexts/BabiesContext';
import { getBabyAge } from '@/domain/babies/age';
import { useIsTriedPromptDue, useTriedReportActions } from '@/hooks/triedFoods/useTriedReport';
import { useAsyncAction } from '@/hooks/ui/useAsyncAction';
import { useToday } from '@/hooks/ui/useToday';
import { openAlreadyTried } from '@/lib/navigation';

/** Renders nothing under 4 months, once the baby has a history, and after its dismissal. */
export const AlreadyTriedCard = memo(function AlreadyTriedCard(): ReactNode {
  const baby = useActiveBaby();
  const { phase } = getBabyAge(baby, useToday());
  const isPromptDue = useIsTriedPromptDue(baby.id);
  const dismissal = useAsyncAction(useTriedReportActions(baby.id).dismissPrompt);

  if (phase === 'not_ready' || !isPromptDue) return null;
  return (
    <Card padding="small" className="gap-2.5">
      <View className="flex-row items-start gap-3">
        <PictureTile pictureId="bowl_with_spoon" tone="green" />
        <View className="flex-1 gap-0.5">
          <AppText variant="item">Has {baby.name} already started?</AppText>
          <AppText variant="caption" color="muted">
            Tap the foods so far, and we’ll pick up from there.
          </AppText>
        </View>
        <View className="-m-2">
          <IconButton
            variant="plain"
            icon="close"
            color="muted"
            label="Dismiss this question"
            onPress={dismissal.run}
          />
        </View>
      </View>
      <Button variant="tinted" label="Choose foods" onPress={openAlreadyTried} />
    </Card>
  );
});

import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/display/AppText';
import { Button } from '@/components/ui/buttons/Button';
import { Card } from '@/components/ui/layout/Card';
import { PictureTile } from '@/components/ui/display/PictureTile';
import { memoByValue } from '@/components/ui/memoByValue';
import type { DailyTip } from '@/domain/dashboard/tips';
import { formatReviewStatus } from '@/utils/formatText';

interface TipCardProps {
  dailyTip: DailyTip;
}

export const TipCard = memoByValue(function TipCard({
  dailyTip: { tip, lockedTip },
}: TipCardProps): ReactNode {
  if (!tip && !lockedTip) return null;
  return (
    <Card padding="none">
      {tip && (
        <View className="flex-row gap-3 p-3.5">
          <PictureTile pictureId="light_bulb" tone="yellow" size="small" />
          <View className="flex-1 gap-0.5">
            <AppText role="heading" variant="overline" color="muted">
              {lockedTip ? 'A tip for you' : 'Today’s tip'}
            </AppText>
            <AppText>{tip.body ?? 'Connect to download today’s tip.'}</AppText>
            <AppText variant="caption" color="muted">
              {formatReviewStatus(tip)}
            </AppText>
          </View>
        </View>
      )}
      {lockedTip && (
        <View className={`mx-3.5 border-border ${tip ? 'border-t' : 'border-t-0'}`}>
          <Button
            variant="link"
            icon="lock-closed-outline"
            label="Unlock today’s tip"
            onPress={() => router.navigate('/paywall')}
          />
        </View>
      )}
    </Card>
  );
});

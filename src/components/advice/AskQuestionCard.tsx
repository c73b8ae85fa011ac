import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Illustration } from '@/components/illustrations/Illustration';
import { AppText } from '@/components/ui/AppText';
import { GradientPanel } from '@/components/ui/GradientPanel';
import { Icon } from '@/components/ui/Icon';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { openQuestionForm } from '@/lib/navigation';

export function AskQuestionCard(): ReactElement {
  const isCompact = useIsCompactLayout();

  return (
    <Pressable role="button" onPress={openQuestionForm} className="active:opacity-70">
      <GradientPanel
        gradient="purpleCoral"
        className="flex-row items-center gap-3 rounded-card p-4"
      >
        {!isCompact && <Illustration id="stethoscope" size={52} />}
        <View className="flex-1 gap-0.5">
          <AppText variant="section">Ask a question</AppText>
          <AppText variant="caption">Replies appear here.{'\n'}Not for emergencies.</AppText>
        </View>
        <View className="h-11 w-11 items-center justify-center rounded-full bg-surface">
          <Icon name="arrow-forward" size={22} />
        </View>
      </GradientPanel>
    </Pressable>
  );
}

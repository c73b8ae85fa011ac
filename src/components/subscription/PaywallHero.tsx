import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BowlIllustration } from '@/components/illustrations/BowlIllustration';
import { Illustration } from '@/components/illustrations/Illustration';
import { HeroPanel } from '@/components/ui/layout/HeroPanel';
import { illustrationColors } from '@/lib/theme';

export function PaywallHero(): ReactElement {
  return (
    <HeroPanel gradient="coral">
      <View className="h-48 flex-row items-end justify-center pb-4">
        <View className="gap-3 pb-4">
          <View className="self-end">
            <Illustration id="sparkles" size={40} />
          </View>
          <Illustration id="peach" size={60} />
        </View>
        <BowlIllustration color={illustrationColors.greenPuree} width={176} />
        <View className="pb-2">
          <Illustration id="strawberry" size={60} />
        </View>
      </View>
    </HeroPanel>
  );
}

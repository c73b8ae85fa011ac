import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Paywall } from '@/components/subscription/Paywall';
import { HeaderBar } from '@/components/ui/layout/HeaderBar';
import { IconButton } from '@/components/ui/buttons/IconButton';
import { QueryView } from '@/components/ui/feedback/QueryView';
import { Screen } from '@/components/ui/layout/Screen';
import { useSubscription } from '@/hooks/subscription/useSubscription';
import { navigateBack } from '@/lib/navigation';

export default function PaywallScreen(): ReactElement {
  const { next } = useLocalSearchParams<{ next?: string }>();
  const query = useSubscription();

  return (
    <Screen>
      <View className="absolute right-0 top-0 z-10">
        <HeaderBar>
          <IconButton icon="close" label="Close" onPress={navigateBack} />
        </HeaderBar>
      </View>
      <QueryView query={query}>
        {(subscription) => <Paywall subscription={subscription} nextPath={next} />}
      </QueryView>
    </Screen>
  );
}

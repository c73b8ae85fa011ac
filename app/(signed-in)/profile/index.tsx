import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ReceivedInvitations } from '@/components/caregivers/ReceivedInvitations';
import { UnconfirmedMembershipNotice } from '@/components/caregivers/UnconfirmedMembershipNotice';
import { AboutSection } from '@/components/profile/AboutSection';
import { AccountCard } from '@/components/profile/AccountCard';
import { AccountSection } from '@/components/profile/AccountSection';
import { DailyTipSection } from '@/components/profile/DailyTipSection';
import { FamilySection } from '@/components/profile/FamilySection';
import { FlaggedRecordsLink } from '@/components/profile/FlaggedRecordsLink';
import { SyncSection } from '@/components/profile/SyncSection';
import { SubscriptionCard } from '@/components/subscription/SubscriptionCard';
import { AppText } from '@/components/ui/display/AppText';
import { QueryView } from '@/components/ui/feedback/QueryView';
import { Screen } from '@/components/ui/layout/Screen';
import { ScreenContent } from '@/components/ui/layout/ScreenContent';
import { ScreenHeader } from '@/components/ui/layout/ScreenHeader';
import { Section } from '@/components/ui/layout/Section';
import { useSubscription } from '@/hooks/subscription/useSubscription';

export default function ProfileScreen(): ReactElement {
  const subscriptionQuery = useSubscription();

  return (
    <Screen>
      <View className="bg-band">
        <ScreenHeader title="Profile" />
      </View>
      <QueryView query={subscriptionQuery}>
        {(subscription) => (
          <ScreenContent hero={<AccountCard />} className="gap-4 pb-6">
            <UnconfirmedMembershipNotice />
            <FlaggedRecordsLink />
            <ReceivedInvitations />
            <FamilySection />
            <Section title="Subscription">
              <SubscriptionCard subscription={subscription} />
            </Section>
            <DailyTipSection />
            <SyncSection />
            <AboutSection />
            <AccountSection />
            <AppText variant="caption" color="muted" className="text-center">
              Spoonlet {Constants.expoConfig?.version}
            </AppText>
          </ScreenContent>
        )}
      </QueryView>
    </Screen>
  );
}

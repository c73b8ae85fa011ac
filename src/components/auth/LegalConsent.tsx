import type { ReactElement } from 'react';
import { View } from 'react-native';
import { LegalLinks } from '@/components/content/LegalLinks';
import { AppText } from '@/components/ui/display/AppText';

export function LegalConsent(): ReactElement {
  return (
    <View>
      <AppText variant="caption" color="muted">
        By continuing, you agree to our terms and privacy policy.
      </AppText>
      <View className="flex-row flex-wrap gap-x-5">
        <LegalLinks />
      </View>
    </View>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { useOpenLegalPage } from '@/hooks/useOpenLegalPage';

export function LegalConsent(): ReactElement {
  const openLegalPage = useOpenLegalPage();

  return (
    <View>
      <AppText variant="caption" color="muted">
        By continuing, you agree to our terms and privacy policy.
      </AppText>
      <View className="flex-row flex-wrap gap-x-5">
        <Button variant="link" label="Terms" onPress={() => openLegalPage('terms')} />
        <Button variant="link" label="Privacy" onPress={() => openLegalPage('privacy')} />
      </View>
    </View>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/display/AppText';
import { Section } from '@/components/ui/layout/Section';
import type { ListSection } from '@/domain/shopping/householdList';

interface AisleHeadingProps {
  section: ListSection;
}

export function AisleHeading({ section: { title, lines } }: AisleHeadingProps): ReactElement {
  const checkedCount = lines.filter(({ isChecked }) => isChecked).length;

  return (
    <View className="px-1.5 py-2">
      <Section
        title={title}
        action={
          <AppText variant="control" color={checkedCount === lines.length ? 'green' : 'muted'}>
            {`${checkedCount} of ${lines.length}`}
          </AppText>
        }
      />
    </View>
  );
}

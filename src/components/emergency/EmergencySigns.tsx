import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { RowGroup } from '@/components/ui/RowGroup';

const MAIN_SIGNS = [
  'Trouble breathing',
  'Swollen face, lips or tongue',
  'Repeated vomiting',
  'Pale, floppy or hard to wake',
  'Hives all over',
];

/** Must cover every symptom and combination whose severity floor is severe. */
export function EmergencySigns(): ReactElement {
  return (
    <RowGroup>
      {MAIN_SIGNS.map((sign) => (
        <View key={sign} className="flex-row items-center gap-2.5 py-2.5">
          <Icon name="warning" color="red" />
          <AppText variant="item" className="flex-1">
            {sign}
          </AppText>
        </View>
      ))}
      <AppText variant="caption" className="py-2.5">
        Also for wheezing, nonstop coughing, a hoarse cry, trouble swallowing, severe diarrhea, or{' '}
        <AppText variant="captionStrong">signs in two parts of the body</AppText>, like hives with
        vomiting.
      </AppText>
    </RowGroup>
  );
}

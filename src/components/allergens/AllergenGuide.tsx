import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ReviewerNote } from '@/components/content/ReviewerNote';
import type { PictureId } from '@/components/illustrations/Illustration';
import { AppText } from '@/components/ui/display/AppText';
import { PictureTile } from '@/components/ui/display/PictureTile';
import { RowGroup } from '@/components/ui/layout/RowGroup';
import { Section } from '@/components/ui/layout/Section';
import { StepList } from '@/components/ui/display/StepList';
import type { Allergen } from '@/lib/types';
import { splitLines } from '@/utils/formatText';

interface AmountRowProps {
  pictureId: PictureId;
  title: string;
  text: string;
}

function AmountRow({ pictureId, title, text }: AmountRowProps): ReactElement {
  return (
    <View className="flex-row gap-3 py-3.5">
      <PictureTile pictureId={pictureId} tone="yellow" size="small" />
      <View className="flex-1 gap-0.5">
        <AppText variant="label">{title}</AppText>
        <AppText>{text}</AppText>
      </View>
    </View>
  );
}

interface AllergenGuideProps {
  allergen: Allergen;
  isIntroduced: boolean;
}

/** Until the allergen is introduced, the full serving comes last, apart from the start amount. */
export function AllergenGuide({ allergen, isIntroduced }: AllergenGuideProps): ReactElement {
  const maintenanceCard = (
    <RowGroup>
      <AmountRow
        pictureId="calendar"
        title={isIntroduced ? 'How often' : 'Once it’s introduced'}
        text={allergen.maintenanceInstructions}
      />
    </RowGroup>
  );

  return (
    <>
      {isIntroduced && maintenanceCard}
      <Section title="How to introduce it">
        <RowGroup>
          <AmountRow pictureId="spoon" title="Start with" text={allergen.startAmount} />
          <View className="gap-3 py-4">
            <StepList steps={splitLines(allergen.howTo)} />
            <ReviewerNote item={allergen} />
          </View>
        </RowGroup>
      </Section>
      {!isIntroduced && maintenanceCard}
    </>
  );
}

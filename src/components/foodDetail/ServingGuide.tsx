import { useState, type ReactElement } from 'react';
import { ReviewerNote } from '@/components/content/ReviewerNote';
import { STAGE_OPTIONS } from '@/components/content/stageOptions';
import { AppText } from '@/components/ui/display/AppText';
import { Button } from '@/components/ui/buttons/Button';
import { Card } from '@/components/ui/layout/Card';
import { Notice } from '@/components/ui/feedback/Notice';
import { SegmentedControl } from '@/components/ui/forms/SegmentedControl';
import type { BabyAge } from '@/domain/babies/age';
import type { FoodGuide } from '@/domain/foods/servings';
import type { Texture } from '@/lib/types';
import { StageServings } from './StageServings';

interface ServingGuideProps {
  food: FoodGuide;
  age: BabyAge;
  /** An avoided or paused food starts collapsed, so that the page does not invite serving it. */
  isExcluded: boolean;
}

export function ServingGuide({ food, age, isExcluded }: ServingGuideProps): ReactElement {
  const [stage, setStage] = useState(age.stage);
  const [texture, setTexture] = useState<Texture | null>(null);
  const [isExpanded, setIsExpanded] = useState(false);

  if (isExcluded && !isExpanded) {
    return (
      <Button
        variant="link"
        icon="book-outline"
        label="Show the serving guide"
        onPress={() => setIsExpanded(true)}
      />
    );
  }
  return (
    <>
      {food.status === 'archived' && (
        <Notice
          tone="gray"
          icon="archive"
          title="No longer in the food guide"
          message="This advice isn’t kept up to date. Your history stays."
        />
      )}
      <SegmentedControl
        label="How to serve it at"
        options={STAGE_OPTIONS}
        value={stage}
        onChange={setStage}
      />
      <StageServings
        food={food}
        stage={stage}
        age={age}
        texture={texture}
        onTextureChange={setTexture}
      />
      <Notice
        tone="yellow"
        icon="shield-checkmark"
        title="Choking safety"
        message={food.chokingNote}
      />
      {food.generalNote !== null && (
        <Card className="gap-1">
          <AppText role="heading" variant="item">
            Good to know
          </AppText>
          <AppText>{food.generalNote}</AppText>
        </Card>
      )}
      <ReviewerNote item={food} />
    </>
  );
}

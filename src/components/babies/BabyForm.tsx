import { useRef, type ReactElement, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';
import { ActionFooter } from '@/components/ui/layout/ActionFooter';
import { Button } from '@/components/ui/buttons/Button';
import { ScreenContent } from '@/components/ui/layout/ScreenContent';
import type { BabyFormDraft } from '@/domain/babies/babyDraft';
import { useAsyncAction } from '@/hooks/ui/useAsyncAction';
import type { DraftForm } from '@/hooks/ui/useDraftForm';
import { AvoidedFoodsField } from './AvoidedFoodsField';
import { BabyFeedingFields } from './BabyFeedingFields';
import { BabyIdentityFields } from './BabyIdentityFields';
import { BabyOptionalFields } from './BabyOptionalFields';
import { KnownAllergiesField } from './KnownAllergiesField';

interface BabyFormProps {
  form: DraftForm<BabyFormDraft>;
  /** Undefined for a baby that is not saved yet. */
  babyId?: string;
  onSave: (draft: BabyFormDraft) => Promise<void>;
  /** Shown before the fields. */
  notices?: ReactNode;
  /** Shown after the fields. */
  children?: ReactNode;
}

export function BabyForm({ form, babyId, onSave, notices, children }: BabyFormProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);

  const saveBaby = useAsyncAction(() =>
    form.submit(onSave, (errors) => {
      if (errors.name || errors.birthDate) scrollRef.current?.scrollTo({ y: 0 });
      else scrollRef.current?.scrollToEnd();
    }),
  );

  return (
    <>
      <ScreenContent ref={scrollRef} className="gap-5 pb-6">
        {notices}
        <BabyIdentityFields form={form} />
        <BabyFeedingFields form={form} />
        <KnownAllergiesField form={form} />
        <AvoidedFoodsField form={form} babyId={babyId} />
        <BabyOptionalFields form={form} />
        {children}
      </ScreenContent>
      <ActionFooter>
        <Button label="Save" isLoading={saveBaby.isRunning} onPress={saveBaby.run} />
      </ActionFooter>
    </>
  );
}

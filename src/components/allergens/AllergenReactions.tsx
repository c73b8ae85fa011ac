import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ReactionCard } from '@/components/reactions/ReactionCard';
import { Button } from '@/components/ui/buttons/Button';
import { Section } from '@/components/ui/layout/Section';
import type { ReactionEvent } from '@/domain/reactions/reactionHistory';
import { useDateFormatter } from '@/hooks/ui/useDateFormatter';

const PREVIEW_REACTION_COUNT = 3;

interface AllergenReactionsProps {
  reactions: ReactionEvent[];
}

export function AllergenReactions({ reactions }: AllergenReactionsProps): ReactNode {
  const dateFormatter = useDateFormatter();

  if (reactions.length === 0) return null;
  return (
    <Section title="Reactions">
      {reactions.slice(0, PREVIEW_REACTION_COUNT).map((event) => (
        <ReactionCard key={event.key} event={event} dateFormatter={dateFormatter} />
      ))}
      {reactions.length > PREVIEW_REACTION_COUNT && (
        <Button
          variant="link"
          label="See earlier reactions"
          onPress={() => router.navigate('/reactions')}
        />
      )}
    </Section>
  );
}

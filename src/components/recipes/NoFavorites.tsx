import type { ReactElement } from 'react';
import { Button } from '@/components/ui/buttons/Button';
import { EmptyState } from '@/components/ui/feedback/EmptyState';

interface NoFavoritesProps {
  isSearching: boolean;
  onBrowse: () => void;
}

export function NoFavorites({ isSearching, onBrowse }: NoFavoritesProps): ReactElement {
  return (
    <EmptyState
      pictureId="heart"
      title={isSearching ? 'No favorites match' : 'No favorites yet'}
      message="Tap the heart on a recipe to keep it here."
    >
      <Button variant="tinted" label="Browse recipes" onPress={onBrowse} />
    </EmptyState>
  );
}

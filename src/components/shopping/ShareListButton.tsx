import type { ReactNode } from 'react';
import { IconButton } from '@/components/ui/buttons/IconButton';
import { usePlatformServices } from '@/contexts/PlatformServicesContext';
import type { ShoppingLine } from '@/domain/shopping/lines';
import { formatSharedList } from '@/domain/shopping/lineText';
import { useMeasurementSystem } from '@/hooks/recipes/useMeasurementSystem';
import { useAsyncAction } from '@/hooks/ui/useAsyncAction';

interface ShareListButtonProps {
  lines: ShoppingLine[];
}

export function ShareListButton({ lines }: ShareListButtonProps): ReactNode {
  const { documentSharing } = usePlatformServices();
  const [system] = useMeasurementSystem();
  const shareList = useAsyncAction(() =>
    documentSharing.shareText(formatSharedList(lines, system)),
  );

  if (lines.every(({ isChecked }) => isChecked)) return null;
  return <IconButton icon="share-outline" label="Share the list" onPress={shareList.run} />;
}

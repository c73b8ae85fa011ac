import type { ReactElement } from 'react';
import { navigateBack } from '@/lib/navigation';
import { IconButton } from './IconButton';

export function BackButton(): ReactElement {
  return <IconButton icon="chevron-back" label="Back" onPress={navigateBack} />;
}

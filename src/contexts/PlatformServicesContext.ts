import { createContext } from 'react';
import type { PlatformServices } from '@/platform/types';
import { useRequiredContext } from './useRequiredContext';

export const PlatformServicesContext = createContext<PlatformServices | null>(null);

export function usePlatformServices(): PlatformServices {
  return useRequiredContext(PlatformServicesContext, 'PlatformServicesContext');
}

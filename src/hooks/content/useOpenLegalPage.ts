import { openBrowserAsync } from 'expo-web-browser';
import { usePlatformServices } from '@/contexts/PlatformServicesContext';
import { useAsyncAction } from '@/hooks/ui/useAsyncAction';

type LegalPage = 'terms' | 'privacy';

export function useOpenLegalPage(): (page: LegalPage) => Promise<void> {
  const { apiUrl } = usePlatformServices();
  const baseUrl = apiUrl.replace(/\/$/, '');
  return useAsyncAction((page: LegalPage) => openBrowserAsync(`${baseUrl}/${page}`)).run;
}

import { openBrowserAsync } from 'expo-web-browser';
import type { ReactElement, ReactNode } from 'react';
import { Text } from 'react-native';
import { useAsyncAction } from '@/hooks/ui/useAsyncAction';

const HTTPS_URL = /^https:\/\//i;

interface ArticleLinkProps {
  url: string;
  children: ReactNode;
}

/** Opens an HTTPS `url` in the in-app browser. A link to any other `url` is plain text. */
export function ArticleLink({ url, children }: ArticleLinkProps): ReactElement {
  const openLink = useAsyncAction(() => openBrowserAsync(url));

  if (!HTTPS_URL.test(url)) return <Text>{children}</Text>;
  return (
    <Text role="link" onPress={() => openLink.run()} className="text-link underline">
      {children}
    </Text>
  );
}

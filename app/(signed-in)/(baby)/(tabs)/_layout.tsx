import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { TabBar } from '@/components/navigation/TabBar';
import { TabQueryProvider } from '@/providers/TabQueryProvider';

export default function TabsLayout(): ReactElement {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, children }) => (
        <TabQueryProvider routeKey={route.key}>{children}</TabQueryProvider>
      )}
      tabBar={(props) => <TabBar {...props} />}
    />
  );
}

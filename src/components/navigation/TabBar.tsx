import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { memo, type ReactElement } from 'react';
import { Pressable, Text, View } from 'react-native';
import { Icon } from '@/components/ui/display/Icon';

const TABS = [
  { routeName: 'index', label: 'Today', icon: 'home' },
  { routeName: 'foods', label: 'Foods', icon: 'nutrition' },
  { routeName: 'allergens', label: 'Allergens', icon: 'shield-checkmark' },
  { routeName: 'recipes', label: 'Recipes', icon: 'restaurant' },
  { routeName: 'advice', label: 'Advice', icon: 'book' },
] as const;

interface TabButtonProps {
  tab: (typeof TABS)[number];
  isActive: boolean;
  navigation: BottomTabBarProps['navigation'];
}

/** Labels keep their size, as in the system's tab bars. iOS enlarges one on a long press. */
const TabButton = memo(function TabButton({
  tab: { routeName, label, icon },
  isActive,
  navigation,
}: TabButtonProps): ReactElement {
  return (
    <Pressable
      role="tab"
      aria-label={label}
      aria-selected={isActive}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={() => navigation.navigate(routeName)}
      className="h-14 flex-1 items-center justify-center gap-0.5 active:opacity-60"
    >
      <Icon
        name={isActive ? icon : `${icon}-outline`}
        size={24}
        color={isActive ? 'link' : 'muted'}
      />
      <Text
        allowFontScaling={false}
        className={`font-strong text-[11px] ${isActive ? 'text-link' : 'text-muted'}`}
      >
        {label}
      </Text>
    </Pressable>
  );
});

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const activeRouteName = state.routes[state.index]?.name;

  return (
    <View
      role="tablist"
      className="flex-row border-t border-border bg-surface"
      style={{ paddingBottom: insets.bottom }}
    >
      {TABS.map((tab) => (
        <TabButton
          key={tab.routeName}
          tab={tab}
          isActive={tab.routeName === activeRouteName}
          navigation={navigation}
        />
      ))}
    </View>
  );
}

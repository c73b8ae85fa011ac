import { useRef, useState, type ReactElement } from 'react';
import { Pressable, ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/ui/display/AppText';
import { GradientPanel } from '@/components/ui/layout/GradientPanel';
import { useIsCompactLayout } from '@/hooks/ui/useIsCompactLayout';
import { VALUE_PAGES, type ValuePageContent } from './valuePages';
import { ValueScene } from './ValueScene';

interface ValuePageProps {
  page: ValuePageContent;
}

function ValuePage({ page }: ValuePageProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const sceneHeightRatio = useIsCompactLayout() ? 0.2 : 0.42;
  const sceneSize = Math.min(width * 0.86, height * sceneHeightRatio);

  return (
    <View className="grow" style={{ width }}>
      <GradientPanel
        gradient={page.gradient}
        className="grow items-center justify-evenly gap-2 rounded-b-[44px] pb-3"
        style={{ paddingTop: insets.top }}
      >
        <AppText variant="title" color="coral" className="mt-3">
          Spoonlet
        </AppText>
        <ValueScene size={sceneSize} pictureIds={page.pictureIds}>
          {page.renderCenter(sceneSize)}
        </ValueScene>
      </GradientPanel>
      <View className="gap-2 px-4 pt-7">
        <AppText role="heading" variant="title" color="heading" className="text-center">
          {page.title}
        </AppText>
        <AppText color="muted" className="min-h-[66px] max-w-80 self-center text-center">
          {page.message}
        </AppText>
      </View>
    </View>
  );
}

export function ValuePager(): ReactElement {
  const { width } = useWindowDimensions();
  const pagerRef = useRef<ScrollView>(null);
  const [activeIndex, setActiveIndex] = useState(0);

  return (
    <ScrollView bounces={false} contentContainerClassName="grow">
      <ScrollView
        ref={pagerRef}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={(event) => setActiveIndex(Math.round(event.nativeEvent.contentOffset.x / width))}
      >
        {VALUE_PAGES.map((page) => (
          <ValuePage key={page.title} page={page} />
        ))}
      </ScrollView>
      <View role="tablist" className="flex-row justify-center">
        {VALUE_PAGES.map((page, index) => (
          <Pressable
            key={page.title}
            role="tab"
            aria-label={`Page ${index + 1} of ${VALUE_PAGES.length}`}
            aria-selected={index === activeIndex}
            onPress={() => pagerRef.current?.scrollTo({ x: index * width })}
            className="h-11 w-11 items-center justify-center active:opacity-60"
          >
            <View
              className={`h-1.5 w-8 rounded-full ${index === activeIndex ? 'bg-link' : 'bg-track'}`}
            />
          </Pressable>
        ))}
      </View>
    </ScrollView>
  );
}

import { memo, useState, type ReactElement } from 'react';
import { View, type LayoutRectangle } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { SPRING } from '@/constants/tokens';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { ScreenName, TabName } from '@/types/navigation';
import { TabButton } from './TabButton';
import { TABS } from './tabs';

const COLUMN_GAP = 6;

interface TabListProps {
  tabNames: TabName[];
  activeTab: ScreenName;
  direction: 'row' | 'column';
}

function TabIndicator({ x, y, width, height }: LayoutRectangle): ReactElement {
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(x, SPRING) }, { translateY: withSpring(y, SPRING) }],
  }));
  return (
    <Animated.View style={[{ position: 'absolute', left: 0, top: 0, width, height }, positionStyle]}>
      <View className="flex-1 rounded-control bg-primary-tint" />
    </Animated.View>
  );
}

interface TabProps {
  name: TabName;
  isActive: boolean;
  className: string;
  onMeasure?: (layout: LayoutRectangle) => void;
}

const Tab = memo(function Tab({ name, isActive, className, onMeasure }: TabProps): ReactElement {
  const { openTab } = useAppNavigation();
  return (
    <TabButton
      {...TABS[name]}
      role="tab"
      aria-selected={isActive}
      isActive={isActive}
      className={className}
      onPress={() => openTab(name)}
      onLayout={onMeasure && ((event) => onMeasure(event.nativeEvent.layout))}
    />
  );
});

/** Tabs of equal size, with an indicator that springs to the active one. */
export function TabList({ tabNames, activeTab, direction }: TabListProps): ReactElement {
  const [tabSize, setTabSize] = useState<{ width: number; height: number }>();
  const activeIndex = tabNames.findIndex((name) => name === activeTab);
  const isRow = direction === 'row';

  return (
    <View
      role="tablist"
      style={isRow ? { flexDirection: 'row', flex: tabNames.length } : { gap: COLUMN_GAP }}
    >
      {tabSize && activeIndex >= 0 && (
        <TabIndicator
          width={tabSize.width}
          height={tabSize.height}
          x={isRow ? activeIndex * tabSize.width : 0}
          y={isRow ? 0 : activeIndex * (tabSize.height + COLUMN_GAP)}
        />
      )}
      {tabNames.map((name, index) => (
        <Tab
          key={name}
          name={name}
          isActive={name === activeTab}
          className={isRow ? 'flex-1' : ''}
          onMeasure={index === 0 ? setTabSize : undefined}
        />
      ))}
    </View>
  );
}

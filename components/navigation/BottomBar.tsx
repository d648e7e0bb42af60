import { BottomTabBarHeightCallbackContext } from '@react-navigation/bottom-tabs';
import { memo, useContext, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSignedInWorker } from '@/hooks/useSignedInWorker';
import type { TabName } from '@/types/navigation';
import { MoreMenu } from './MoreMenu';
import { TabButton } from './TabButton';
import { TabList } from './TabList';
import { listTabsForRole } from './tabs';

const OVERFLOW_TABS: TabName[] = ['Analytics', 'Admin', 'Settings'];

export const BottomBar = memo(function BottomBar({ activeTab }: { activeTab: TabName }): ReactElement {
  const tabNames = listTabsForRole(useSignedInWorker().role);
  const insets = useSafeAreaInsets();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const isOverflowActive = OVERFLOW_TABS.includes(activeTab);

  return (
    <View
      role="navigation"
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
      className="border-t border-border bg-card"
      style={{ paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      <View className="flex-row p-1.5">
        <TabList
          tabNames={tabNames.filter((name) => !OVERFLOW_TABS.includes(name))}
          activeTab={activeTab}
          direction="row"
        />
        {/* On devices, a flex item's minimum width is added to its share of the row. */}
        <View className="flex-1">
          <TabButton
            label="More"
            icon="ellipsis-horizontal-circle-outline"
            aria-expanded={isMenuOpen}
            isActive={isOverflowActive}
            className={isOverflowActive ? 'bg-primary-tint' : 'bg-card'}
            onPress={() => setIsMenuOpen(true)}
          />
        </View>
      </View>
      <MoreMenu
        visible={isMenuOpen}
        tabNames={tabNames.filter((name) => OVERFLOW_TABS.includes(name))}
        onClose={() => setIsMenuOpen(false)}
      />
    </View>
  );
});

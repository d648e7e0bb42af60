import { memo, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Avatar } from '@/components/Avatar';
import { BrandMark } from '@/components/BrandMark';
import { Touchable } from '@/components/Touchable';
import { hasRoleAtLeast } from '@/domain/rules/permissions';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useSignedInWorker } from '@/hooks/useSignedInWorker';
import type { TabName } from '@/types/navigation';
import { TabButton } from './TabButton';
import { TabList } from './TabList';
import { listTabsForRole } from './tabs';

export const NavigationRail = memo(function NavigationRail({
  activeTab,
}: {
  activeTab: TabName | 'Notes';
}): ReactElement {
  const worker = useSignedInWorker();
  const insets = useSafeAreaInsets();
  const { openWorkerProfile, openNotes } = useAppNavigation();
  const mainTabs = listTabsForRole(worker.role).filter((name) => name !== 'Settings');

  return (
    <View
      role="navigation"
      className="border-r border-border bg-card"
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom, paddingLeft: insets.left }}
    >
      <ScrollView
        className="w-[88px]"
        contentContainerClassName="grow px-2 py-5"
        showsVerticalScrollIndicator={false}
      >
        <View className="mb-5 items-center">
          <BrandMark />
        </View>
        <TabList tabNames={mainTabs} activeTab={activeTab} direction="column" />
        <View className="min-h-1.5 grow" />
        {hasRoleAtLeast(worker.role, 'manager') && (
          <TabButton
            label="My Notes"
            aria-label="My Notes"
            icon="document-text-outline"
            isActive={activeTab === 'Notes'}
            selected={activeTab === 'Notes'}
            className={`mb-1.5 ${activeTab === 'Notes' ? 'bg-primary-tint' : ''}`}
            onPress={openNotes}
          />
        )}
        <TabList tabNames={['Settings']} activeTab={activeTab} direction="column" />
        <Touchable
          aria-label="My profile"
          className="mt-2 items-center justify-center self-center rounded-chip"
          ignoresSecondTap
          onPress={() => openWorkerProfile(worker.id)}
        >
          <Avatar person={worker} size={40} />
        </Touchable>
      </ScrollView>
    </View>
  );
});

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { Dialog } from '@/components/dialog/Dialog';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/list/ListRow';
import { formatFullName } from '@/domain/rules/names';
import { hasRoleAtLeast } from '@/domain/rules/permissions';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useSignedInWorker } from '@/hooks/useSignedInWorker';
import type { TabName } from '@/types/navigation';
import { TABS } from './tabs';

interface MoreMenuProps {
  visible: boolean;
  /** The tabs that do not fit in the bottom bar. */
  tabNames: TabName[];
  onClose: () => void;
}

export function MoreMenu({ visible, tabNames, onClose }: MoreMenuProps): ReactElement {
  const worker = useSignedInWorker();
  const { openTab, openWorkerProfile, openNotes } = useAppNavigation();

  function closeAndNavigate(navigate: () => void): void {
    onClose();
    navigate();
  }

  return (
    <Dialog visible={visible} title="More" subtitle={worker.tenant.name} onClose={onClose}>
      <View>
        <ListRow
          title="My profile"
          aria-label="My profile"
          subtitle={formatFullName(worker)}
          leading={<Avatar person={worker} />}
          chevron
          onPress={() => closeAndNavigate(() => openWorkerProfile(worker.id))}
        />
        {hasRoleAtLeast(worker.role, 'manager') && (
          <ListRow
            title="My Notes"
            leading={<IconTile icon="document-text-outline" />}
            chevron
            onPress={() => closeAndNavigate(openNotes)}
          />
        )}
        {tabNames.map((name) => (
          <ListRow
            key={name}
            title={TABS[name].label}
            leading={<IconTile icon={TABS[name].icon} />}
            chevron
            onPress={() => closeAndNavigate(() => openTab(name))}
          />
        ))}
      </View>
    </Dialog>
  );
}

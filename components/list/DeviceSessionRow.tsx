import { useState, type ReactElement } from 'react';
import { WriteConfirmation } from '@/components/dialog/WriteConfirmation';
import { IconButton } from '@/components/IconButton';
import { IconTile } from '@/components/IconTile';
import type { DeviceSession } from '@/domain/api/sessions';
import { useIsOnline } from '@/hooks/useIsOnline';
import { formatTimestamp } from '@/utils/formatTimes';
import { ListRow } from './ListRow';

interface DeviceSessionRowProps {
  session: DeviceSession;
  /** A worker's name, or "You". */
  ownerName: string;
  endSession: () => Promise<unknown>;
}

export function DeviceSessionRow({ session, ownerName, endSession }: DeviceSessionRowProps): ReactElement {
  const { deviceName, isCurrent, lastUsedAt } = session;
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);
  const signOutButton = (
    <IconButton
      icon="log-out-outline"
      label={`Sign out ${deviceName}`}
      color="danger"
      disabled={!isOnline}
      onPress={() => setIsConfirming(true)}
    />
  );
  return (
    <>
      <ListRow
        title={deviceName}
        subtitle={isCurrent ? 'This device' : `Last used ${formatTimestamp(lastUsedAt)}`}
        leading={<IconTile icon="tablet-landscape-outline" tone={isCurrent ? 'success' : 'neutral'} />}
        actions={!isCurrent && signOutButton}
      />
      {isConfirming && (
        <WriteConfirmation
          title={`Sign out ${deviceName}?`}
          message={`${ownerName} will have to sign in again on it.`}
          icon="log-out-outline"
          confirmLabel="Sign out"
          sendWrite={endSession}
          successMessage="Device signed out"
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

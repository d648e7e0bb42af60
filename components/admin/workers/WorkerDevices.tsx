import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FieldGroup } from '@/components/admin/fields/FieldGroup';
import { DialogAction } from '@/components/admin/frame/DialogAction';
import { WriteConfirmation } from '@/components/WriteConfirmation';
import { Button } from '@/components/Button';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { QueryContent } from '@/components/QueryContent';
import { sessionRoutes, type DeviceSession } from '@/domain/api/sessions';
import type { Worker } from '@/domain/api/workers';
import { formatFullName } from '@/domain/rules/names';
import { useAdminWrite } from '@/hooks/admin/useAdminWrite';
import { usePagedRouteQuery } from '@/hooks/useRouteQuery';
import { formatTimestamp } from '@/utils/formatTimes';

function DeviceRow({ worker, session }: { worker: Worker; session: DeviceSession }): ReactElement {
  const endSession = useAdminWrite(sessionRoutes.endWorkerSession);
  const signOutAction = (
    <DialogAction
      label="Sign out"
      icon="log-out-outline"
      renderDialog={(onClose) => (
        <WriteConfirmation
          title={`Sign out ${session.deviceName}?`}
          message={`${formatFullName(worker)} will have to sign in again on it.`}
          confirmLabel="Sign out"
          icon="log-out-outline"
          sendWrite={() => endSession({ params: { id: worker.id, sessionId: session.id } })}
          successMessage="Device signed out"
          onClose={onClose}
        />
      )}
    />
  );
  return (
    <ListRow
      title={session.deviceName}
      subtitle={session.isCurrent ? 'This device' : `Last used ${formatTimestamp(session.lastUsedAt)}`}
      leading={<IconTile icon="tablet-landscape-outline" tone="neutral" />}
      actions={!session.isCurrent && signOutAction}
    />
  );
}

function SignOutEverywhereAction({ worker }: { worker: Worker }): ReactElement {
  const endSessions = useAdminWrite(sessionRoutes.endWorkerSessions);
  return (
    <DialogAction
      label="Sign out everywhere"
      description="For example when a device is lost."
      icon="log-out-outline"
      tone="error"
      renderDialog={(onClose) => (
        <WriteConfirmation
          title="Sign out everywhere?"
          message={`${formatFullName(worker)} will have to sign in again on every device.`}
          confirmLabel="Sign out"
          icon="log-out-outline"
          sendWrite={() => endSessions({ params: { id: worker.id } })}
          successMessage="All devices signed out"
          onClose={onClose}
        />
      )}
    />
  );
}

export function WorkerDevices({ worker }: { worker: Worker }): ReactElement {
  const sessions = usePagedRouteQuery(sessionRoutes.listWorkerSessions, {
    params: { id: worker.id },
    query: {},
  });
  return (
    <FieldGroup
      title="Devices"
      description={sessions.data?.items.length === 0 ? 'Not signed in anywhere.' : undefined}
    >
      <QueryContent query={sessions}>
        {({ items }) => (
          <View>
            {items.map((session) => (
              <DeviceRow key={session.id} worker={worker} session={session} />
            ))}
            {sessions.hasNextPage && (
              <Button variant="link" label="Show more devices" onPress={sessions.loadNextPage} />
            )}
            {items.length > 0 && <SignOutEverywhereAction worker={worker} />}
          </View>
        )}
      </QueryContent>
    </FieldGroup>
  );
}

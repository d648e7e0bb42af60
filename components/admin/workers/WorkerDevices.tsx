import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FieldGroup } from '@/components/admin/fields/FieldGroup';
import { ConfirmedAction } from '@/components/admin/frame/DialogAction';
import { DeviceSessionRow } from '@/components/list/DeviceSessionRow';
import { QueryPages } from '@/components/query/QueryPages';
import { sessionRoutes, type DeviceSession } from '@/domain/api/sessions';
import type { Worker } from '@/domain/api/workers';
import { formatFullName } from '@/domain/rules/names';
import { useAdminWrite } from '@/hooks/admin/useAdminWrite';
import { usePagedRouteQuery } from '@/hooks/useRouteQuery';

export function WorkerDevices({ worker }: { worker: Worker }): ReactElement {
  const params = { id: worker.id };
  const workerName = formatFullName(worker);
  const sessions = usePagedRouteQuery(sessionRoutes.listWorkerSessions, { params, query: {} });
  const endSession = useAdminWrite(sessionRoutes.endWorkerSession);
  const endAllSessions = useAdminWrite(sessionRoutes.endWorkerSessions);
  const sessionCount = sessions.data?.items.length;

  function renderSession(session: DeviceSession): ReactElement {
    return (
      <DeviceSessionRow
        key={session.id}
        session={session}
        ownerName={workerName}
        endSession={() => endSession({ params: { ...params, sessionId: session.id } })}
      />
    );
  }

  return (
    <FieldGroup title="Devices" description={sessionCount === 0 ? 'Not signed in anywhere.' : undefined}>
      <View>
        <QueryPages query={sessions}>{(items) => items.map(renderSession)}</QueryPages>
        {sessionCount ? (
          <ConfirmedAction
            label="Sign out everywhere"
            description="For example when a device is lost."
            icon="log-out-outline"
            tone="error"
            write={{
              title: 'Sign out everywhere?',
              message: `${workerName} will have to sign in again on every device.`,
              confirmLabel: 'Sign out',
              sendWrite: () => endAllSessions({ params }),
              successMessage: 'All devices signed out',
            }}
          />
        ) : null}
      </View>
    </FieldGroup>
  );
}

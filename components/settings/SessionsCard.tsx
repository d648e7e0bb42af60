import { useState, type ReactElement } from 'react';
import { IconButton } from '@/components/IconButton';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { QueryPages } from '@/components/QueryPages';
import { SectionCard } from '@/components/SectionCard';
import { WriteButton } from '@/components/WriteButton';
import { WriteConfirmation, type ConfirmedWrite } from '@/components/WriteConfirmation';
import { sessionRoutes, type DeviceSession } from '@/domain/api/sessions';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useRouteMutation } from '@/hooks/useRouteMutation';
import { usePagedRouteQuery } from '@/hooks/useRouteQuery';
import { formatTimestamp } from '@/utils/formatTimes';

const PAGE_SIZE = 5;
const invalidates = [sessionRoutes.listOwnSessions];

export function SessionsCard(): ReactElement {
  const isOnline = useIsOnline();
  const sessions = usePagedRouteQuery(sessionRoutes.listOwnSessions, { query: { limit: PAGE_SIZE } });
  const endSession = useRouteMutation(sessionRoutes.endOwnSession, { invalidates });
  const endOtherSessions = useRouteMutation(sessionRoutes.endOtherSessions, { invalidates });
  const [pendingWrite, setPendingWrite] = useState<Omit<ConfirmedWrite, 'confirmLabel'> | null>(null);

  function confirmEndSession({ id, deviceName }: DeviceSession): void {
    setPendingWrite({
      title: `Sign out ${deviceName}?`,
      message: 'You will have to sign in again on it.',
      sendWrite: () => endSession.mutateAsync({ params: { id } }),
      successMessage: 'Device signed out',
    });
  }

  function confirmEndOtherSessions(): void {
    setPendingWrite({
      title: 'Sign out all other devices?',
      message: 'You stay signed in on this one.',
      sendWrite: () => endOtherSessions.mutateAsync({}),
      successMessage: 'Other devices signed out',
    });
  }

  function renderSession(session: DeviceSession): ReactElement {
    const { id, deviceName, isCurrent, lastUsedAt } = session;
    return (
      <ListRow
        key={id}
        title={deviceName}
        subtitle={isCurrent ? 'This device' : `Last used ${formatTimestamp(lastUsedAt)}`}
        leading={<IconTile icon="tablet-landscape-outline" tone={isCurrent ? 'success' : 'neutral'} />}
        actions={
          !isCurrent && (
            <IconButton
              icon="log-out-outline"
              label={`Sign out ${deviceName}`}
              color="danger"
              disabled={!isOnline}
              onPress={() => confirmEndSession(session)}
            />
          )
        }
      />
    );
  }

  return (
    <SectionCard title="Signed-in devices">
      <QueryPages query={sessions}>{(items) => items.map(renderSession)}</QueryPages>
      {sessions.data?.items.some((session) => !session.isCurrent) && (
        <WriteButton
          variant="outlineDanger"
          label="Sign out all other devices"
          className="mt-2"
          onPress={confirmEndOtherSessions}
        />
      )}
      {pendingWrite && (
        <WriteConfirmation
          {...pendingWrite}
          icon="log-out-outline"
          confirmLabel="Sign out"
          onClose={() => setPendingWrite(null)}
        />
      )}
    </SectionCard>
  );
}

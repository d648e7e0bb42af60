import { useState, type ReactElement } from 'react';
import { WriteConfirmation } from '@/components/dialog/WriteConfirmation';
import { DeviceSessionRow } from '@/components/list/DeviceSessionRow';
import { QueryPages } from '@/components/query/QueryPages';
import { SectionCard } from '@/components/SectionCard';
import { WriteButton } from '@/components/WriteButton';
import { sessionRoutes, type DeviceSession } from '@/domain/api/sessions';
import { useRouteMutation } from '@/hooks/useRouteMutation';
import { usePagedRouteQuery } from '@/hooks/useRouteQuery';

const PAGE_SIZE = 5;
const invalidates = [sessionRoutes.listOwnSessions];

export function SessionsCard(): ReactElement {
  const sessions = usePagedRouteQuery(sessionRoutes.listOwnSessions, { query: { limit: PAGE_SIZE } });
  const endSession = useRouteMutation(sessionRoutes.endOwnSession, { invalidates });
  const endOtherSessions = useRouteMutation(sessionRoutes.endOtherSessions, { invalidates });
  const [isConfirming, setIsConfirming] = useState(false);

  function renderSession(session: DeviceSession): ReactElement {
    return (
      <DeviceSessionRow
        key={session.id}
        session={session}
        ownerName="You"
        endSession={() => endSession.mutateAsync({ params: { id: session.id } })}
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
          onPress={() => setIsConfirming(true)}
        />
      )}
      {isConfirming && (
        <WriteConfirmation
          title="Sign out all other devices?"
          message="You stay signed in on this one."
          sendWrite={() => endOtherSessions.mutateAsync({})}
          successMessage="Other devices signed out"
          icon="log-out-outline"
          confirmLabel="Sign out"
          onClose={() => setIsConfirming(false)}
        />
      )}
    </SectionCard>
  );
}

import pick from 'lodash/pick';
import type { RequestStatus } from '@/domain/rules/timeOff';
import type { RequestSubject } from '@/server/features/approvals/notifications';
import { writeAuditEntries } from '@/server/platform/audit';
import type { TenantContext } from '@/server/platform/context';

/** Each request carries its previous status, which a new request lacks. Every entry names the type and dates. */
export function auditStatusChanges(
  context: TenantContext,
  requests: (RequestSubject & { status?: RequestStatus })[],
  status: RequestStatus,
): void {
  writeAuditEntries(
    context,
    requests.map((request) => ({
      entityType: 'timeOffRequest',
      entityId: request.id,
      action: status === 'pending' ? 'submitted' : status,
      workerId: request.workerId,
      before: request.status && { status: request.status },
      after: { status, ...pick(request, 'typeName', 'startDate', 'endDate', 'totalHours') },
    })),
  );
}

import { deleteExpiredRecordsJob } from './features/accounts/cleanup';
import { sendInvitationJob, sendPasswordResetJob } from './features/accounts/codeMail';
import { passwordEndpoints } from './features/accounts/passwordRoutes';
import { accountEndpoints } from './features/accounts/routes';
import { auditEndpoints } from './features/audit/routes';
import { feedbackEndpoints } from './features/feedback/routes';
import { remindApproversJob } from './features/approvals/reminders';
import { approvalEndpoints } from './features/approvals/routes';
import { grantEndpoints } from './features/grants/routes';
import { pruneWorkerFactsJob } from './features/analytics/facts';
import { analyticsEndpoints } from './features/analytics/routes';
import { attentionEndpoints } from './features/attention/routes';
import { lensEndpoints } from './features/lenses/routes';
import { healthEndpoints } from './features/health/routes';
import { noteEndpoints } from './features/notes/routes';
import { setupEndpoints } from './features/setup/routes';
import { swirlEndpoints } from './features/swirl/routes';
import { holidayEndpoints } from './features/holidays/routes';
import { inboxDeliveryEndpoints } from './features/inbox/deliveryRoutes';
import { inboxEndpoints } from './features/inbox/routes';
import { timeOffEndpoints } from './features/timeOff/routes';
import { timeOffTypeEndpoints } from './features/timeOffTypes/routes';
import { compensationEndpoints } from './features/compensation/routes';
import { positionEndpoints } from './features/positions/routes';
import { ratingEndpoints } from './features/ratings/routes';
import { orgUnitEndpoints } from './features/orgUnits/routes';
import { workerAdminEndpoints } from './features/workers/adminRoutes';
import { applyScheduledExitsJob } from './features/workers/exits';
import { secondFactorEndpoints } from './features/secondFactor/routes';
import { deviceSessionEndpoints } from './features/sessions/deviceRoutes';
import { sessionEndpoints } from './features/sessions/routes';
import { tenantEndpoints } from './features/tenants/routes';
import { rosterEndpoints } from './features/workers/roster';
import { workerEndpoints } from './features/workers/routes';
import type { Endpoint } from './platform/endpoint';
import type { Job } from './platform/jobs';
import { sendMailJob } from './platform/mail';

export const endpoints: Endpoint[] = [
  // Express matches in this order.
  ...healthEndpoints,
  ...tenantEndpoints,
  ...sessionEndpoints,
  ...deviceSessionEndpoints,
  ...passwordEndpoints,
  ...accountEndpoints,
  ...secondFactorEndpoints,
  ...orgUnitEndpoints,
  ...workerEndpoints,
  ...workerAdminEndpoints,
  ...rosterEndpoints,
  ...setupEndpoints,
  ...timeOffTypeEndpoints,
  ...grantEndpoints,
  ...timeOffEndpoints,
  ...holidayEndpoints,
  ...approvalEndpoints,
  ...inboxEndpoints,
  ...inboxDeliveryEndpoints,
  ...compensationEndpoints,
  ...ratingEndpoints,
  ...positionEndpoints,
  ...swirlEndpoints,
  ...analyticsEndpoints,
  ...lensEndpoints,
  ...attentionEndpoints,
  ...auditEndpoints,
  ...feedbackEndpoints,
  ...noteEndpoints,
];

export const jobs: Job[] = [
  // Every server runs every job.
  sendMailJob,
  sendInvitationJob,
  sendPasswordResetJob,
  deleteExpiredRecordsJob,
  remindApproversJob,
  applyScheduledExitsJob,
  pruneWorkerFactsJob,
];

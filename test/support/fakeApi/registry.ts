import { accountHandlers } from './handlers/accounts';
import { adminHandlers } from './handlers/admin';
import { approvalHandlers } from './handlers/approvals';
import { attentionHandlers } from './handlers/attention';
import { feedbackHandlers } from './handlers/feedback';
import { inboxHandlers } from './handlers/inbox';
import { noteHandlers } from './handlers/notes';
import { secondFactorHandlers } from './handlers/secondFactor';
import { sessionHandlers } from './handlers/sessions';
import { swirlHandlers } from './handlers/swirl';
import { tenantHandlers } from './handlers/tenants';
import { timeOffHandlers } from './handlers/timeOff';
import { workerHandlers } from './handlers/workers';

// prettier-ignore
export const featureHandlers = [
  ...accountHandlers,
  ...adminHandlers,
  ...approvalHandlers,
  ...attentionHandlers,
  ...feedbackHandlers,
  ...inboxHandlers,
  ...noteHandlers,
  ...secondFactorHandlers,
  ...sessionHandlers,
  ...swirlHandlers,
  ...tenantHandlers,
  ...timeOffHandlers,
  ...workerHandlers,
];

import { accountHandlers } from './handlers/accounts';
import { sessionHandlers } from './handlers/sessions';
import { tenantHandlers } from './handlers/tenants';
import { timeOffHandlers } from './handlers/timeOff';
import { workerHandlers } from './handlers/workers';

// prettier-ignore
export const featureHandlers = [
  ...accountHandlers,
  ...sessionHandlers,
  ...tenantHandlers,
  ...timeOffHandlers,
  ...workerHandlers,
];

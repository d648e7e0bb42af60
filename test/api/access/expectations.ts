// The access policy, stated apart from the route declarations. A viewer is named by their relation to the
// worker whom the request is about. `director` is the manager's manager.
export const SUCCESS = 'success';

export const TENANT_VIEWERS = ['self', 'colleague', 'outsideManager', 'manager', 'director', 'admin'];

function buildExpectedStatuses(allowedViewers: string[], refusalStatus = 403) {
  const statuses = TENANT_VIEWERS.map((name) => [
    name,
    allowedViewers.includes(name) ? SUCCESS : refusalStatus,
  ]);
  return { ...Object.fromEntries(statuses), signedOut: 401 };
}

const EVERYONE = buildExpectedStatuses(TENANT_VIEWERS);
const PUBLIC = { ...EVERYONE, signedOut: SUCCESS };
const ADMINS = buildExpectedStatuses(['admin']);
const MANAGERS = buildExpectedStatuses(['outsideManager', 'manager', 'director', 'admin']);
const IN_SCOPE = buildExpectedStatuses(['manager', 'director', 'admin']);
const SELF_AND_MANAGERS = { ...MANAGERS, self: SUCCESS };
const SELF_AND_IN_SCOPE = { ...IN_SCOPE, self: SUCCESS };

/** `otherTenant` is what another tenant's admin gets for the same request. A success is about their own tenant. */
function buildRows(statuses, otherTenant, routes: string[]) {
  return routes.map((route) => [route, { ...statuses, otherTenant }]);
}

export const expectedStatuses = Object.fromEntries([
  ...buildRows(PUBLIC, SUCCESS, [
    'GET /health',
    'GET /tenants/:code',
    'POST /auth/sign-in',
    'POST /auth/refresh',
    'POST /auth/set-password',
    'POST /auth/forgot-password',
    'POST /auth/second-factor-enrollment',
  ]),

  // The viewer's own account, inbox and writing, and what the whole tenant shares.
  ...buildRows(EVERYONE, SUCCESS, [
    'GET /me',
    'POST /auth/sign-out',
    'GET /me/sessions',
    'DELETE /me/sessions',
    'POST /me/password',
    'GET /me/second-factor',
    'POST /me/second-factor/enrollment',
    'GET /inbox',
    'GET /inbox/summary',
    'POST /inbox/mark-read',
    'GET /inbox/preferences',
    'PATCH /inbox/preferences/:category',
    'POST /devices',
    'GET /approvals',
    'GET /feedback',
    'GET /notes',
    'GET /time-off/types',
    'GET /holidays',
  ]),
  ...buildRows(buildExpectedStatuses(['self'], 404), 404, ['DELETE /me/sessions/:id']),
  ...buildRows(buildExpectedStatuses(['self']), 404, ['PATCH /inbox/items/:id']),
  // Nobody else can use the subject's codes or spend their grant.
  ...buildRows(buildExpectedStatuses(['self'], 422), 422, [
    'POST /me/second-factor/confirmation',
    'POST /me/second-factor/recovery-codes',
    'POST /me/second-factor/removal',
    'POST /time-off/requests',
    'POST /time-off/split-requests',
  ]),

  // Profile facts, pay, ratings, feedback and notes. The direct manager is the author.
  ...buildRows(SELF_AND_MANAGERS, 404, ['GET /workers/:id', 'GET /workers/:id/feedback']),
  ...buildRows(IN_SCOPE, 404, ['GET /workers/:id/compensation', 'GET /workers/:id/ratings']),
  ...buildRows({ ...MANAGERS, self: 422 }, 404, ['POST /workers/:id/feedback']),
  ...buildRows(buildExpectedStatuses(['manager']), 404, ['PATCH /feedback/:id', 'DELETE /feedback/:id']),
  ...buildRows(MANAGERS, 404, ['GET /workers/:id/notes', 'POST /workers/:id/notes']),
  ...buildRows(buildExpectedStatuses(['manager'], 404), 404, ['PATCH /notes/:id', 'DELETE /notes/:id']),

  // Time off.
  ...buildRows(SELF_AND_IN_SCOPE, 422, ['GET /time-off/balances', 'GET /time-off/requests']),
  ...buildRows(SELF_AND_IN_SCOPE, 404, ['GET /time-off/requests/:id', 'GET /approvals/:id']),
  ...buildRows(buildExpectedStatuses(['self']), 404, ['POST /time-off/requests/:id/cancel']),
  ...buildRows(buildExpectedStatuses(['manager']), 404, ['POST /approvals/:id/decision']),
  // A bulk approval succeeds as a whole and reports a refusal per request.
  ...buildRows(MANAGERS, SUCCESS, ['POST /bulk-approvals', 'GET /time-off/calendar']),

  // Swirl, search, org units and analytics.
  ...buildRows(MANAGERS, SUCCESS, [
    'GET /workers',
    'GET /org-units',
    'GET /org-unit-tree',
    'GET /analytics/workforce',
    'GET /analytics/workforce/workers',
    'GET /analytics/workforce/positions',
    'GET /analytics/compensation',
    'GET /analytics/compensation/workers',
    'GET /analytics/talent',
    'GET /analytics/talent/workers',
    'GET /analytics/org-units',
    'GET /attention',
    'GET /attention/:rule',
  ]),
  ...buildRows(MANAGERS, 404, ['GET /org-units/:id', 'GET /workers/:id/reports']),
  ...buildRows(MANAGERS, 422, [
    'GET /swirl',
    'GET /lenses/:lens',
    'GET /analytics/workforce/branches',
    'GET /analytics/compensation/branches',
    'GET /analytics/talent/branches',
  ]),
  ...buildRows(IN_SCOPE, 422, ['GET /lenses/:lens/workers']),

  // Administration.
  ...buildRows(ADMINS, SUCCESS, [
    'GET /tenant',
    'PATCH /tenant',
    'GET /setup',
    'GET /audit',
    'GET /admin/workers',
    'GET /invitations/preview',
    'POST /invitations',
    'GET /mail/undelivered',
    'GET /compensation',
    'GET /ratings',
    'GET /positions',
    'GET /time-off/grants',
    'POST /time-off/types',
    'POST /holidays',
  ]),
  ...buildRows(ADMINS, 422, [
    'POST /org-units',
    'POST /workers',
    'POST /positions',
    'POST /time-off/grants',
    'GET /time-off/bulk-grants/preview',
    'POST /time-off/bulk-grants',
    'GET /time-off/grant-copies/preview',
    'POST /time-off/grant-copies',
  ]),
  ...buildRows(ADMINS, 404, [
    ...[
      '/compensation',
      '/ratings',
      '/positions',
      '/time-off/grants',
      '/time-off/types',
      '/holidays',
      '/admin/workers',
    ].map((path) => `GET ${path}/:id`),
    ...[
      '/compensation',
      '/ratings',
      '/positions',
      '/time-off/grants',
      '/time-off/types',
      '/holidays',
      '/org-units',
      '/workers',
    ].flatMap((path) => [`PATCH ${path}/:id`, `DELETE ${path}/:id`]),
    'POST /workers/:id/compensation',
    'POST /workers/:id/ratings',
    'GET /workers/:id/job-history',
    'POST /workers/:id/deactivation',
    'GET /workers/:id/team-move',
    'POST /workers/:id/team-move',
    'GET /workers/:id/account',
    'POST /workers/:id/invitation',
    'GET /workers/:id/sessions',
    'DELETE /workers/:id/sessions',
    'DELETE /workers/:id/sessions/:sessionId',
    'DELETE /workers/:id/second-factor',
  ]),
  // The subject has left, so their session has ended.
  ...buildRows({ ...ADMINS, self: 401 }, 404, [
    'DELETE /workers/:id/deactivation',
    'POST /workers/:id/rehire',
    'POST /workers/:id/anonymization',
  ]),
]);

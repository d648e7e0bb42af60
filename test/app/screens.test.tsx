import { format } from 'node:util';
import { act, screen, waitFor } from '@testing-library/react-native';
import { ADMIN_SECTION_NAMES, ADMIN_SECTIONS } from '@/components/admin/sections';
import { accountRoutes } from '@/domain/api/accounts';
import { analyticsRoutes } from '@/domain/api/analytics';
import { auditRoutes } from '@/domain/api/audit';
import { compensationRoutes } from '@/domain/api/compensation';
import { grantRoutes } from '@/domain/api/grants';
import { orgUnitRoutes } from '@/domain/api/orgUnits';
import { positionRoutes } from '@/domain/api/positions';
import { ratingRoutes } from '@/domain/api/ratings';
import { rosterRoutes } from '@/domain/api/roster';
import { SETUP_STEPS, setupRoutes, WORKER_PROBLEMS } from '@/domain/api/setup';
import { tenantRoutes } from '@/domain/api/tenants';
import { timeOffTypeRoutes } from '@/domain/api/timeOffTypes';
import { useSessionStore } from '@/store/session';
import { addGrant } from '@/test/support/fakeApi/timeOffRecords';
import { fakeApi } from './support/network';
import { renderApp, resizeWindow } from './support/renderApp';
import { storeTenant } from './support/session';

const ADMIN_LIST_ROUTES = [
  accountRoutes.listUndeliveredMail,
  auditRoutes.listAuditEntries,
  compensationRoutes.listCompensationRecords,
  grantRoutes.listGrants,
  orgUnitRoutes.listChildOrgUnits,
  orgUnitRoutes.searchOrgUnits,
  positionRoutes.listPositions,
  ratingRoutes.listRatings,
  rosterRoutes.listRosterEntries,
  timeOffTypeRoutes.listTimeOffTypes,
];
const FAILURE_TITLE = /^(Something went wrong|Not available|This did not load)$/;

const SIGNED_OUT_SCREENS = [
  ['/sign-in', 'Sign in'],
  ['/forgot-password', 'Forgot password'],
  ['/set-password', 'Set your password'],
];
const SIGNED_IN_SCREENS = [
  ['/', 'Unread'],
  ['/swirl', 'Org Swirl'],
  ['/time-off', 'My year'],
  ['/time-off/new', 'Dates'],
  ['/team-calendar', 'Team calendar'],
  ['/inbox', 'Inbox'],
  ['/attention', 'Needs attention'],
  ['/workers/:workerId', 'Emil Example'],
  ['/notes', 'My Notes'],
  ['/analytics?panel=talent', 'Analytics'],
  ['/settings', 'Settings'],
  ['/admin', 'Set up your company'],
  ...ADMIN_SECTION_NAMES.map((name) => [`/admin/${name}`, ADMIN_SECTIONS[name].title]),
  ['/admin/workers?workerId=new', 'New worker'],
  ['/no/such/page', 'Page not found'],
];

function setCannedResponses() {
  const emptyPage = { items: [], nextCursor: null, total: 0 };
  for (const route of ADMIN_LIST_ROUTES) fakeApi.setHandler(route, () => emptyPage);
  fakeApi.setHandler(setupRoutes.getSetupStatus, () => ({
    steps: Object.fromEntries(SETUP_STEPS.map((step) => [step, step === 'worker'])),
    problemCounts: Object.fromEntries(WORKER_PROBLEMS.map((problem, index) => [problem, index])),
  }));
  fakeApi.setHandler(tenantRoutes.getTenantSettings, ({ data }) => ({
    ...data.tenant,
    secondFactorRequirement: 'optional',
    version: 1,
  }));
  fakeApi.setHandler(analyticsRoutes.getTalentPanel, ({ today }) => ({
    periodEnd: today,
    projected: false,
    orgUnitPath: [],
    headcount: 1,
    latestRatingYear: Number(today.slice(0, 4)),
    ratedCount: 1,
    unratedCount: 0,
    cells: [{ performance: 3, potential: 3, count: 1 }],
    movements: [],
  }));
}

async function expectCleanScreen(heading: string) {
  for (const device of ['tablet', 'phone'] as const) {
    await act(async () => resizeWindow(device));
    await screen.findByRole('heading', { name: heading });
    await waitFor(() => expect(useSessionStore.getState().queryClient.isFetching()).toBe(0));
    expect(screen.queryByText(FAILURE_TITLE)).toBeNull();
  }
  expect(errorMessages).toEqual([]);
}

let errorMessages: string[];

beforeEach(() => {
  setCannedResponses();
  const year = new Date().getUTCFullYear();
  for (const grantYear of [year, year + 1])
    addGrant(fakeApi.data, fakeApi.data.team.admin, { year: grantYear });
  errorMessages = [];
  jest.spyOn(console, 'error').mockImplementation((...values) => {
    // Only a test renderer logs this one.
    if (!/not wrapped in act/.test(values[0])) errorMessages.push(format(...values));
  });
});

afterEach(() => jest.mocked(console.error).mockRestore());

describe('on a tablet and a phone', () => {
  test('/tenant renders without an error', async () => {
    await renderApp();
    await expectCleanScreen('Welcome to Orrery');
  });

  test.each(SIGNED_OUT_SCREENS)('%s renders without an error', async (path, heading) => {
    await storeTenant();
    await renderApp({ path });
    await expectCleanScreen(heading);
  });

  test.each(SIGNED_IN_SCREENS)('%s renders without an error', async (path, heading) => {
    await renderApp({ as: 'admin', path: path.replace(':workerId', fakeApi.data.team.employee.id) });
    await expectCleanScreen(heading);
  });
});

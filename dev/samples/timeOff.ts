import { randomUUID } from 'node:crypto';
import { approvalRoutes } from '@/domain/api/approvals';
import { grantRoutes } from '@/domain/api/grants';
import { holidayRoutes } from '@/domain/api/holidays';
import { inboxRoutes } from '@/domain/api/inbox';
import { timeOffRoutes } from '@/domain/api/timeOff';
import { timeOffTypeRoutes } from '@/domain/api/timeOffTypes';
import { addDays, getFirstDayOf, getYear } from '@/domain/rules/dates';
import {
  callRoute,
  createSender,
  defineBodySample,
  defineEmptySamples,
  defineIdSamples,
  defineSample,
  type Sample,
  type SampleContext,
} from './sample';

/** A Monday and Tuesday around June of next year. */
export function getFutureRange(
  { today }: SampleContext,
  weekOffset: number,
): { startDate: string; endDate: string } {
  const startDate = addDays(getFirstDayOf('isoWeek', `${getYear(today) + 1}-06-07`), 7 * weekOffset);
  return { startDate, endDate: addDays(startDate, 1) };
}

const typeCreation = defineSample(timeOffTypeRoutes.createTimeOffType, 'admin', () => ({
  body: { id: randomUUID(), name: `Leave ${randomUUID()}` },
}));
const createType = createSender(typeCreation);

const grantCreation = defineSample(grantRoutes.createGrant, 'admin', ({ subject, typeId, today }) => ({
  body: { id: randomUUID(), workerId: subject.id, typeId, year: getYear(today) + 1, hours: 160 },
}));
const createGrant = createSender(grantCreation);

const submission = defineSample(timeOffRoutes.submitRequest, 'subject', async (context) => ({
  body: { id: randomUUID(), typeId: (await createGrant(context)).typeId, ...getFutureRange(context, 0) },
}));
const submitRequest = createSender(submission);

const decision = defineBodySample(approvalRoutes.decideRequest, 'manager', submitRequest, {
  decision: 'approved',
});

const holidayCreation = defineSample(holidayRoutes.createHoliday, 'admin', ({ today }) => ({
  body: { id: randomUUID(), date: today, name: 'Founders Day', location: `Office ${randomUUID()}` },
}));
const createHoliday = createSender(holidayCreation);

async function createInboxItem(context: SampleContext): Promise<{ id: string }> {
  await createSender(decision)(context);
  const { items } = await callRoute(context, context.subject, inboxRoutes.listInboxItems, {});
  if (!items[0]) throw new Error('The decision created no inbox item for the subject');
  return items[0];
}

export const timeOffSamples: Sample[] = [
  ...defineEmptySamples('subject', [
    timeOffTypeRoutes.listTimeOffTypes,
    holidayRoutes.listHolidays,
    inboxRoutes.listPreferences,
  ]),
  ...defineEmptySamples('manager', [
    approvalRoutes.listApprovals,
    inboxRoutes.listInboxItems,
    inboxRoutes.getInboxSummary,
  ]),
  ...defineEmptySamples('admin', [grantRoutes.listGrants]),

  typeCreation,
  defineBodySample(timeOffTypeRoutes.updateTimeOffType, 'admin', createType, { active: false }),
  ...defineIdSamples('admin', createType, [
    timeOffTypeRoutes.getTimeOffType,
    timeOffTypeRoutes.deleteTimeOffType,
  ]),

  holidayCreation,
  defineBodySample(holidayRoutes.updateHoliday, 'admin', createHoliday, { name: 'Company Day' }),
  ...defineIdSamples('admin', createHoliday, [holidayRoutes.getHoliday, holidayRoutes.deleteHoliday]),

  grantCreation,
  defineBodySample(grantRoutes.updateGrant, 'admin', createGrant, { hours: 200 }),
  ...defineIdSamples('admin', createGrant, [grantRoutes.getGrant, grantRoutes.deleteGrant]),
  defineSample(grantRoutes.previewBulkGrant, 'admin', ({ orgUnitId, typeId, today }) => ({
    query: { orgUnitId, typeId, year: getYear(today) + 2, hours: 160 },
  })),
  defineSample(grantRoutes.applyBulkGrant, 'admin', ({ orgUnitId, typeId, today }) => ({
    body: { id: randomUUID(), orgUnitId, typeId, year: getYear(today) + 2, hours: 160 },
  })),
  defineSample(grantRoutes.previewGrantCopy, 'admin', ({ orgUnitId, today }) => ({
    query: { orgUnitId, fromYear: getYear(today), maxCarryOverHours: 40 },
  })),
  defineSample(grantRoutes.applyGrantCopy, 'admin', ({ orgUnitId, today }) => ({
    body: { id: randomUUID(), orgUnitId, fromYear: getYear(today) + 2, maxCarryOverHours: 40 },
  })),

  submission,
  defineSample(timeOffRoutes.submitSplitRequest, 'subject', async (context) => ({
    body: {
      id: randomUUID(),
      typeId: (await createGrant(context)).typeId,
      parts: [getFutureRange(context, 0), getFutureRange(context, 1)],
    },
  })),
  ...[timeOffRoutes.listBalances, timeOffRoutes.listRequests].map((route) =>
    defineSample(route, 'subject', ({ subject }) => ({ query: { workerId: subject.id } })),
  ),
  ...defineIdSamples('subject', submitRequest, [timeOffRoutes.getRequest, timeOffRoutes.cancelRequest]),
  defineSample(timeOffRoutes.getTeamCalendar, 'manager', ({ today }) => ({
    query: { from: today, to: addDays(today, 30) },
  })),

  decision,
  ...defineIdSamples('manager', submitRequest, [approvalRoutes.getApproval]),
  defineSample(approvalRoutes.approveRequests, 'manager', async (context) => ({
    body: { ids: [(await submitRequest(context)).id] },
  })),

  defineBodySample(inboxRoutes.updateInboxItem, 'subject', createInboxItem, { read: true }),
  defineSample(inboxRoutes.markInboxRead, 'manager', () => ({ body: {} })),
  defineSample(inboxRoutes.updatePreference, 'subject', () => ({
    params: { category: 'alert' as const },
    body: { pushEnabled: false },
  })),
  defineSample(inboxRoutes.registerDevice, 'subject', () => ({
    body: { installationId: randomUUID(), platform: 'ios' },
  })),
];

import { z } from 'zod';
import { addDays } from '@/domain/rules/dates';
import { REQUEST_STATUSES } from '@/domain/rules/timeOff';
import {
  clientIdField,
  createDecimalField,
  createQueryNumberField,
  createTextField,
  dateField,
  idField,
  idParams,
  yearField,
} from './fields';
import { holidaySchema } from './holidays';
import { createPageSchema, pageQuery } from './pagination';
import { defineRoute } from './route';
import { workerSummarySchema } from './workers';

export const MAX_COMMENT_LENGTH = 500;
const MAX_REQUEST_PARTS = 40;
const MAX_CALENDAR_DAYS = 366;

export const balanceFiguresSchema = z.object({
  granted: z.number(),
  used: z.number(),
  pending: z.number(),
  available: z.number(),
});
export type BalanceFigures = z.output<typeof balanceFiguresSchema>;

const balanceSchema = balanceFiguresSchema.extend({
  typeId: z.string(),
  typeName: z.string(),
  isTypeActive: z.boolean(),
  year: z.number(),
});
export type Balance = z.output<typeof balanceSchema>;

export const timeOffRequestSchema = z.object({
  id: z.string(),
  workerId: z.string(),
  typeId: z.string(),
  typeName: z.string(),
  startDate: z.string(),
  endDate: z.string(),
  hoursPerDay: z.number(),
  totalHours: z.number(),
  comment: z.string().nullable(),
  status: z.enum(REQUEST_STATUSES),
  /** The manager who holds a pending request. Null when the admins hold it, and in every other status. */
  assigneeName: z.string().nullable(),
  /** Who decided. */
  approverId: z.string().nullable(),
  approverName: z.string().nullable(),
  decisionReason: z.string().nullable(),
  createdAt: z.string(),
  decidedAt: z.string().nullable(),
});
export type TimeOffRequest = z.output<typeof timeOffRequestSchema>;

/** A worker with their pending and approved requests that overlap a date range. */
export const absentWorkerSchema = workerSummarySchema.extend({
  location: z.string(),
  absences: z.array(
    timeOffRequestSchema.pick({ id: true, startDate: true, endDate: true, hoursPerDay: true, status: true }),
  ),
});
export type AbsentWorker = z.output<typeof absentWorkerSchema>;

const dateRangeFields = z.object({ startDate: dateField, endDate: dateField });

const requestFields = z.object({
  id: clientIdField,
  typeId: idField,
  hoursPerDay: createDecimalField(0.5, 12).nullish(),
  comment: createTextField(MAX_COMMENT_LENGTH).nullish(),
});

const splitRequestSchema = requestFields.extend({
  parts: z.array(dateRangeFields, `Send 1 to ${MAX_REQUEST_PARTS} date ranges`).min(1).max(MAX_REQUEST_PARTS),
});
export type SplitRequest = z.output<typeof splitRequestSchema>;

const workerYearQuery = pageQuery.extend({
  /** Defaults to the viewer. */
  workerId: idField.optional(),
  year: createQueryNumberField(yearField).optional(),
});

const teamCalendarQuery = pageQuery
  .extend({
    from: dateField,
    to: dateField,
    /** `direct` lists direct reports by name, and `all` the viewer's whole scope in org chart order. */
    scope: z.enum(['direct', 'all'], 'Use direct or all').default('direct'),
  })
  .refine(({ from, to }) => from <= to && to < addDays(from, MAX_CALENDAR_DAYS), {
    path: ['to'],
    error: `Choose a range of 1 to ${MAX_CALENDAR_DAYS} days`,
  });

export const timeOffRoutes = {
  listBalances: defineRoute({
    method: 'GET',
    path: '/time-off/balances',
    summary: "List a worker's balances for a year, by default this one, and the years that have grants",
    access: 'employee',
    query: workerYearQuery,
    response: createPageSchema(balanceSchema).extend({ years: z.array(z.number()) }),
  }),
  listRequests: defineRoute({
    method: 'GET',
    path: '/time-off/requests',
    summary: "List a worker's requests, newest first",
    access: 'employee',
    query: workerYearQuery,
    response: createPageSchema(timeOffRequestSchema),
  }),
  getRequest: defineRoute({
    method: 'GET',
    path: '/time-off/requests/:id',
    summary: 'Read a request',
    access: 'employee',
    params: idParams,
    response: timeOffRequestSchema,
  }),
  submitRequest: defineRoute({
    method: 'POST',
    path: '/time-off/requests',
    summary: 'Request time off',
    access: 'employee',
    status: 201,
    body: requestFields.extend(dateRangeFields.shape),
    response: timeOffRequestSchema,
  }),
  submitSplitRequest: defineRoute({
    method: 'POST',
    path: '/time-off/split-requests',
    summary: 'Submit one request for each date range, all or none',
    access: 'employee',
    status: 201,
    body: splitRequestSchema,
    response: z.object({ items: z.array(timeOffRequestSchema) }),
  }),
  cancelRequest: defineRoute({
    method: 'POST',
    path: '/time-off/requests/:id/cancel',
    summary: 'Cancel an own request that is pending, or approved and not yet started',
    access: 'employee',
    params: idParams,
    response: timeOffRequestSchema,
  }),
  getTeamCalendar: defineRoute({
    method: 'GET',
    path: '/time-off/calendar',
    summary: 'List who is away in a date range, with the public holidays of their locations',
    access: 'manager',
    query: teamCalendarQuery,
    response: createPageSchema(absentWorkerSchema).extend({ holidays: z.array(holidaySchema) }),
  }),
};

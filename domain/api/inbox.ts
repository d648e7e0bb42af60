import { z } from 'zod';
import { booleanField, idField, idParams, nameField, queryBooleanField } from './fields';
import { createPageSchema, pageQuery } from './pagination';
import { defineRoute } from './route';
import { workerSummarySchema } from './workers';

export const NOTIFICATION_CATEGORIES = ['notification', 'alert', 'approval'] as const;
export type NotificationCategory = (typeof NOTIFICATION_CATEGORIES)[number];

/** Every event that reaches an inbox, with its segment and the kind of record that `targetId` names. */
export const NOTIFICATION_KINDS = {
  approvalRequested: { category: 'approval', targetType: 'approval' },
  approvalOverdue: { category: 'alert', targetType: 'approval' },
  timeOffCancelled: { category: 'notification', targetType: 'approval' },
  timeOffApproved: { category: 'notification', targetType: 'timeOffRequest' },
  timeOffDenied: { category: 'notification', targetType: 'timeOffRequest' },
  lowBalance: { category: 'alert', targetType: 'timeOffRequest' },
  feedbackReceived: { category: 'notification', targetType: 'feedback' },
  adminSelfChange: { category: 'alert', targetType: 'worker' },
} as const satisfies Record<string, { category: NotificationCategory; targetType: string }>;
export type NotificationKind = keyof typeof NOTIFICATION_KINDS;
export type NotificationTargetType = (typeof NOTIFICATION_KINDS)[NotificationKind]['targetType'];

const categoryField = z.enum(NOTIFICATION_CATEGORIES, 'Use notification, alert or approval');
const flagField = booleanField.nullish();

const inboxItemSchema = z.object({
  id: z.string(),
  recipientId: z.string(),
  kind: z.enum(Object.keys(NOTIFICATION_KINDS) as NotificationKind[]),
  category: categoryField,
  title: z.string(),
  body: z.string(),
  targetType: z.enum(Object.values(NOTIFICATION_KINDS).map(({ targetType }) => targetType)),
  targetId: z.string(),
  read: z.boolean(),
  dismissed: z.boolean(),
  createdAt: z.string(),
});
export type InboxItem = z.output<typeof inboxItemSchema>;

const inboxSummarySchema = z.object({
  unreadCounts: z.record(categoryField, z.number()),
  /** The five latest unread notifications and alerts. */
  latestUnread: z.array(inboxItemSchema),
  pendingApprovals: z.object({
    count: z.number(),
    oldestCreatedAt: z.string().nullable(),
    /** Up to five of the workers who have waited longest. */
    requesters: z.array(workerSummarySchema),
  }),
});
export type InboxSummary = z.output<typeof inboxSummarySchema>;

const preferenceSchema = z.object({
  category: categoryField,
  /** Switches the in-app banner. */
  pushEnabled: z.boolean(),
  emailEnabled: z.boolean(),
});
export type NotificationPreference = z.output<typeof preferenceSchema>;

export const inboxRoutes = {
  listInboxItems: defineRoute({
    method: 'GET',
    path: '/inbox',
    summary: 'List the inbox items that are not dismissed, newest first',
    access: 'employee',
    query: pageQuery.extend({ category: categoryField.optional(), unreadOnly: queryBooleanField.optional() }),
    response: createPageSchema(inboxItemSchema),
  }),
  getInboxSummary: defineRoute({
    method: 'GET',
    path: '/inbox/summary',
    summary: 'Read the unread counts, the latest unread items and the count of pending approvals',
    access: 'employee',
    response: inboxSummarySchema,
  }),
  updateInboxItem: defineRoute({
    method: 'PATCH',
    path: '/inbox/items/:id',
    summary:
      'Mark an item read or unread, dismiss it or restore it. Dismissing a pending approval only marks it read',
    access: 'employee',
    params: idParams,
    body: z.object({ read: flagField, dismissed: flagField }),
    response: inboxItemSchema,
  }),
  markInboxRead: defineRoute({
    method: 'POST',
    path: '/inbox/mark-read',
    summary: 'Mark all items read, or those of one category or about one record',
    access: 'employee',
    body: z.object({ category: categoryField.nullish(), targetId: idField.nullish() }),
  }),
  listPreferences: defineRoute({
    method: 'GET',
    path: '/inbox/preferences',
    summary: 'List the banner and email preferences of each category',
    access: 'employee',
    response: createPageSchema(preferenceSchema),
  }),
  updatePreference: defineRoute({
    method: 'PATCH',
    path: '/inbox/preferences/:category',
    summary: 'Switch the banner or the email of one category',
    access: 'employee',
    params: z.object({ category: categoryField }),
    body: z.object({ pushEnabled: flagField, emailEnabled: flagField }),
    response: preferenceSchema,
  }),
  registerDevice: defineRoute({
    method: 'POST',
    path: '/devices',
    summary: 'Register an installation of the app to the viewer, in place of its previous user',
    access: 'employee',
    body: z.object({ installationId: nameField, platform: nameField }),
  }),
};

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

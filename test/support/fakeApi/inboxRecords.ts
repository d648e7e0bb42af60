import { randomUUID } from 'node:crypto';
import { NOTIFICATION_KINDS, type InboxItem } from '@/domain/api/inbox';
import type { FakeData } from './data';

/** By default an unread notification of new feedback. */
export function addInboxItem(
  data: FakeData,
  recipient: { id: string },
  fields: Partial<InboxItem> = {},
): InboxItem {
  const kind = fields.kind ?? 'feedbackReceived';
  const item = {
    ...NOTIFICATION_KINDS[kind],
    id: randomUUID(),
    recipientId: recipient.id,
    kind,
    title: 'New feedback',
    body: 'From Dora Example',
    targetId: randomUUID(),
    read: false,
    dismissed: false,
    createdAt: new Date().toISOString(),
    ...fields,
  };
  data.inboxItems.push(item);
  return item;
}

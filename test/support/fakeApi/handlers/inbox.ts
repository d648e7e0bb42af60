import { inboxRoutes, NOTIFICATION_CATEGORIES } from '@/domain/api/inbox';
import { ForbiddenError, NotFoundError } from '@/server/platform/errors';
import { defineHandler, type FakeContext } from '../handler';
import { listPendingApprovals } from './approvals';

/** Newest first. */
function listOwnItems({ data, viewer }: FakeContext, { category, unreadOnly, targetId } = {}) {
  return data.inboxItems
    .filter((item) => item.recipientId === viewer.id && !item.dismissed && !(unreadOnly && item.read))
    .filter((item) => (!category || item.category === category) && (!targetId || item.targetId === targetId))
    .reverse();
}

function getPreferences({ data, viewer }: FakeContext) {
  if (!data.preferencesByWorkerId.has(viewer.id)) {
    const defaults = NOTIFICATION_CATEGORIES.map((category) => ({
      category,
      pushEnabled: true,
      emailEnabled: true,
    }));
    data.preferencesByWorkerId.set(viewer.id, defaults);
  }
  return data.preferencesByWorkerId.get(viewer.id);
}

export const inboxHandlers = [
  defineHandler(inboxRoutes.listInboxItems, (context, { query }) => ({
    items: listOwnItems(context, query).slice(0, query.limit),
    nextCursor: null,
  })),

  defineHandler(inboxRoutes.getInboxSummary, (context) => {
    const unreadItems = listOwnItems(context, { unreadOnly: true });
    const countUnread = (category) => unreadItems.filter((item) => item.category === category).length;
    const approvals = listPendingApprovals(context);
    return {
      unreadCounts: Object.fromEntries(NOTIFICATION_CATEGORIES.map((name) => [name, countUnread(name)])),
      latestUnread: unreadItems.filter(({ category }) => category !== 'approval').slice(0, 5),
      pendingApprovals: {
        count: approvals.length,
        oldestCreatedAt: approvals[0]?.createdAt ?? null,
        requesters: [...new Set(approvals.slice(0, 5).map(({ requester }) => requester))],
      },
    };
  }),

  defineHandler(inboxRoutes.updateInboxItem, ({ data, viewer }, { params, body }) => {
    const item = data.inboxItems.find(({ id }) => id === params.id);
    if (!item) throw new NotFoundError('This item is no longer in your inbox.');
    if (item.recipientId !== viewer.id) throw new ForbiddenError();
    const changes = body.dismissed && item.category === 'approval' ? { read: true } : body;
    return Object.assign(item, {
      read: changes.read ?? item.read,
      dismissed: changes.dismissed ?? item.dismissed,
    });
  }),

  defineHandler(inboxRoutes.markInboxRead, (context, { body }) => {
    for (const item of listOwnItems(context, body)) item.read = true;
  }),

  defineHandler(inboxRoutes.listPreferences, (context) => ({
    items: getPreferences(context),
    nextCursor: null,
  })),

  defineHandler(inboxRoutes.updatePreference, (context, { params, body }) => {
    const preference = getPreferences(context).find(({ category }) => category === params.category);
    return Object.assign(preference, {
      pushEnabled: body.pushEnabled ?? preference.pushEnabled,
      emailEnabled: body.emailEnabled ?? preference.emailEnabled,
    });
  }),
];

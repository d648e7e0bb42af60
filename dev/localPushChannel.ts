import { AppState, Platform } from 'react-native';
import { inboxRoutes } from '@/domain/api/inbox';
import { callRoute } from '@/lib/httpClient';
import type { PushChannel } from '@/lib/pushChannel';

/** Stands in for a push vendor: it polls the inbox each time the app is opened or returns to the foreground. */
export const localPushChannel: PushChannel = {
  async register(installationId) {
    await callRoute(inboxRoutes.registerDevice, { body: { installationId, platform: Platform.OS } });
  },

  onMessage(listener) {
    let deliveredItemId: string | undefined;
    let isSubscribed = true;

    async function pollInbox(): Promise<void> {
      // A failed poll delivers nothing, like a push that does not arrive.
      const page = await callRoute(inboxRoutes.listInboxItems, { query: { limit: 1 } }).catch(
        () => undefined,
      );
      const newestItem = page?.items[0];
      if (!isSubscribed || !newestItem || newestItem.id === deliveredItemId) return;
      deliveredItemId = newestItem.id;
      listener();
    }

    void pollInbox();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void pollInbox();
    });
    return () => {
      isSubscribed = false;
      subscription.remove();
    };
  },

  permission: async () => 'granted',
};

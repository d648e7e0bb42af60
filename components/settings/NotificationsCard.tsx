import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { ToggleRow } from '@/components/input/ToggleRow';
import { Columns } from '@/components/layout/Columns';
import { QueryContent } from '@/components/query/QueryContent';
import { SectionCard } from '@/components/SectionCard';
import { inboxRoutes, type NotificationCategory, type NotificationPreference } from '@/domain/api/inbox';
import { useUpdatePreference } from '@/hooks/settings/useUpdatePreference';
import { useOfflineReason } from '@/hooks/useIsOnline';
import { useRouteQuery } from '@/hooks/useRouteQuery';

const CHANNEL_COLUMN_WIDTH = 136;
const CHANNEL_LABELS = { pushEnabled: 'In app', emailEnabled: 'Email' };

const CATEGORIES: Record<NotificationCategory, { label: string; description: string }> = {
  notification: { label: 'Notifications', description: 'Decisions on time off, and feedback for you' },
  alert: { label: 'Alerts', description: 'Low balances, reminders and changes to check' },
  approval: { label: 'Approvals', description: 'Requests that need your decision' },
};

interface ChannelToggleProps {
  preference: NotificationPreference;
  channel: keyof typeof CHANNEL_LABELS;
}

function ChannelToggle({ preference, channel }: ChannelToggleProps): ReactElement {
  const offlineReason = useOfflineReason();
  const updatePreference = useUpdatePreference();
  const { category } = preference;

  function saveValue(isEnabled: boolean): void {
    // Two requests in flight could commit in either order.
    if (!updatePreference.isPending)
      updatePreference.mutate({ params: { category }, body: { [channel]: isEnabled } });
  }

  return (
    <View className="rounded-control bg-inset px-3">
      <ToggleRow
        label={CHANNEL_LABELS[channel]}
        aria-label={`${CATEGORIES[category].label}: ${CHANNEL_LABELS[channel]}`}
        value={
          updatePreference.isPending ? Boolean(updatePreference.variables.body[channel]) : preference[channel]
        }
        disabled={offlineReason !== null}
        onChange={saveValue}
      />
    </View>
  );
}

export function NotificationsCard(): ReactElement {
  const offlineReason = useOfflineReason();
  const preferences = useRouteQuery(inboxRoutes.listPreferences, {});
  return (
    <SectionCard
      title="Notification preferences"
      subtitle={offlineReason ?? 'Banners in the app, and email. Your Inbox always gets everything.'}
    >
      <QueryContent query={preferences}>
        {({ items }) => (
          <View className="gap-4">
            {items.map((preference) => (
              <View key={preference.category} className="gap-2">
                <View>
                  <AppText variant="rowTitle">{CATEGORIES[preference.category].label}</AppText>
                  <AppText variant="caption">{CATEGORIES[preference.category].description}</AppText>
                </View>
                <Columns minWidth={CHANNEL_COLUMN_WIDTH}>
                  <ChannelToggle preference={preference} channel="pushEnabled" />
                  <ChannelToggle preference={preference} channel="emailEnabled" />
                </Columns>
              </View>
            ))}
          </View>
        )}
      </QueryContent>
    </SectionCard>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsOnline } from '@/hooks/useIsOnline';

const OFFLINE_MESSAGE = 'You are offline. Orrery is read-only until you reconnect.';

export function OfflineBanner(): ReactElement | null {
  const isOnline = useIsOnline();
  const insets = useSafeAreaInsets();
  useAnnouncement(isOnline ? null : OFFLINE_MESSAGE);
  if (isOnline) return null;

  return (
    // The banner overlaps the screen by the inset that both of them add.
    <View className="z-10 bg-warning-tint" style={{ paddingTop: insets.top, marginBottom: -insets.top }}>
      <View role="alert" className="flex-row items-center justify-center gap-2 px-4 py-2">
        <Icon name="cloud-offline-outline" color="warning" size={18} />
        <AppText variant="captionStrong" color="warning" className="shrink">
          {OFFLINE_MESSAGE}
        </AppText>
      </View>
    </View>
  );
}

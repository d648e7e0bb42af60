import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { usePalette } from '@/hooks/usePalette';
import type { MessageTone } from '@/utils/toast';

export const MESSAGE_ICONS: Record<MessageTone, IconName> = {
  success: 'checkmark-circle-outline',
  info: 'information-circle-outline',
  warning: 'warning-outline',
  error: 'alert-circle-outline',
};

interface InlineMessageProps {
  /** Nothing renders without a message. */
  message: string | null | undefined;
  tone?: MessageTone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  className?: string;
}

export function InlineMessage({
  message,
  tone = 'error',
  icon = MESSAGE_ICONS[tone],
  action,
  className = '',
}: InlineMessageProps): ReactElement | null {
  const palette = usePalette();
  useAnnouncement(tone === 'error' ? message : null);
  if (!message) return null;
  return (
    <View
      role={tone === 'error' ? 'alert' : 'status'}
      className={`flex-row items-center gap-2.5 rounded-control px-3.5 ${className}`}
      style={{ backgroundColor: palette[`${tone}Tint`] }}
    >
      <Icon name={icon} color={tone} />
      <AppText color={tone} className="flex-1 py-3">
        {message}
      </AppText>
      {action && (
        <Touchable onPress={action.onPress} className="-mr-2 max-w-[40%] justify-center rounded-chip px-2">
          <AppText variant="label" color={tone} className="underline">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

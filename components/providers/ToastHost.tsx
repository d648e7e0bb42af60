import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { MESSAGE_ICONS } from '@/components/InlineMessage';
import type { ToastOptions } from '@/utils/toast';

const TOP_MARGIN = 12;
const NO_ANIMATION = { type: 'timing', duration: 0 } as const;

interface ToastCardProps extends ToastOptions {
  message?: string;
}

function ToastCard({ message, detail, tone = 'success', action }: ToastCardProps): ReactElement {
  function runAction(): void {
    Toast.hide();
    action?.onPress();
  }

  return (
    <View className="min-h-field flex-row items-center gap-3 rounded-control border border-border bg-card px-4 shadow-lg">
      <Icon name={MESSAGE_ICONS[tone]} color={tone} size={22} />
      <View className="shrink py-3">
        <AppText variant="label">{message}</AppText>
        {detail ? <AppText variant="caption">{detail}</AppText> : null}
      </View>
      {action && <Button variant="link" label={action.label} onPress={runAction} />}
    </View>
  );
}

/** Renders the messages passed to `showToast`. */
export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  // The library keeps a hidden toast mounted, where keyboards and screen readers would reach it.
  const [isVisible, setIsVisible] = useState(false);

  function renderToast({ text1, props }: ToastConfigParams<ToastOptions>): ReactElement {
    return (
      <View role="status" className="max-w-full px-4 sm:max-w-lg">
        {isVisible && <ToastCard message={text1} {...props} />}
      </View>
    );
  }

  return (
    <Toast
      type="message"
      config={{ message: renderToast }}
      topOffset={insets.top + TOP_MARGIN}
      animationConfig={isMotionReduced ? NO_ANIMATION : undefined}
      onShow={() => setIsVisible(true)}
      onHide={() => setIsVisible(false)}
    />
  );
}

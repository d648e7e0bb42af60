import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button, type ButtonProps } from '@/components/Button';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import type { Tone } from '@/constants/tokens';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  /** The next step. Pass `children` for any other control. */
  action?: ButtonProps;
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, tone, action, children }: EmptyStateProps): ReactElement {
  return (
    <View className="grow items-center justify-center gap-4 px-4 py-8">
      <IconTile icon={icon} tone={tone} size={64} shape="circle" />
      <View className="w-full max-w-sm gap-1">
        <AppText variant="section" className="text-center">
          {title}
        </AppText>
        {message ? (
          <AppText color="muted" className="text-center">
            {message}
          </AppText>
        ) : null}
      </View>
      {action && <Button className="max-w-full" {...action} />}
      {children}
    </View>
  );
}

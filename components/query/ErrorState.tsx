import type { ReactElement } from 'react';
import { View } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { useAnnouncement } from '@/hooks/useAnnouncement';

interface ErrorStateProps {
  title?: string;
  message: string;
  onRetry?: () => void;
  retrying?: boolean;
}

export function ErrorState({
  title = 'This did not load',
  message,
  onRetry,
  retrying,
}: ErrorStateProps): ReactElement {
  useAnnouncement(message);
  return (
    <View role="alert" className="grow">
      <EmptyState
        icon="alert-circle-outline"
        tone="error"
        title={title}
        message={message}
        action={
          onRetry && {
            label: 'Retry',
            icon: 'refresh-outline',
            variant: 'outline',
            loading: retrying,
            onPress: onRetry,
          }
        }
      />
    </View>
  );
}

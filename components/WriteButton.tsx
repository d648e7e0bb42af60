import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { FormSubmission } from '@/hooks/useFormSubmission';
import { useIsOnline, useOfflineReason } from '@/hooks/useIsOnline';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';

/** Says why the buttons above it are disabled, while offline. */
export function OfflineCaption(): ReactElement | null {
  const offlineReason = useOfflineReason();
  if (!offlineReason) return null;
  return (
    <AppText variant="caption" className="text-center">
      {offlineReason}
    </AppText>
  );
}

/** A button that starts or leads to a write. Offline it is disabled and says why. */
export function WriteButton({ disabled, className = '', ...buttonProps }: ButtonProps): ReactElement {
  const isOnline = useIsOnline();
  return (
    <View className={`gap-1 ${className}`}>
      <Button {...buttonProps} disabled={disabled || !isOnline} />
      <OfflineCaption />
    </View>
  );
}

interface SubmitButtonProps extends Omit<ButtonProps, 'onPress' | 'loading'> {
  submission: FormSubmission;
}

/** Submits a form. After a failure that is worth repeating, its label is "Retry". */
export function SubmitButton({ submission, label, ...buttonProps }: SubmitButtonProps): ReactElement {
  return (
    <WriteButton
      {...buttonProps}
      label={submission.canRetry ? 'Retry' : label}
      loading={submission.isSubmitting}
      onPress={submission.submit}
    />
  );
}

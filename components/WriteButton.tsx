import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { FormSubmission } from '@/hooks/useFormSubmission';
import { useOfflineReason } from '@/hooks/useIsOnline';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';

/** A button that starts or leads to a write. Offline it is disabled and says why. */
export function WriteButton({ disabled, className = '', ...buttonProps }: ButtonProps): ReactElement {
  const offlineReason = useOfflineReason();
  return (
    <View className={`gap-1 ${className}`}>
      <Button {...buttonProps} disabled={disabled || offlineReason !== null} />
      {offlineReason && (
        <AppText variant="caption" className="text-center">
          {offlineReason}
        </AppText>
      )}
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

import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { useAnnouncement } from '@/hooks/useAnnouncement';

export interface FieldProps {
  label: string;
  /** Keeps `label` as the accessible name only. */
  hideLabel?: boolean;
  error?: string;
  hint?: string;
  disabled?: boolean;
  className?: string;
}

interface FieldFrameProps extends FieldProps {
  /** The id of the error or hint, for the input's `aria-describedby`. */
  messageId: string;
  counter?: ReactNode;
  children: ReactNode;
}

/** The classes of the filled box that every kind of field shares. */
export function getFieldBoxClasses(error: string | undefined, isActive = false): string {
  const validClasses = isActive ? 'border-primary' : 'border-inset';
  const invalidClasses = `border-danger web:outline-offset-0 web:outline-danger ${isActive ? 'web:outline web:outline-2' : ''}`;
  return `min-h-field flex-row items-center rounded-control border-2 bg-inset ${error ? invalidClasses : validClasses}`;
}

/** The label above an input, and the error, hint and counter below it. */
export function FieldFrame({
  label,
  hideLabel,
  error,
  hint,
  disabled,
  className = '',
  messageId,
  counter,
  children,
}: FieldFrameProps): ReactElement {
  useAnnouncement(error);
  return (
    <View className={`gap-1.5 ${className}`}>
      {!hideLabel && <AppText variant="label">{label}</AppText>}
      <View className={disabled ? 'opacity-50' : ''}>{children}</View>
      {error || hint || counter ? (
        <View className="flex-row gap-3">
          <AppText
            id={messageId}
            role={error ? 'alert' : undefined}
            variant="caption"
            color={error ? 'danger' : 'muted'}
            className="flex-1"
          >
            {error || hint}
          </AppText>
          {counter}
        </View>
      ) : null}
    </View>
  );
}

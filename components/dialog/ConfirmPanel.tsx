import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { InlineMessage } from '@/components/InlineMessage';
import { BUTTON_COLUMN_WIDTH, Columns } from '@/components/layout/Columns';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFocusReturn, useInitialFocus } from '@/hooks/useBrowserFocus';

export interface Confirmation {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** True by default: a red icon and button. */
  destructive?: boolean;
  icon?: IconName;
  loading?: boolean;
  error?: string | null;
  /** Disables the confirm button and says why. */
  disabledReason?: string | null;
  onConfirm: () => void;
  onCancel: () => void;
}

export const DISCARD_CONFIRMATION = {
  title: 'Discard your changes?',
  message: 'What you entered has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  icon: 'create-outline',
} satisfies Partial<Confirmation>;

export function ConfirmPanel({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  destructive = true,
  icon = destructive ? 'trash-outline' : 'help-outline',
  loading,
  error,
  disabledReason,
  onConfirm,
  onCancel,
}: Confirmation): ReactElement {
  const cancelRef = useInitialFocus();
  useFocusReturn();
  useAnnouncement(title);
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-5 p-6">
      <View className="items-center gap-2">
        <IconTile icon={icon} tone={destructive ? 'error' : 'primary'} size={56} shape="circle" />
        <AppText variant="section" className="mt-2 max-w-full text-center">
          {title}
        </AppText>
        {message ? (
          <AppText color="muted" className="max-w-full text-center">
            {message}
          </AppText>
        ) : null}
      </View>
      <InlineMessage message={error} />
      <InlineMessage tone="warning" message={disabledReason} />
      <Columns minWidth={BUTTON_COLUMN_WIDTH}>
        <Button ref={cancelRef} variant="outline" label={cancelLabel} onPress={onCancel} className="grow" />
        <Button
          variant={destructive ? 'danger' : 'primary'}
          label={confirmLabel}
          loading={loading}
          disabled={Boolean(disabledReason)}
          ignoresSecondTap
          onPress={onConfirm}
          className="grow"
        />
      </Columns>
    </ScrollView>
  );
}

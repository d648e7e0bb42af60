import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import type { ColorName } from '@/constants/tokens';
import { useOfflineReason } from '@/hooks/useIsOnline';
import type { RecordAction } from './useRecordSelection';

interface RecordFooterProps {
  recordName: 'feedback' | 'note';
  caption: string;
  color?: ColorName;
  onAction: (action: RecordAction) => void;
}

/** The author's Edit and Delete buttons, at the bottom of a padded card. */
export function RecordFooter({
  recordName,
  caption,
  color = 'muted',
  onAction,
}: RecordFooterProps): ReactElement {
  const offlineReason = useOfflineReason();
  const buttonProps = { color, disabled: offlineReason !== null };
  return (
    <View className="-mb-3 -mr-2.5 -mt-1 flex-row items-center">
      <AppText variant="caption" color={color} className="flex-1">
        {offlineReason ? `${caption} · ${offlineReason}` : caption}
      </AppText>
      <IconButton
        {...buttonProps}
        icon="create-outline"
        label={`Edit ${recordName}`}
        onPress={() => onAction('edit')}
      />
      <IconButton
        {...buttonProps}
        icon="trash-outline"
        label={`Delete ${recordName}`}
        onPress={() => onAction('delete')}
      />
    </View>
  );
}

import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { NEW_RECORD_ID, useAdminLocation } from '@/hooks/admin/useAdminLocation';
import { useFocusReturn, useInitialFocus } from '@/hooks/useBrowserFocus';

/** Takes the keyboard focus when it opens, so that Tab need not pass the rest of the list. */
export function RecordPane({ label, children }: PropsWithChildren<{ label: string }>): ReactElement {
  // The form of a new record focuses its first field.
  const paneRef = useInitialFocus(useAdminLocation().selectedId !== NEW_RECORD_ID);
  useFocusReturn();
  return (
    <View ref={paneRef} role="region" aria-label={label} tabIndex={-1} className="flex-1 web:outline-none">
      <Card padded={false} className="flex-1">
        {children}
      </Card>
    </View>
  );
}

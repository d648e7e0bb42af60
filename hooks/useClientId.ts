import { useCallback, useState } from 'react';
import uuid from 'react-native-uuid';

/**
 * The `id` of the record that a form creates. It stays the same on Retry, so the server stores the record
 * once. A form that stays mounted calls `renewClientId` after each success.
 */
export function useClientId(): { clientId: string; renewClientId: () => void } {
  const [clientId, setClientId] = useState(() => uuid.v4());
  const renewClientId = useCallback(() => setClientId(uuid.v4()), []);
  return { clientId, renewClientId };
}

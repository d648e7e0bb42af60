import { useContext, useEffect, useRef } from 'react';
import { PushChannelContext } from '@/context/PushChannelContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import { getInstallationId } from '@/lib/installation';
import type { PushChannel } from '@/lib/pushChannel';

async function registerInstallation(pushChannel: PushChannel): Promise<void> {
  if ((await pushChannel.permission()) === 'granted') await pushChannel.register(await getInstallationId());
}

/** Registers once per session. A failed registration is repeated when the connection returns. */
export function usePushRegistration(): void {
  const pushChannel = useContext(PushChannelContext);
  const isOnline = useIsOnline();
  const isRegistered = useRef(false);

  useEffect(() => {
    if (!pushChannel || !isOnline || isRegistered.current) return;
    isRegistered.current = true;
    registerInstallation(pushChannel).catch(() => {
      isRegistered.current = false;
    });
  }, [pushChannel, isOnline]);
}

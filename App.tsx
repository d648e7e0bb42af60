import { QueryClientProvider } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactElement } from 'react';
import { RootNavigator } from '@/app/rootNavigator';
import { SessionEffects } from '@/components/providers/SessionEffects';
import { UiProvider } from '@/components/providers/UiProvider';
import { PushChannelContext } from '@/context/PushChannelContext';
import { SignedInWorkerContext } from '@/context/SignedInWorkerContext';
import { useSessionRestoration } from '@/hooks/session/useSessionRestoration';
import type { PushChannel } from '@/lib/pushChannel';
import { useSessionStore } from '@/store/session';

void SplashScreen.preventAutoHideAsync();

interface AppProps {
  pushChannel?: PushChannel;
}

export function App({ pushChannel }: AppProps): ReactElement {
  const isRestored = useSessionRestoration();
  const worker = useSessionStore((state) => state.worker);
  const queryClient = useSessionStore((state) => state.queryClient);

  return (
    <UiProvider>
      <QueryClientProvider client={queryClient}>
        <PushChannelContext value={pushChannel}>
          <SignedInWorkerContext value={worker}>
            {isRestored && worker && <SessionEffects />}
            {isRestored && <RootNavigator onReady={SplashScreen.hide} />}
          </SignedInWorkerContext>
        </PushChannelContext>
      </QueryClientProvider>
    </UiProvider>
  );
}

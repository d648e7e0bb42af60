import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState, Platform } from 'react-native';
import { healthRoutes } from '@/domain/api/health';
import { API_URL } from './apiUrl';

/** Probes the server now instead of at the next interval. */
export function checkConnectivity(): void {
  void NetInfo.refresh();
}

async function handleProbeResponse(response: Response): Promise<boolean> {
  const isReachable = response.status < 500;
  onlineManager.setOnline(isReachable);
  return isReachable;
}

/** Tells React Query when the server is reachable and when the app is in the foreground. */
export function startConnectivityMonitoring(): void {
  NetInfo.configure({
    reachabilityUrl: API_URL + healthRoutes.checkHealth.path,
    reachabilityTest: handleProbeResponse,
    // The server may be on a company network that has no internet access.
    useNativeReachability: false,
  });

  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
      // Only a probe sets the state to online: Android reports the internet's reachability, not the server's.
      if (isConnected === false || isInternetReachable === false) setOnline(false);
    }),
  );

  if (Platform.OS === 'web') {
    // Where `navigator.connection` exists, netinfo does not listen to these events.
    window.addEventListener('online', checkConnectivity);
    window.addEventListener('offline', checkConnectivity);
  }

  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) => setFocused(state === 'active'));
    return () => subscription.remove();
  });
}

import { readdirSync } from 'node:fs';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';
import { AppState, Dimensions, Linking } from 'react-native';
import { App } from '@/App';
import type { PushChannel } from '@/lib/pushChannel';
import type { TeamMember } from '@/test/support/fakeApi/data';
import { storeSession } from './session';

const WINDOW_SIZES = { tablet: { width: 1180, height: 820 }, phone: { width: 390, height: 844 } };

// With a cold cache, transforming a lazily loaded screen would outlast the timeout of a `findBy` query.
for (const fileName of readdirSync('app')) jest.requireActual(`@/app/${fileName}`);

interface RenderOptions {
  /** Without it, the app starts from whatever is in storage. */
  as?: TeamMember;
  path?: string;
  device?: keyof typeof WINDOW_SIZES;
  pushChannel?: PushChannel;
}

export function resizeWindow(device: keyof typeof WINDOW_SIZES) {
  const size = { ...WINDOW_SIZES[device], scale: 2, fontScale: 1 };
  Dimensions.set({ window: size, screen: size });
}

/** Launches the whole app against the fake API, and waits for its first screen. */
export async function renderApp({ as, path, device = 'tablet', pushChannel }: RenderOptions = {}) {
  if (as) await storeSession(as);
  resizeWindow(device);
  jest.mocked(Linking.getInitialURL).mockResolvedValue(path ? `orrery://${path}` : null);
  jest.mocked(SplashScreen.hide).mockClear();
  render(<App pushChannel={pushChannel} />);
  await waitFor(() => expect(SplashScreen.hide).toHaveBeenCalled());
}

/** Waits for the control, and presses it. */
export async function pressControl(name: string | RegExp, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => void fireEvent.press(control));
}

/** Presses the control with a touch at a fixed position, so that two calls can make a double tap. */
export async function tapControl(name: string | RegExp, timeStamp: number) {
  const [control] = await screen.findAllByRole('button', { name });
  await act(
    async () => void fireEvent.press(control, { nativeEvent: { pageX: 300, pageY: 300 }, timeStamp }),
  );
}

export async function fillField(label: string | RegExp, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

export function findActiveTab(name: string) {
  return screen.findByRole('tab', { name, selected: true });
}

/** Sends the app to the background and brings it back. */
export async function returnToForeground() {
  for (const state of ['background', 'active']) {
    const subscriptions = jest.mocked(AppState.addEventListener).mock.calls;
    await act(async () =>
      subscriptions.forEach(([event, listener]) => event === 'change' && listener(state)),
    );
  }
}

/** Ignores the zero-width space at which a long address wraps. */
export function findEmail(email: string) {
  return screen.findByText(email, { normalizer: (text) => text.replace('\u200B', '') });
}

import { create } from 'zustand';
import { readStoredValue, STORAGE_KEYS, writeStoredValue } from '@/lib/storage';

export const IDLE_TIMEOUT_MINUTES = 5;
const IDLE_TIMEOUT_MS = IDLE_TIMEOUT_MINUTES * 60_000;

/** A setting of the device, which outlasts each session. */
export const useSharedDeviceStore = create(() => ({ isSharedDevice: false }));

export async function restoreSharedDeviceSetting(): Promise<void> {
  const isSharedDevice = await readStoredValue<boolean>(STORAGE_KEYS.isSharedDevice);
  useSharedDeviceStore.setState({ isSharedDevice: isSharedDevice ?? false });
}

/** The time is kept in storage, so that it survives a restart and browser tabs share it. */
export function saveActivityTime(): Promise<void> {
  return writeStoredValue(STORAGE_KEYS.lastActivityTime, Date.now());
}

export async function setSharedDevice(isSharedDevice: boolean): Promise<void> {
  await Promise.all([saveActivityTime(), writeStoredValue(STORAGE_KEYS.isSharedDevice, isSharedDevice)]);
  useSharedDeviceStore.setState({ isSharedDevice });
}

/** The time until the idle sign-out: 0 once it is due, and Infinity unless the device is shared. */
export async function getRemainingIdleMs(): Promise<number> {
  if (!useSharedDeviceStore.getState().isSharedDevice) return Infinity;
  const lastActivityTime = (await readStoredValue<number>(STORAGE_KEYS.lastActivityTime)) ?? 0;
  // A clock that was set back must not suspend the timeout.
  return Math.max(0, IDLE_TIMEOUT_MS - Math.abs(Date.now() - lastActivityTime));
}

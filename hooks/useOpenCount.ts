import { useState } from 'react';

/** Counts the times that `visible` became true. As a `key`, it gives a dialog fresh state at each opening. */
export function useOpenCount(visible: boolean): number {
  const [state, setState] = useState({ visible, openCount: Number(visible) });
  if (visible === state.visible) return state.openCount;
  const openCount = state.openCount + Number(visible);
  setState({ visible, openCount });
  return openCount;
}

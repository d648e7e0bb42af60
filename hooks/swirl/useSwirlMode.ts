import { useCallback, useMemo, useState } from 'react';
import type { DataLens } from '@/domain/rules/lenses';
import { useLeaveEffect } from '@/hooks/useLeaveEffect';
import { setSwirlHighlight, useSwirlHighlightStore, type SwirlHighlight } from '@/store/swirlHighlight';
import { isScreenActive } from '@/utils/activeScreen';

/** The empty selection is the People lens, today. */
interface ModeSelection {
  lens?: DataLens;
  /** An undefined `date` is today. */
  timeTravel?: { date?: string };
}

export interface SwirlMode extends ModeSelection {
  highlight: SwirlHighlight | null;
  selectMode: (selection: ModeSelection) => void;
}

/** A lens, time travel and a highlight exclude each other. Each ends when the user leaves the screen or the app. */
export function useSwirlMode(): SwirlMode {
  const [selection, setSelection] = useState<ModeSelection>({});
  const highlight = useSwirlHighlightStore((state) => state.highlight);

  const selectMode = useCallback((nextSelection: ModeSelection) => {
    setSelection(nextSelection);
    setSwirlHighlight(null);
  }, []);

  useLeaveEffect(
    (state) => isScreenActive(state, 'Swirl'),
    () => selectMode({}),
  );

  return useMemo(
    () => ({ ...(highlight ? {} : selection), highlight, selectMode }),
    [selection, highlight, selectMode],
  );
}

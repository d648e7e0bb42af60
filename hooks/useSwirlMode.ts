import { useEffect, useState } from 'react';
import type { DataLens } from '@/domain/rules/lenses';
import { setSwirlHighlight, useSwirlHighlightStore, type SwirlHighlight } from '@/store/swirlHighlight';
import type { TabScreenProps } from '@/types/navigation';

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

/** A lens, time travel and a highlight exclude each other. Each ends when the user opens another tab. */
export function useSwirlMode({ navigation, route }: TabScreenProps<'Swirl'>): SwirlMode {
  const [selection, setSelection] = useState<ModeSelection>({});
  const highlight = useSwirlHighlightStore((state) => state.highlight);

  useEffect(
    () =>
      navigation.addListener('blur', () => {
        const { routes, index } = navigation.getState();
        const isCoveredByPushedScreen = routes[index]?.key === route.key;
        if (isCoveredByPushedScreen) return;
        setSelection({});
        setSwirlHighlight(null);
      }),
    [navigation, route.key],
  );

  return {
    ...(highlight ? {} : selection),
    highlight,
    selectMode: (nextSelection) => {
      setSelection(nextSelection);
      setSwirlHighlight(null);
    },
  };
}

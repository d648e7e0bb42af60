import { useCallback, useDeferredValue, useState, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/Button';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useLayout } from '@/hooks/useLayout';
import { useLeaveEffect } from '@/hooks/useLeaveEffect';
import { isScreenActive } from '@/utils/activeScreen';
import { CenterBar } from './CenterBar';
import { CenterPane, type CenterPaneProps } from './CenterPane';

const PANE_CLASSES = {
  side: 'w-[310px] border-l',
  bottom: 'h-[31%] border-t',
  collapsed: 'border-t',
  expanded: 'flex-1',
};

interface SwirlFrameProps {
  /** Undefined while there is no view. */
  pane: CenterPaneProps | undefined;
  children: ReactNode;
}

/** Puts the center's pane beside or below the dial. On a phone, the pane expands over it. */
export function SwirlFrame({ pane, children }: SwirlFrameProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const isPhone = useLayout() === 'phone';
  const [isExpanded, setIsExpanded] = useState(false);
  const phonePlacement = isExpanded && pane ? 'expanded' : 'collapsed';
  const tabletPlacement = width > height ? 'side' : 'bottom';
  const placement = isPhone ? phonePlacement : tabletPlacement;
  const paddingBottom = isPhone ? 0 : insets.bottom;
  const collapsePane = useCallback(() => setIsExpanded(false), []);
  useAndroidBack(placement === 'expanded', collapsePane);
  useLeaveEffect((state) => isScreenActive(state, 'Swirl'), collapsePane);
  // The dial starts its transition before the pane renders the new center.
  const deferredPane = useDeferredValue(pane);

  return (
    <View role="main" className={`flex-1 bg-page ${placement === 'side' ? 'flex-row' : ''}`}>
      <View
        className="z-10 flex-1"
        style={{
          display: placement === 'expanded' ? 'none' : 'flex',
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingBottom: placement === 'side' ? paddingBottom : 0,
        }}
      >
        {children}
      </View>
      {pane && (
        <View
          role="region"
          aria-label="Details"
          className={`border-border bg-card ${PANE_CLASSES[placement]}`}
          style={{
            paddingTop: placement === 'side' || placement === 'expanded' ? insets.top : 0,
            paddingRight: insets.right,
            paddingBottom,
          }}
        >
          {placement === 'expanded' && (
            <View className="items-start px-5 pt-2">
              <Button variant="link" icon="chevron-down" label="Back to the swirl" onPress={collapsePane} />
            </View>
          )}
          {placement === 'collapsed' ? (
            <CenterBar {...pane} onExpand={() => setIsExpanded(true)} />
          ) : (
            <CenterPane {...(deferredPane ?? pane)} isWide={placement === 'bottom'} />
          )}
        </View>
      )}
    </View>
  );
}

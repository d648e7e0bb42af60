import clamp from 'lodash/clamp';
import { useRef, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import type { OrgUnit } from '@/domain/api/orgUnits';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { useScrollViewProps } from '@/hooks/useScrollViewProps';
import { useTextScale } from '@/hooks/useTextScaledLength';
import { INDENT_WIDTH, OrgUnitBranch } from './OrgUnitBranch';

const MAX_INDENTED_DEPTH = 5;
// A row's toggle, the gap after it and the tree's padding.
const ROW_FRAME_WIDTH = 64;
// Fits a word such as "Communications" at the default text size.
const MIN_NAME_WIDTH = 132;

/** Loads each branch when it is expanded. It expands the branches above `selectedUnit`, and scrolls to it. */
export function OrgUnitTree({ selectedUnit }: { selectedUnit: OrgUnit | undefined }): ReactElement {
  const scrollViewProps = useScrollViewProps();
  const viewport = useMeasuredSize();
  const spareWidth = viewport.width - ROW_FRAME_WIDTH - MIN_NAME_WIDTH * useTextScale();
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const scrollOffset = useRef(0);

  function scrollToRow(row: View): void {
    if (!contentRef.current) return;
    row.measureLayout(contentRef.current, (_x, y, _width, height) => {
      const isInView = y >= scrollOffset.current && y + height <= scrollOffset.current + viewport.height;
      const centeredOffset = Math.max(0, y - (viewport.height - height) / 2);
      if (!isInView) scrollViewRef.current?.scrollTo({ y: centeredOffset, animated: false });
    });
  }

  return (
    <View className="flex-1" onLayout={viewport.onLayout}>
      <ScrollView
        {...scrollViewProps}
        ref={scrollViewRef}
        scrollEventThrottle={16}
        onScroll={(event) => {
          scrollOffset.current = event.nativeEvent.contentOffset.y;
        }}
      >
        <View ref={contentRef} collapsable={false} className="pr-2.5">
          {viewport.width > 0 && (
            <OrgUnitBranch
              depth={0}
              maxIndentedDepth={clamp(Math.floor(spareWidth / INDENT_WIDTH), 0, MAX_INDENTED_DEPTH)}
              selectedUnit={selectedUnit}
              scrollToRow={scrollToRow}
            />
          )}
        </View>
      </ScrollView>
    </View>
  );
}

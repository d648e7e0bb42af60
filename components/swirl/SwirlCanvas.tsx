import { memo, useId, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { usePalette } from '@/hooks/usePalette';
import { MIN_CANVAS_SIZE, type Size } from '@/utils/swirlGeometry';
import { getCenteredSquareStyle } from './boxStyles';
import type { NodeActions } from './nodePress';
import { Scene, type SceneContent } from './Scene';
import { getRingKey, useOutgoingValue, type DiscPose } from './transitions';

function Glow({ size }: { size: number }): ReactElement {
  const { chartPrimary } = usePalette();
  const gradientId = useId();
  return (
    <View aria-hidden style={getCenteredSquareStyle(size)}>
      <Svg width={size} height={size}>
        <Defs>
          <RadialGradient id={gradientId}>
            <Stop offset={0} stopColor={chartPrimary} stopOpacity={0.2} />
            <Stop offset={0.55} stopColor={chartPrimary} stopOpacity={0.07} />
            <Stop offset={1} stopColor={chartPrimary} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle cx={size / 2} cy={size / 2} r={size / 2} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

interface ScaledCanvas extends Size {
  scale: number;
}

/** An area below the minimum gets a scaled-down canvas. Even lengths put the middle on a whole point. */
function fitCanvas({ width, height }: Size): ScaledCanvas {
  const scale = Math.min(1, width / MIN_CANVAS_SIZE.width, height / MIN_CANVAS_SIZE.height);
  return { scale, width: 2 * Math.round(width / scale / 2), height: 2 * Math.round(height / scale / 2) };
}

/** Fills its parent with the dial, and animates from one view to the next. */
export const SwirlCanvas = memo(function SwirlCanvas({
  view,
  entries,
  isCenterHighlighted,
  actions,
}: SceneContent & { actions: NodeActions }): ReactElement {
  const { width, height, onLayout } = useMeasuredSize();
  const canvas = useMemo(() => (height > 0 ? fitCanvas({ width, height }) : undefined), [width, height]);
  const anchor = useSharedValue<DiscPose>({ x: 0, y: 0, size: 0 });
  const currentContent = useMemo(
    () => ({ view, entries, isCenterHighlighted }),
    [view, entries, isCenterHighlighted],
  );
  const outgoing = useOutgoingValue(currentContent, getRingKey(view));

  return (
    <View role="region" aria-label="Org chart" className="flex-1 overflow-hidden" onLayout={onLayout}>
      {canvas && (
        <View
          className="absolute"
          style={{
            width: canvas.width,
            height: canvas.height,
            transformOrigin: 'left top',
            transform: [{ scale: canvas.scale }],
          }}
        >
          <Glow size={Math.min(canvas.width, canvas.height)} />
          {(outgoing ? [outgoing, currentContent] : [currentContent]).map((content) => (
            <Scene
              key={getRingKey(content.view)}
              {...content}
              canvas={canvas}
              otherView={content === currentContent ? outgoing?.view : view}
              isLeaving={content !== currentContent}
              anchor={anchor}
              actions={actions}
            />
          ))}
        </View>
      )}
    </View>
  );
});

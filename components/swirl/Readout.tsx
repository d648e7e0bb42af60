import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { Icon } from '@/components/Icon';
import type { RingWorker } from '@/domain/api/swirl';
import { formatFullName } from '@/domain/rules/names';
import { usePalette } from '@/hooks/usePalette';
import type { RingEntry } from '@/utils/ringEntries';
import type { Box } from '@/utils/swirlGeometry';
import { getBoxStyle } from './boxStyles';
import { DialText } from './DialText';

interface ReadoutNameProps {
  worker: RingWorker;
  index: number;
  topIndex: DerivedValue<number>;
  textScale: number;
}

function ReadoutName({ worker, index, topIndex, textScale }: ReadoutNameProps): ReactElement {
  const palette = usePalette();
  const animatedStyle = useAnimatedStyle(() => ({ opacity: topIndex.get() === index ? 1 : 0 }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, animatedStyle]}>
      <DialText weight="bold" fontSize={15} lineHeight={19} scale={textScale} color={palette.primary}>
        {formatFullName(worker)}
      </DialText>
      <DialText fontSize={11} lineHeight={15} scale={textScale} color={palette.muted}>
        {worker.jobTitle}
      </DialText>
    </Animated.View>
  );
}

interface ReadoutProps {
  entries: RingEntry[];
  box: Box;
  textScale: number;
  rotation: SharedValue<number>;
}

/** Names the report at the top of a ring without labels. Every name is mounted, so turning needs no render. */
export function Readout({ entries, box, textScale, rotation }: ReadoutProps): ReactElement {
  const nodeCount = entries.length;
  const topIndex = useDerivedValue(() => {
    const stepCount = Math.round((-rotation.get() / 360) * nodeCount);
    return ((stepCount % nodeCount) + nodeCount) % nodeCount;
  });
  return (
    <View aria-hidden style={getBoxStyle(box)}>
      {entries.map(({ worker }, index) => (
        <ReadoutName
          key={worker.id}
          worker={worker}
          index={index}
          topIndex={topIndex}
          textScale={textScale}
        />
      ))}
      <View className="absolute -bottom-1 self-center">
        <Icon name="caret-down" color="primary" size={14} />
      </View>
    </View>
  );
}

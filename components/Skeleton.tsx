import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

const PULSE_MS = 800;
const PULSE_OPACITY = 0.45;
const REPEAT_FOREVER = -1;

function LoadingPulse({ className, children }: PropsWithChildren<{ className?: string }>): ReactElement {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withRepeat(withTiming(PULSE_OPACITY, { duration: PULSE_MS }), REPEAT_FOREVER, true));
  }, [opacity]);
  return (
    <View accessible role="progressbar" aria-label="Loading" className={className}>
      <Animated.View style={[{ flexGrow: 1 }, pulseStyle]}>{children}</Animated.View>
    </View>
  );
}

/** A loading block. `className` gives its size. */
export function Skeleton({ className = 'h-24' }: { className?: string }): ReactElement {
  return (
    <LoadingPulse className={className}>
      <View className="grow rounded-control bg-neutral-tint" />
    </LoadingPulse>
  );
}

/** Loading blocks in the shape of ListRows. */
export function SkeletonRows({ count = 4 }: { count?: number }): ReactElement {
  return (
    <LoadingPulse>
      {Array.from({ length: count }, (_, index) => (
        <View key={index} className="flex-row items-center gap-3 py-3">
          <View className="h-target w-target rounded-chip bg-neutral-tint" />
          <View className="flex-1 gap-2">
            <View className="h-3.5 w-2/5 rounded-full bg-neutral-tint" />
            <View className="h-3 w-3/5 rounded-full bg-neutral-tint" />
          </View>
        </View>
      ))}
    </LoadingPulse>
  );
}

/** Loading blocks in the shape of labelled fields. */
export function SkeletonFields({ count }: { count: number }): ReactElement {
  return (
    <LoadingPulse>
      <View className="gap-4">
        {Array.from({ length: count }, (_, index) => (
          <View key={index} className="gap-3">
            <View className="h-3.5 w-1/4 rounded-full bg-neutral-tint" />
            <View className="min-h-field rounded-control bg-neutral-tint" />
          </View>
        ))}
      </View>
    </LoadingPulse>
  );
}

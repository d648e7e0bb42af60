import { useRef, type PropsWithChildren, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { useTextScaledLength } from '@/hooks/useTextScaledLength';
import type { ChartDatum } from '@/types/analytics';
import { estimateLabelWidth } from './geometry';

interface ColumnFrameProps extends PropsWithChildren {
  /** Gives the axis labels and the narrowest column. */
  data: ChartDatum[];
  startsAtEnd?: boolean;
}

/** Puts an axis under one or more ColumnSeries, and scrolls sideways when the columns do not fit. */
export function ColumnFrame({ data, startsAtEnd = false, children }: ColumnFrameProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const minWidth = useTextScaledLength(estimateLabelWidth(data, 'valueLabel') * data.length);
  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      persistentScrollbar
      alwaysBounceHorizontal={false}
      contentContainerStyle={{ flexGrow: 1 }}
      onContentSizeChange={() => startsAtEnd && scrollViewRef.current?.scrollToEnd({ animated: false })}
    >
      <View className="grow" style={{ width: minWidth }}>
        {children}
        <View aria-hidden className="flex-row py-1.5">
          {data.map(({ key, axisLabel }) => (
            <AppText key={key} variant="caption" className="flex-1 px-0.5 text-center">
              {axisLabel}
            </AppText>
          ))}
        </View>
      </View>
    </ScrollView>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import type { ScaledDatum } from './geometry';

const DIRECTION_CLASSES = {
  up: { plot: 'bottom-0', column: 'flex-col-reverse' },
  down: { plot: 'top-0', column: 'flex-col' },
};

interface ColumnSeriesProps {
  /** The accessible name of the group. */
  label: string;
  data: ScaledDatum[];
  plot: ReactElement;
  plotHeight: number;
  direction?: keyof typeof DIRECTION_CLASSES;
}

/** Lays one full-height button per datum over `plot`, with the value at the end of its bar or point. */
export function ColumnSeries({
  label,
  data,
  plot,
  plotHeight,
  direction = 'up',
}: ColumnSeriesProps): ReactElement {
  const classes = DIRECTION_CLASSES[direction];
  return (
    <View role="group" aria-label={label} className="flex-row" style={{ minHeight: plotHeight }}>
      <View className={`absolute inset-x-0 ${classes.plot}`} style={{ height: plotHeight }}>
        {plot}
      </View>
      {data.map(({ key, fraction, valueLabel, description, selected, onPress }) => (
        <Touchable
          key={key}
          aria-label={description}
          selected={selected}
          onPress={onPress}
          className={`flex-1 items-center gap-1 rounded-lg web:-outline-offset-2 ${classes.column}`}
        >
          <View style={{ height: fraction * plotHeight }} />
          <ValueLabel text={valueLabel} selected={selected} />
        </Touchable>
      ))}
    </View>
  );
}

function ValueLabel({ text, selected }: { text: string; selected: boolean }): ReactElement {
  return (
    <View className={`-mx-1.5 rounded-full px-1.5 ${selected ? 'bg-foreground' : ''}`}>
      <AppText variant="captionStrong" color={selected ? 'card' : 'foreground'}>
        {text}
      </AppText>
    </View>
  );
}

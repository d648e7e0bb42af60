import type { ReactElement, ReactNode } from 'react';
import { View, type DimensionValue } from 'react-native';
import { AppText } from '@/components/AppText';
import { usePalette } from '@/hooks/usePalette';
import { DAY_MARKS, type DayMark } from './dayMarks';

interface DayShapeProps {
  mark: DayMark | undefined;
  size: DimensionValue;
  children?: ReactNode;
}

export function DayShape({ mark, size, children }: DayShapeProps): ReactElement {
  const palette = usePalette();
  const colors = mark && { backgroundColor: palette[`${mark.tone}Tint`], borderColor: palette[mark.tone] };
  return (
    <View
      className={`max-w-full items-center justify-center ${mark?.shapeClasses ?? ''}`}
      style={{ width: size, height: size, ...colors }}
    >
      {children}
    </View>
  );
}

export function DayShapeLegend(): ReactElement {
  return (
    <View aria-hidden className="flex-row flex-wrap gap-x-4 gap-y-1">
      {Object.values(DAY_MARKS).map((mark) => (
        <View key={mark.label} className="flex-row items-center gap-1.5">
          <DayShape mark={mark} size={14} />
          <AppText variant="caption">{mark.label}</AppText>
        </View>
      ))}
    </View>
  );
}

import { useState, type ReactElement } from 'react';
import { ScrollView, View, type LayoutRectangle } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { SPRING } from '@/constants/tokens';
import { usePalette } from '@/hooks/usePalette';
import type { Choice } from '@/types/choice';
import { formatChoiceLabel } from '@/utils/choices';
import { moveFocusWithinGroup } from '@/utils/keyboardNavigation';

const UNDERLINE_STYLE = { position: 'absolute', bottom: 0, left: 0, height: 3, borderRadius: 2 } as const;

interface UnderlineTabsProps<Value extends string> {
  /** The accessible name of the tab list. */
  label: string;
  options: readonly Choice<Value>[];
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
}

function Underline({ x, width }: Pick<LayoutRectangle, 'x' | 'width'>): ReactElement {
  const palette = usePalette();
  const animatedStyle = useAnimatedStyle(() => ({
    width: withSpring(width, SPRING),
    transform: [{ translateX: withSpring(x, SPRING) }],
  }));
  return <Animated.View style={[UNDERLINE_STYLE, { backgroundColor: palette.primary }, animatedStyle]} />;
}

export function UnderlineTabs<Value extends string>({
  label,
  options,
  value,
  onChange,
}: UnderlineTabsProps<Value>): ReactElement {
  // The offset is a sum of widths, because browsers report no layout event when a tab only moves.
  const [tabWidths, setTabWidths] = useState<Record<string, number>>({});
  const selectedIndex = options.findIndex((option) => option.value === value);
  const selectedOffset = options
    .slice(0, selectedIndex)
    .reduce((sum, option) => sum + (tabWidths[option.value] ?? 0), 0);
  const selectedWidth = tabWidths[value];

  return (
    <View className="border-b border-border">
      <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled">
        <View role="tablist" aria-label={label} className="flex-row">
          {options.map((option) => (
            <Touchable
              key={option.value}
              role="tab"
              aria-selected={option.value === value}
              onPress={() => onChange(option.value)}
              onKeyDown={moveFocusWithinGroup}
              onLayout={({ nativeEvent }) =>
                setTabWidths((widths) => ({ ...widths, [option.value]: nativeEvent.layout.width }))
              }
              className="justify-center rounded-t-chip px-4 py-3 web:-outline-offset-2"
            >
              <AppText variant="label" color={option.value === value ? 'primary' : 'muted'}>
                {formatChoiceLabel(option)}
              </AppText>
            </Touchable>
          ))}
          {selectedWidth ? <Underline x={selectedOffset} width={selectedWidth} /> : null}
        </View>
      </ScrollView>
    </View>
  );
}

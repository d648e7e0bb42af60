import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useTextScaledLength } from '@/hooks/useTextScaledLength';

const MIN_CARD_WIDTH = 330;

interface CardRowProps {
  /** The first card's share of the spare width, relative to the second card's. */
  firstFlexGrow?: number;
  children: [ReactNode, ReactNode];
}

/** Two cards of equal height side by side, which stack when the row is narrow or the text is large. */
export function CardRow({
  firstFlexGrow = 1,
  children: [firstCard, secondCard],
}: CardRowProps): ReactElement {
  const flexBasis = useTextScaledLength(MIN_CARD_WIDTH);
  return (
    <View className="flex-row flex-wrap gap-4">
      <View style={{ flexBasis, flexShrink: 1, flexGrow: firstFlexGrow }}>{firstCard}</View>
      <View style={{ flexBasis, flexShrink: 1, flexGrow: 1 }}>{secondCard}</View>
    </View>
  );
}

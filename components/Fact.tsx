import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';

interface FactProps {
  label: string;
  value: string;
  /** Shows the value as a link. */
  onPress?: () => void;
  className?: string;
}

export function Fact({ label, value, onPress, className = '' }: FactProps): ReactElement {
  const caption = <AppText variant="caption">{label}</AppText>;
  if (onPress) {
    return (
      <Touchable role="link" onPress={onPress} className={`gap-0.5 rounded ${className}`}>
        {caption}
        <AppText color="link">{value}</AppText>
      </Touchable>
    );
  }
  return (
    <View accessible className={`gap-0.5 ${className}`}>
      {caption}
      <AppText selectable>{value}</AppText>
    </View>
  );
}

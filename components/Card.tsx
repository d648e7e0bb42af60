import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

const VARIANTS = {
  outline: { surface: 'rounded-card border border-border bg-card', padding: 'p-5' },
  inset: { surface: 'rounded-control bg-inset', padding: 'p-4' },
};

interface CardProps extends ViewProps {
  variant?: keyof typeof VARIANTS;
  /** False for content that runs to the edges, such as a list. */
  padded?: boolean;
}

export function Card({
  variant = 'outline',
  padded = true,
  className = '',
  ...viewProps
}: CardProps): ReactElement {
  const { surface, padding } = VARIANTS[variant];
  return (
    <View className={`${surface} ${padded ? padding : 'overflow-hidden'} ${className}`} {...viewProps} />
  );
}

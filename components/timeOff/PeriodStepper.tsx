import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';

interface PeriodStepperProps {
  title: string;
  /** Completes the buttons' names, as in "Next year". */
  unit: 'week' | 'month' | 'year';
  onStep: (step: -1 | 1) => void;
  hasPrevious?: boolean;
  hasNext?: boolean;
  /** Shown between the title and the buttons. */
  children?: ReactNode;
}

export function PeriodStepper({
  title,
  unit,
  onStep,
  hasPrevious = true,
  hasNext = true,
  children,
}: PeriodStepperProps): ReactElement {
  return (
    <View className="-my-2 -mr-2.5 flex-row items-center">
      <AppText variant="section" aria-live="polite" className="flex-1">
        {title}
      </AppText>
      {children}
      <IconButton
        icon="chevron-back"
        label={`Previous ${unit}`}
        disabled={!hasPrevious}
        onPress={() => onStep(-1)}
      />
      <IconButton
        icon="chevron-forward"
        label={`Next ${unit}`}
        disabled={!hasNext}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

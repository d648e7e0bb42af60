import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';

interface PeriodStepperProps {
  /** The period that is shown, as a heading. */
  title: string;
  /** Completes the buttons' names, as in "Next year". */
  unit: 'week' | 'month' | 'year';
  onStep: (step: -1 | 1) => void;
}

export function PeriodStepper({ title, unit, onStep }: PeriodStepperProps): ReactElement {
  return (
    <View className="-my-2 -mr-2.5 flex-row items-center">
      <AppText variant="section" aria-live="polite" className="flex-1">
        {title}
      </AppText>
      <IconButton icon="chevron-back" label={`Previous ${unit}`} onPress={() => onStep(-1)} />
      <IconButton icon="chevron-forward" label={`Next ${unit}`} onPress={() => onStep(1)} />
    </View>
  );
}

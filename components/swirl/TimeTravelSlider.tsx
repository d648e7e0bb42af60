import type { ReactElement } from 'react';
import { formatLongDate } from '@/domain/rules/dates';
import { listPastMonthEnds } from '@/domain/rules/swirl';
import { useToday } from '@/hooks/useToday';
import { StepSlider } from './StepSlider';

interface TimeTravelSliderProps {
  /** Undefined is today. */
  date: string | undefined;
  onChange: (date: string | undefined) => void;
}

export function TimeTravelSlider({ date, onChange }: TimeTravelSliderProps): ReactElement {
  const dates = [...listPastMonthEnds(useToday()), undefined];

  function formatStep(step: number): string {
    const stepDate = dates[step - 1];
    return stepDate ? formatLongDate(stepDate) : 'Today';
  }

  return (
    <StepSlider
      unit="month"
      step={dates.indexOf(date) + 1}
      stepCount={dates.length}
      formatStep={formatStep}
      onChange={(step) => onChange(dates[step - 1])}
    />
  );
}

import Slider from '@react-native-community/slider';
import clamp from 'lodash/clamp';
import { useEffect, useEffectEvent, useState, type KeyboardEvent, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { usePalette } from '@/hooks/usePalette';

const DEBOUNCE_MS = 150;
const STEP_CHANGES: Record<string, number> = { ArrowRight: 1, ArrowUp: 1, ArrowLeft: -1, ArrowDown: -1 };

interface StepSliderProps {
  /** What one step is, such as "month", for the controls' accessible names. */
  unit: string;
  /** From 1 to `stepCount`. */
  step: number;
  stepCount: number;
  formatStep: (step: number) => string;
  /** Called at once for a button, and after a pause for the slider. */
  onChange: (step: number) => void;
  /** False leaves only the caption between the buttons. */
  hasSlider?: boolean;
}

export function StepSlider({
  unit,
  step,
  stepCount,
  formatStep,
  onChange,
  hasSlider = true,
}: StepSliderProps): ReactElement {
  const palette = usePalette();
  const [draftStep, setDraftStep] = useState<number>();
  const shownStep = draftStep ?? step;

  function commitStep(nextStep: number): void {
    setDraftStep(undefined);
    if (nextStep !== step) onChange(nextStep);
  }

  const commitDraft = useEffectEvent(commitStep);
  useEffect(() => {
    if (draftStep === undefined) return undefined;
    const timeout = setTimeout(() => commitDraft(draftStep), DEBOUNCE_MS);
    return () => clearTimeout(timeout);
  }, [draftStep]);

  // In browsers, the library's slider ignores the keyboard.
  function handleKeyDown({ key }: KeyboardEvent): void {
    const stepChange = STEP_CHANGES[key];
    if (stepChange) setDraftStep(clamp(shownStep + stepChange, 1, stepCount));
  }

  return (
    <View className={`shrink flex-row items-center gap-3 ${hasSlider ? 'max-w-md grow basis-64' : ''}`}>
      <IconButton
        icon="chevron-back"
        label={`Previous ${unit}`}
        variant="outline"
        disabled={shownStep <= 1}
        onPress={() => commitStep(shownStep - 1)}
      />
      <View className="shrink grow">
        <AppText variant="segment" aria-live="polite" className="text-center">
          {formatStep(shownStep)}
        </AppText>
        {hasSlider && (
          <Slider
            accessibilityLabel={`Choose a ${unit}`}
            aria-valuemin={1}
            aria-valuemax={stepCount}
            aria-valuenow={shownStep}
            aria-valuetext={formatStep(shownStep)}
            tabIndex={0}
            minimumValue={1}
            maximumValue={stepCount}
            step={1}
            value={shownStep}
            tapToSeek
            onValueChange={setDraftStep}
            onKeyDown={handleKeyDown}
            minimumTrackTintColor={palette.primary}
            maximumTrackTintColor={palette.border}
            thumbTintColor={palette.primary}
            style={{ height: 40, marginVertical: -8 }}
          />
        )}
      </View>
      <IconButton
        icon="chevron-forward"
        label={`Next ${unit}`}
        variant="outline"
        disabled={shownStep >= stepCount}
        onPress={() => commitStep(shownStep + 1)}
      />
    </View>
  );
}

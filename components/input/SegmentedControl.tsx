import { useContext, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { ContentSizedContext } from '@/context/ContentSizedContext';
import type { Choice, ChoiceValue } from '@/types/choice';
import { formatChoiceLabel } from '@/utils/choices';
import { moveFocusWithinGroup } from '@/utils/keyboardNavigation';

interface SegmentedControlProps<Value extends ChoiceValue> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Choice<Value>[];
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
  /** `tablist` switches between views, and `radiogroup` sets a value. */
  role?: 'tablist' | 'radiogroup';
  className?: string;
}

export function SegmentedControl<Value extends ChoiceValue>({
  label,
  options,
  value,
  onChange,
  role = 'tablist',
  className = '',
}: SegmentedControlProps<Value>): ReactElement {
  const isTabList = role === 'tablist';
  const isContentSized = useContext(ContentSizedContext);
  return (
    <View
      role={role}
      aria-label={label}
      className={`max-w-full flex-row flex-wrap rounded-control bg-inset p-px ${className}`}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role={isTabList ? 'tab' : 'radio'}
            aria-selected={isTabList ? isSelected : undefined}
            aria-checked={isTabList ? undefined : isSelected}
            onPress={() => onChange(option.value)}
            onKeyDown={moveFocusWithinGroup}
            className={`max-w-full rounded-control p-[3px] ${isContentSized ? '' : 'grow'}`}
          >
            <View
              className={`grow justify-center rounded-chip border px-2.5 py-1 sm:px-3.5 ${isSelected ? 'border-border bg-raised' : 'border-inset bg-inset'}`}
            >
              <AppText variant="segment" color={isSelected ? 'foreground' : 'muted'} className="text-center">
                {formatChoiceLabel(option)}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';

interface CheckboxProps {
  label: string;
  /** Keeps `label` as the accessible name only. */
  hideLabel?: boolean;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function Checkbox({ label, hideLabel, value, onChange, disabled }: CheckboxProps): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      className={`flex-row items-center gap-3 rounded-chip ${hideLabel ? 'w-target justify-center' : '-mx-2 px-2'} ${disabled ? 'opacity-50' : ''}`}
    >
      <View
        className={`h-[22px] w-[22px] items-center justify-center rounded-[7px] border-2 ${value ? 'border-primary bg-primary' : 'border-control-off bg-card'}`}
      >
        {value && <Icon name="checkmark" color="card" size={16} />}
      </View>
      {!hideLabel && <AppText className="shrink">{label}</AppText>}
    </Touchable>
  );
}

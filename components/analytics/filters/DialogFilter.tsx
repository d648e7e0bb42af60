import { useState, type ComponentType, type ReactElement } from 'react';
import { View } from 'react-native';
import { Dialog } from '@/components/dialog/Dialog';
import { Pill } from '@/components/Pill';

export interface PickerProps {
  /** Undefined for the filter's default. */
  value: string | undefined;
  onChange: (value: string | undefined) => void;
}

interface DialogFilterProps extends PickerProps {
  label: string;
  valueLabel: string;
  Picker: ComponentType<PickerProps>;
}

/** A pill that opens `Picker` in a dialog, which closes on the first choice. */
export function DialogFilter({
  label,
  valueLabel,
  value,
  onChange,
  Picker,
}: DialogFilterProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  function handleChange(newValue: string | undefined): void {
    setIsOpen(false);
    onChange(newValue);
  }

  return (
    <View className="max-w-56">
      <Pill
        label={valueLabel}
        aria-label={`${label}: ${valueLabel}`}
        aria-expanded={isOpen}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      <Dialog visible={isOpen} title={label} size="small" onClose={() => setIsOpen(false)}>
        <Picker value={value} onChange={handleChange} />
      </Dialog>
    </View>
  );
}

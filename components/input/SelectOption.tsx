import type { KeyboardEvent, ReactElement } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { useFocusReturn, useInitialFocus } from '@/hooks/useBrowserFocus';
import { moveFocusWithinGroup } from '@/utils/keyboardNavigation';

export interface SelectItem {
  label: string;
  isSelected: boolean;
  hasInitialFocus: boolean;
  onSelect: () => void;
  onDismiss: () => void;
}

interface SelectOptionProps {
  item: SelectItem;
  onLayout?: (event: LayoutChangeEvent) => void;
}

/** A cell of a Select's list. */
export function SelectOption({ item, onLayout }: SelectOptionProps): ReactElement {
  const ref = useInitialFocus(item.hasInitialFocus);
  useFocusReturn();

  function handleKeyDown(event: KeyboardEvent): void {
    if (event.key !== 'Tab') return moveFocusWithinGroup(event);
    event.preventDefault();
    item.onDismiss();
  }

  return (
    <Touchable
      ref={ref}
      role="option"
      aria-selected={item.isSelected}
      onPress={item.onSelect}
      onKeyDown={handleKeyDown}
      onLayout={onLayout}
      className={`flex-row items-center gap-2 rounded-chip px-3 py-2 web:-outline-offset-2 ${item.isSelected ? 'bg-primary-tint' : 'bg-card'}`}
    >
      <AppText className="flex-1">{item.label}</AppText>
      {item.isSelected && <Icon name="checkmark" color="primary" size={18} />}
    </Touchable>
  );
}

import type { KeyboardEvent, PropsWithChildren, ReactElement } from 'react';
import { Platform, View } from 'react-native';

interface FormFieldsProps extends PropsWithChildren {
  /** Called in browsers for Enter in a single-line input, and for Ctrl+Enter or Cmd+Enter in any control. */
  onSubmit: (hasModifierKey: boolean) => void;
}

/** Stacks the fields of a form. An input with its own `enterKeyHint` or `returnKeyType` keeps its Enter key. */
export function FormFields({ onSubmit, children }: FormFieldsProps): ReactElement {
  function submitOnEnter(event: KeyboardEvent): void {
    if (event.key !== 'Enter' || event.nativeEvent.isComposing) return;
    const hasModifierKey = event.ctrlKey || event.metaKey;
    const isPlainInput = event.target instanceof HTMLInputElement && !event.target.enterKeyHint;
    if (!hasModifierKey && !isPlainInput) return;
    event.preventDefault();
    event.stopPropagation();
    if (!event.repeat) onSubmit(hasModifierKey);
  }

  return (
    // A text input stops its key events from bubbling.
    <View className="gap-4" onKeyDownCapture={Platform.OS === 'web' ? submitOnEnter : undefined}>
      {children}
    </View>
  );
}

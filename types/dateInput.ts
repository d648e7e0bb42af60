import type { RefCallback } from 'react';

export interface DateValueProps {
  /** `YYYY-MM-DD`, null when empty, or an empty string while a browser's input is partly filled in. */
  value: string | null;
  onChange: (value: string | null) => void;
  onBlur?: () => void;
  /** Bounds for the picker. A date typed in a browser can lie outside them, so validate it too. */
  minDate?: string;
  maxDate?: string;
  /** Adds a button that empties an optional date. */
  clearable?: boolean;
  ref?: RefCallback<{ focus: () => void }>;
}

export interface DateInputProps extends Omit<DateValueProps, 'clearable'> {
  label: string;
  error?: string;
  disabled?: boolean;
  describedBy?: string;
}

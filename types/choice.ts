export type ChoiceValue = string | number | null;

/** An option of a Select, SegmentedControl or UnderlineTabs. */
export interface Choice<Value extends ChoiceValue> {
  value: Value;
  label: string;
  /** Follows the label when above zero. */
  count?: number;
}

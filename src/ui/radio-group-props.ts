export interface RadioGroupProps<Value> {
  accessibilityLabel: string;
  options: readonly { value: Value; label: string; accessibilityLabel?: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

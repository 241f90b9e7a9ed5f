export interface FieldErrors {
  error?: string;
  /** Messages for the rows of a list field, by index. */
  itemErrors?: Record<number, string>;
}

/** The props that a form passes to a field. They are stable until that field changes, so a field can be memoized. */
export interface FieldProps<Value> extends FieldErrors {
  value: Value;
  onChange(value: Value): void;
}

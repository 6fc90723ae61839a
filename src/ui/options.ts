export type Option<Value extends string = string> = { value: Value; label: string };

/** The props shared by controls that select one of several options. */
export type SelectionProps<Value extends string> = {
  /** The accessible name of the group. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
};

export interface SelectOption<Value> {
  readonly value: Value;
  readonly label: string;
  /** A locked option is marked, and still calls `onChange`, which opens the upgrade prompt. */
  readonly isLocked?: boolean;
}

export interface SelectProps<Value> {
  /** Accessible name of the whole group. */
  readonly label: string;
  readonly options: readonly SelectOption<Value>[];
  readonly value: Value;
  readonly onChange: (value: Value) => void;
}

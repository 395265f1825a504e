export interface TimeOfDay {
  /** From 0 to 23. */
  readonly hour: number;
  readonly minute: number;
}

/** `text` is `HH:mm`. */
export function parseTimeOfDay(text: string): TimeOfDay {
  return { hour: Number(text.slice(0, 2)), minute: Number(text.slice(3)) };
}

export function serializeTimeOfDay({ hour, minute }: TimeOfDay): string {
  return [hour, minute].map((part) => String(part).padStart(2, "0")).join(":");
}

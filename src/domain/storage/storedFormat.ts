import type { ZodType } from "zod";

/** The version of the stored values and of the backup file. See docs/storage-formats.md. */
export const FORMAT_VERSION = 1;

export interface StoredFormat<Value> {
  readonly schema: ZodType<Value>;
  /** `migrations[n]` converts a value of version `n` to version `n + 1`. */
  readonly migrations?: Readonly<Record<number, (value: unknown) => unknown>>;
}

export class NewerFormatError extends Error {
  override readonly name = "NewerFormatError";

  constructor(version: number) {
    super(`Format version ${version} is newer than the supported version ${FORMAT_VERSION}.`);
  }
}

export function assertSupportedVersion(version: number): void {
  if (version > FORMAT_VERSION) throw new NewerFormatError(version);
}

/** Migrates `value` from `version` to `FORMAT_VERSION` and validates it; throws when invalid. */
export function parseStoredValue<Value>(
  format: StoredFormat<Value>,
  value: unknown,
  version: number,
): Value {
  assertSupportedVersion(version);
  if (version === FORMAT_VERSION) return format.schema.parse(value);
  const migrate = format.migrations?.[version];
  return parseStoredValue(format, migrate ? migrate(value) : value, version + 1);
}

/**
 * Throws when a later load would reject `value`. The array items that it shares with
 * `previousValue`, which must be valid, are skipped, so one change validates one item.
 */
export function assertStorable<Value extends object>(
  format: StoredFormat<Value>,
  value: Value,
  previousValue: Value,
): void {
  const previousFields = new Map<string, unknown>(Object.entries(previousValue));
  const changedFields = Object.entries(value).map(([key, field]) => {
    const previousField = previousFields.get(key);
    if (!Array.isArray(field) || !Array.isArray(previousField)) return [key, field];
    if (field === previousField) return [key, []];
    const previousItems = new Set(previousField);
    return [key, field.filter((item) => !previousItems.has(item))];
  });
  format.schema.parse(Object.fromEntries(changedFields));
}

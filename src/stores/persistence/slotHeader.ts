import { z } from "zod";

import { assertSupportedVersion } from "@/domain/storage/storedFormat";

const versionSchema = z.object({ version: z.int().positive() });

const headerSchema = versionSchema.extend({
  sequence: z.int(),
  /** The CRC-32 of each chunk. */
  checksums: z.array(z.int()),
});

export type SlotHeader = z.infer<typeof headerSchema>;

/** Returns null for a missing or damaged header, and throws `NewerFormatError` for a newer one. */
export function parseSlotHeader(json: string | null | undefined): SlotHeader | null {
  if (!json) return null;
  let value: unknown;
  try {
    value = JSON.parse(json);
  } catch {
    return null;
  }
  const version = versionSchema.safeParse(value).data?.version;
  if (version !== undefined) assertSupportedVersion(version);
  return headerSchema.safeParse(value).data ?? null;
}

import { ImportError } from "../../ImportError";
import type { ParseContext } from "../../parseContext";
import type { ImportOptions } from "../../types";

type CMapLoader = ImportOptions["loadCMap"];

/**
 * pdf.js silently skips all text in a font whose CMap it cannot load. Once the returned `loadCMap`
 * has failed, the returned `context` throws an `ImportError` at its next yield point.
 */
export function watchCMapFailures(
  loadCMap: CMapLoader,
  context: ParseContext,
): { loadCMap: CMapLoader; context: ParseContext } {
  let failure: ImportError | undefined;

  async function loadWatchedCMap(name: string): Promise<Uint8Array> {
    try {
      return await loadCMap(name);
    } catch (cause) {
      failure = new ImportError("characterMap", `CMap "${name}" could not be loaded.`, { cause });
      throw failure;
    }
  }

  const yieldPoint = (): Promise<void> =>
    failure ? Promise.reject(failure) : context.yieldPoint();
  return { loadCMap: loadWatchedCMap, context: { ...context, yieldPoint } };
}

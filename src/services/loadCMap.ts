import { File } from "expo-file-system";

import { getCMapAsset } from "./getCMapAsset";

/** Reads the pdf.js CMap called `name` from the app's own assets. */
export async function loadCMap(name: string): Promise<Uint8Array> {
  // An Android resource has no file path until `downloadAsync` copies it to the cache directory.
  const { localUri } = await getCMapAsset(name).downloadAsync();
  if (localUri === null) throw new Error(`The asset of CMap "${name}" has no localUri.`);
  return new File(localUri).bytes();
}

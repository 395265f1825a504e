import { getCMapAsset } from "@/services/getCMapAsset";

/** Reads the pdf.js CMap called `name` from the preview's own assets. */
export async function loadCMap(name: string): Promise<Uint8Array> {
  const response = await fetch(getCMapAsset(name).uri);
  if (!response.ok) throw new Error(`The request for CMap "${name}" returned ${response.status}.`);
  return new Uint8Array(await response.arrayBuffer());
}

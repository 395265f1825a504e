export const INDEX_FILE_NAME = "index.json";
export const ORIGINAL_FILE_NAME = "original";

export function getChunkFileName(chunkIndex: number): string {
  return `chunk-${chunkIndex}.json`;
}

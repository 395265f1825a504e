import { countStoredWords, decodePage, parseChunk, type StoredPage } from "./chunkFormat";
import { findLastIndexAtOrBefore } from "./findLastIndexAtOrBefore";
import { getPageRange } from "./lookups";
import { searchChunks } from "./search";
import type { DocumentIndex, DocumentText, Page } from "./types";

/** The current chunk, its neighbours and the origin of a jump. */
export const MAX_CACHED_CHUNK_COUNT = 4;

interface CachedChunk {
  readonly storedPages: readonly StoredPage[];
  /** Decoded on first use, by page index, so that a page keeps its identity while it is cached. */
  readonly pages: Map<number, Page>;
}

export function createDocumentText(
  index: DocumentIndex,
  readChunk: (chunkIndex: number) => Promise<string>,
): DocumentText {
  /** In order of use, the most recent last. */
  const cache = new Map<number, CachedChunk>();
  const pendingLoads = new Map<number, Promise<CachedChunk>>();

  async function readStoredPages(chunkIndex: number): Promise<readonly StoredPage[]> {
    const storedPages = parseChunk(await readChunk(chunkIndex));
    assertChunkMatchesIndex(index, chunkIndex, storedPages);
    return storedPages;
  }

  function loadChunk(chunkIndex: number): Promise<CachedChunk> {
    const load =
      pendingLoads.get(chunkIndex) ??
      readStoredPages(chunkIndex)
        .then((storedPages) => ({ storedPages, pages: new Map<number, Page>() }))
        .finally(() => pendingLoads.delete(chunkIndex));
    pendingLoads.set(chunkIndex, load);
    return load;
  }

  function getPage(chunk: CachedChunk, chunkIndex: number, pageIndex: number): Page | undefined {
    cache.delete(chunkIndex);
    cache.set(chunkIndex, chunk);
    for (const oldestChunkIndex of cache.keys()) {
      if (cache.size > MAX_CACHED_CHUNK_COUNT) cache.delete(oldestChunkIndex);
    }

    const stored = chunk.storedPages[pageIndex - (index.chunkStartPageIndexes[chunkIndex] ?? 0)];
    if (stored && !chunk.pages.has(pageIndex)) {
      const { start } = getPageRange(index, pageIndex);
      chunk.pages.set(pageIndex, decodePage(stored, pageIndex, start));
    }
    return chunk.pages.get(pageIndex);
  }

  function findChunkIndex(pageIndex: number): number {
    const starts = index.chunkStartPageIndexes;
    return Math.max(
      0,
      findLastIndexAtOrBefore(starts, pageIndex, (start) => start),
    );
  }

  return {
    index,
    async loadPage(pageIndex) {
      const chunkIndex = findChunkIndex(pageIndex);
      const chunk = cache.get(chunkIndex) ?? (await loadChunk(chunkIndex));
      const page = getPage(chunk, chunkIndex, pageIndex);
      if (!page) throw new RangeError(`pageIndex ${pageIndex} is outside the document.`);
      return page;
    },
    getCachedPage(pageIndex) {
      const chunkIndex = findChunkIndex(pageIndex);
      const chunk = cache.get(chunkIndex);
      return chunk && getPage(chunk, chunkIndex, pageIndex);
    },
    // A search bypasses the cache, so that it does not evict the pages being read.
    search: (query, options) => searchChunks(index, readStoredPages, query, options),
  };
}

function assertChunkMatchesIndex(
  index: DocumentIndex,
  chunkIndex: number,
  storedPages: readonly StoredPage[],
): void {
  const startPageIndex = index.chunkStartPageIndexes[chunkIndex] ?? 0;
  const endPageIndex =
    index.chunkStartPageIndexes[chunkIndex + 1] ?? index.pageStartWordIndexes.length;
  const isMatch =
    storedPages.length === endPageIndex - startPageIndex &&
    storedPages.every((page, offset) => {
      const { start, end } = getPageRange(index, startPageIndex + offset);
      return countStoredWords(page) === end - start;
    });
  if (!isMatch) throw new Error(`The word counts of chunk ${chunkIndex} differ from the index.`);
}

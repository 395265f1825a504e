import type { Entitlement } from "@/domain/entitlement/types";
import type { DocumentMetadata, Library } from "@/domain/library/types";
import type { Progress } from "@/domain/progress/types";
import type { Study } from "@/domain/study/types";
import type { Services } from "@/services/types";
import { createStores } from "@/stores";

import { createFakeServices } from "../fakes/createFakeServices";

export interface StoredState {
  readonly library: Library;
  readonly entitlement: Entitlement;
  readonly documents: readonly (DocumentMetadata & { study: Study; progress: Progress })[];
}

/** Returns what a relaunch would load. It works on a copy, so the running app is not disturbed. */
export async function readStoredState({ keyValueStorage }: Services): Promise<StoredState> {
  const keys = await keyValueStorage.getAllKeys();
  const values = await keyValueStorage.getMany(keys);
  const copy = new Map(keys.map((key, index) => [key, values[index] ?? ""]));
  const stores = createStores(createFakeServices({ values: copy, files: new Map() }));
  await stores.load();
  const library = stores.getLibrary();
  const documents = await Promise.all(
    library.documents.map(async (metadata) => ({
      ...metadata,
      study: await stores.loadStudy(metadata.id),
      progress: await stores.loadProgress(metadata.id),
    })),
  );
  return { library, entitlement: stores.getEntitlement(), documents };
}

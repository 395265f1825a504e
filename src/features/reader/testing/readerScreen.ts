import { screen } from "@testing-library/react-native";

import { advanceTime, loadStoredState } from "@/app/testing/renderApp";

import type { FakeServices } from "../../../../dev/fakes/createFakeServices";

/** Returns the index of the Spot word, or of the word above the Line pointer. */
export function getWordIndex() {
  const marker = screen.getByTestId(/^(spot-word|line-pointer)-/, { includeHiddenElements: true });
  return Number(marker.props.testID.split("-").at(-1));
}

/** React commits only when `act` returns, and the word clock waits for each commit. */
export async function playFor(durationMs: number) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 20) await advanceTime(20);
}

export async function loadStoredDocument(services: FakeServices) {
  const stores = await loadStoredState(services);
  const { documents, preferences } = stores.getLibrary();
  const { id } = documents[0]!;
  return { preferences, progress: stores.getProgress(id)!, study: stores.getStudy(id)! };
}

import { act, renderHook, waitFor } from "@testing-library/react-native";
import type { ReactNode } from "react";

import { createFakeServices } from "../../dev/fakes/createFakeServices";
import {
  createStores,
  StoresProvider,
  useAllStudies,
  useDocumentLoadError,
  useDocumentText,
  useStudy,
  useToday,
} from "./index";
import { launchStores } from "./testing/launchStores";
import { addStudiedDocument } from "./testing/sampleData";

/** Returns newly loaded stores with `documentCount` stored documents, none of them read yet. */
async function setUp(documentCount = 1) {
  const firstLaunch = await launchStores();
  for (let index = 0; index < documentCount; index += 1)
    await addStudiedDocument(firstLaunch.stores);
  const services = createFakeServices(firstLaunch.disk);
  const stores = createStores(services);
  await stores.load();
  const wrapper = ({ children }: { children: ReactNode }) => (
    <StoresProvider stores={stores}>{children}</StoresProvider>
  );
  return { services, wrapper, documentId: stores.getLibrary().documents[0]!.id };
}

it("renders for a new date and not for a new minute", async () => {
  const { services, wrapper } = await setUp();
  const dates: string[] = [];
  renderHook(() => dates.push(useToday()), { wrapper });

  act(() => services.clock.advance(60_000));
  act(() => services.clock.advanceDays(1));

  expect(dates).toEqual(["2027-03-01", "2027-03-02"]);
});

it("reads the date again on returning to the foreground", async () => {
  const { services, wrapper } = await setUp();
  const { result } = renderHook(useToday, { wrapper });
  jest.spyOn(services.clock, "now").mockReturnValue(new Date(2027, 2, 5).getTime());

  act(() => services.appLifecycle.setForeground(true));

  expect(result.current).toBe("2027-03-05");
});

it("loads the studies of many documents in one further render", async () => {
  const { wrapper } = await setUp(20);
  const studyCounts: number[] = [];

  renderHook(() => studyCounts.push(Object.keys(useAllStudies()).length), { wrapper });

  await waitFor(() => expect(studyCounts).toEqual([0, 20]));
});

it("reports a study that cannot be read and loads it on a retry", async () => {
  const { services, wrapper, documentId } = await setUp();
  services.storageFaults.failingReadKey = "study";
  const { result } = renderHook(
    () => ({ study: useStudy(documentId), error: useDocumentLoadError(documentId) }),
    { wrapper },
  );
  await waitFor(() => expect(result.current.error).not.toBeNull());

  services.storageFaults.failingReadKey = null;
  await act(async () => result.current.error!.retry());

  await waitFor(() => expect(result.current.study?.cards).toHaveLength(2));
  expect(result.current.error).toBeNull();
});

it("reports a missing text and opens it on a retry", async () => {
  const { services, wrapper, documentId } = await setUp();
  services.storageFaults.areFilesMissing = true;
  const { result } = renderHook(() => useDocumentText(documentId), { wrapper });
  await waitFor(() => expect(result.current.status).toBe("error"));

  services.storageFaults.areFilesMissing = false;
  await act(async () => result.current.status === "error" && result.current.retry());

  await waitFor(() => expect(result.current.status).toBe("ready"));
});

import { act, fireEvent, screen } from "@testing-library/react-native";

import { advanceTime, loadStoredState, pressControl, renderApp } from "@/app/testing/renderApp";
import { MAX_FILE_BYTES } from "@/importers";
import { createEpubEntries } from "@/importers/testing/buildEpub";
import { buildZip } from "@/importers/testing/buildZip";

import { createFakeFile } from "../../../dev/fakes/fakeFileExchange";
import { SCENARIOS } from "../../../dev/scenarios";

const NOTES = "Cells divide by mitosis. Each new cell gets a full set of chromosomes.";

async function pickFile(services, file) {
  services.filePicker.nextFile = file;
  await pressControl("Import a file");
}

async function openWithApp(services, file) {
  act(() => services.incomingFiles.open(file));
  await advanceTime();
}

async function getStoredTitles(services) {
  return (await loadStoredState(services)).getLibrary().documents.map(({ title }) => title);
}

describe("importing a file", () => {
  it("adds it under the file's name", async () => {
    const { services } = await renderApp(SCENARIOS["shelf-empty"]);
    await pickFile(services, createFakeFile("Mitosis.txt", NOTES));
    expect(await getStoredTitles(services)).toEqual(["Mitosis"]);
  });

  it.each([
    ["a blank file", createFakeFile("a.txt", " \n\t "), "No text found"],
    [
      "a binary file",
      createFakeFile(
        "a.txt",
        Uint8Array.from({ length: 999 }, (_, index) => index % 9),
      ),
      "Couldn't read this file",
    ],
    [
      "a file over 50 MB",
      createFakeFile("a.txt", NOTES, MAX_FILE_BYTES + 1),
      "This file is too large",
    ],
  ])("explains why it refuses %s", async (_, file, expectedTitle) => {
    const { services } = await renderApp(SCENARIOS["shelf-empty"]);
    await pickFile(services, file);
    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  it("releases the picked copy after a refusal", async () => {
    const { services } = await renderApp(SCENARIOS["shelf-empty"]);
    const file = createFakeFile("a.txt", NOTES, MAX_FILE_BYTES + 1);
    await pickFile(services, file);
    expect(file.isReleased).toBe(true);
  });

  it("says how many parts of a book are missing", async () => {
    const entries = createEpubEntries({ bodies: { "one.xhtml": NOTES, "two.xhtml": NOTES } });
    const keptEntries = Object.entries(entries).filter(([path]) => !path.endsWith("two.xhtml"));
    jest.useRealTimers();
    const bytes = await buildZip(Object.fromEntries(keptEntries));
    jest.useFakeTimers();
    const { services } = await renderApp(SCENARIOS["shelf-empty"]);
    await pickFile(services, createFakeFile("Cells.epub", bytes));
    expect(await screen.findByText("1 part couldn’t be read")).toBeOnTheScreen();
  });

  it("reports a full disk", async () => {
    const { services } = await renderApp(SCENARIOS["shelf-empty"]);
    services.storageFaults.isDiskFull = true;
    await pickFile(services, createFakeFile("Mitosis.txt", NOTES));
    expect(screen.getByText("Couldn’t save this text")).toBeOnTheScreen();
  });

  it("can be cancelled while the file is still being fetched", async () => {
    const { services } = await renderApp(SCENARIOS["shelf-empty"]);
    const file = createFakeFile("Mitosis.txt", NOTES);
    await pickFile(services, { ...file, readBytes: () => new Promise(() => undefined) });
    await pressControl("Cancel");
    await advanceTime();
    expect(screen.queryByText("Opening the file…")).toBeNull();
  });

  it("leaves no row and no file after Cancel", async () => {
    const { services } = await renderApp(SCENARIOS["shelf-empty"]);
    const { writeText } = services.documentFiles;
    services.documentFiles.writeText = async (...parameters) => {
      await writeText(...parameters);
      await new Promise((resolve) => setTimeout(resolve, 5000));
    };
    await pickFile(services, createFakeFile("Mitosis.txt", NOTES));
    await pressControl("Cancel");
    await advanceTime(15_000);
    expect([await getStoredTitles(services), [...services.disk.files.keys()]]).toEqual([[], []]);
  });
});

describe("Open with", () => {
  it("offers to open a file that is already on the Shelf, under any name", async () => {
    const { services } = await renderApp(SCENARIOS["shelf-empty"]);
    await openWithApp(services, createFakeFile("Mitosis.txt", NOTES));
    await openWithApp(services, createFakeFile("Copy.txt", NOTES));
    await pressControl("Open it");
    expect(screen.getByRole("heading", { name: "Mitosis" })).toBeOnTheScreen();
  });

  it("brings back the lost text of a document, also in the free tier", async () => {
    const { services } = await renderApp(SCENARIOS["shelf-empty"]);
    await openWithApp(services, createFakeFile("Mitosis.txt", NOTES));
    const expectedFiles = new Map(services.disk.files);
    services.disk.files.clear();
    await openWithApp(services, createFakeFile("Mitosis.txt", NOTES));
    expect(services.disk.files).toEqual(expectedFiles);
  });

  it("leaves an upgrade prompt that was already open reachable", async () => {
    const { services } = await renderApp(SCENARIOS["session-setup-free"]);
    await pressControl(/^Line/, "radio");
    const file = createFakeFile("Mitosis.txt", NOTES);
    const { readBytes } = file;
    file.readBytes = () => new Promise((resolve) => setTimeout(() => resolve(readBytes()), 900));
    await openWithApp(services, file);
    await advanceTime();
    await pressControl(/^Try everything/);
    expect(await getStoredTitles(services)).toContain("Mitosis");
  });

  it("imports a file that arrived during a failed load, after the retry", async () => {
    const { services } = await renderApp(SCENARIOS["shelf-load-error"]);
    await openWithApp(services, createFakeFile("Mitosis.txt", NOTES));
    services.storageFaults.failingReadKey = null;
    await pressControl("Try again");
    await advanceTime();
    expect(await getStoredTitles(services)).toContain("Mitosis");
  });

  it("imports a file during onboarding", async () => {
    const { services } = await renderApp(SCENARIOS["first-launch"]);
    await openWithApp(services, createFakeFile("Mitosis.txt", NOTES));
    expect(await getStoredTitles(services)).toEqual(["Mitosis"]);
  });

  it("adds nothing beyond the free limit when the prompt is declined", async () => {
    const { services } = await renderApp(SCENARIOS["shelf-one-text"]);
    await openWithApp(services, createFakeFile("Mitosis.txt", NOTES));
    await pressControl("Not now");
    expect(await getStoredTitles(services)).toEqual(["Biology of the Cell"]);
  });

  it("carries on with the file after the trial starts", async () => {
    const { services } = await renderApp(SCENARIOS["shelf-one-text"]);
    await openWithApp(services, createFakeFile("Mitosis.txt", NOTES));
    await pressControl(/^Try everything/);
    expect(await getStoredTitles(services)).toEqual(["Biology of the Cell", "Mitosis"]);
  });
});

describe("pasting", () => {
  async function typeText(text) {
    const { services } = await renderApp(SCENARIOS["shelf-empty"]);
    await pressControl("Paste text");
    fireEvent.changeText(screen.getByLabelText("Text"), text);
    return services;
  }

  it("adds the text under its title", async () => {
    const services = await typeText(NOTES);
    fireEvent.changeText(screen.getByLabelText("Title"), "Week 3");
    await pressControl("Add to my shelf");
    expect(await getStoredTitles(services)).toEqual(["Week 3"]);
  });

  it("asks for words when the text is only whitespace", async () => {
    await typeText(" \n ");
    await pressControl("Add to my shelf");
    expect(screen.getByText("Paste or type some words first.")).toBeOnTheScreen();
  });

  it("keeps the text when the disk is full", async () => {
    const services = await typeText(NOTES);
    services.storageFaults.isDiskFull = true;
    await pressControl("Add to my shelf");
    expect(screen.getByText(/^Couldn’t save this\./)).toBeOnTheScreen();
    expect(screen.getByDisplayValue(NOTES)).toBeOnTheScreen();
  });

  it("asks before closing discards the text", async () => {
    await typeText(NOTES);
    await pressControl("Close");
    expect(screen.getByText("Leave without saving?")).toBeOnTheScreen();
  });
});

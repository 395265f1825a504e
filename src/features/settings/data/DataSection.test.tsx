import { screen } from "@testing-library/react-native";

import { advanceTime, loadStoredState, pressControl, renderApp } from "@/app/testing/renderApp";
import { createSampleBackup } from "@/stores/testing/sampleData";

import type { FakeServices } from "../../../../dev/fakes/createFakeServices";
import { createFakeFile } from "../../../../dev/fakes/fakeFileExchange";
import { SETTINGS_SCENARIOS } from "../../../../dev/scenarios/settings";

let backupText: string;

beforeAll(async () => {
  backupText = await createSampleBackup(["Law", "Art"]);
});

async function openSettings() {
  return (await renderApp(SETTINGS_SCENARIOS["settings-reminder"])).services;
}

async function getStoredTitles(services: FakeServices) {
  return (await loadStoredState(services)).getLibrary().documents.map(({ title }) => title);
}

async function pickBackup(services: FakeServices, content = backupText) {
  const file = createFakeFile("backup.stillpage", content);
  services.filePicker.nextFile = file;
  await pressControl("Restore a backup");
  return file;
}

describe("Save a backup", () => {
  it("shares one dated file", async () => {
    const services = await openSettings();

    await pressControl("Save a backup");

    expect(services.sharing.textFiles).toMatchObject([
      {
        fileName: "Stillpage backup 2027-03-01.stillpage",
        text: expect.stringContaining("Cell Biology"),
      },
    ]);
  });

  it("reports a failure", async () => {
    const services = await openSettings();
    services.sharing.isFailing = true;

    await pressControl("Save a backup");

    expect(screen.getByText("Couldn’t make the backup")).toBeOnTheScreen();
  });

  it("names a text that it could not include", async () => {
    const services = await openSettings();
    services.storageFaults.areFilesMissing = true;

    await pressControl("Save a backup");

    expect(screen.getByText(/The text of “Cell Biology” couldn’t be read/)).toBeOnTheScreen();
  });

  it("shares nothing and shows no error when it is cancelled", async () => {
    const services = await openSettings();
    const { readText } = services.documentFiles;
    jest.spyOn(services.documentFiles, "readText").mockImplementation(async (...parameters) => {
      await new Promise((resolve) => setTimeout(resolve, 2000));
      return readText(...parameters);
    });
    await pressControl("Save a backup");

    await pressControl("Cancel");
    await advanceTime(5000);
    await advanceTime();

    expect(services.sharing.textFiles).toEqual([]);
    expect(screen.queryByText(/Making your backup|Couldn’t/)).toBeNull();
  });
});

describe("Restore a backup", () => {
  it("says what it will replace, and changes nothing when declined", async () => {
    const services = await openSettings();

    const file = await pickBackup(services);
    expect(
      screen.getByText(/1 March 2027 holds 2 texts and 4 highlights.*the text on this phone/),
    ).toBeOnTheScreen();
    await pressControl("Cancel");

    expect(await getStoredTitles(services)).toEqual(["Cell Biology"]);
    expect(file.isReleased).toBe(true);
  });

  it("replaces the documents and opens the Shelf", async () => {
    const services = await openSettings();
    await pickBackup(services);

    await pressControl("Replace my data");

    expect(screen.getByRole("heading", { name: "Shelf" })).toBeOnTheScreen();
    expect(await getStoredTitles(services)).toEqual(["Law", "Art"]);
  });

  it("applies the reminder setting of the backup", async () => {
    const services = await openSettings();
    await pickBackup(services);

    await pressControl("Replace my data");

    expect(services.reminders.scheduledTime).toBeNull();
  });

  it.each([
    { title: "That isn’t a Stillpage backup", edit: () => "Notes" },
    { title: "This backup is damaged", edit: (text: string) => text.slice(0, -40) },
    {
      title: "This backup needs a newer Stillpage",
      edit: (text: string) => text.replace('"version":1', '"version":2'),
    },
  ])("says “$title” without offering to replace", async ({ title, edit }) => {
    const services = await openSettings();

    const file = await pickBackup(services, edit(backupText));

    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(file.isReleased).toBe(true);
  });

  it("keeps the current data on a full disk", async () => {
    const services = await openSettings();
    await pickBackup(services);
    services.storageFaults.isDiskFull = true;

    await pressControl("Replace my data");

    expect(screen.getByText("Couldn’t restore the backup")).toBeOnTheScreen();
    expect(await getStoredTitles(services)).toEqual(["Cell Biology"]);
  });
});

describe("Delete all data", () => {
  it("says that the trial stays, and deletes nothing when declined", async () => {
    const services = await openSettings();

    await pressControl("Delete all data");
    expect(screen.getByText(/Your trial or purchase stays/)).toBeOnTheScreen();
    await pressControl("Cancel");

    expect(await getStoredTitles(services)).toEqual(["Cell Biology"]);
  });

  it("returns to Onboarding and then to a Shelf with only the starter passage", async () => {
    const services = await openSettings();

    await pressControl("Delete all data");
    await pressControl("Delete everything");
    await pressControl("Go to my shelf");

    const stores = await loadStoredState(services);
    expect(stores.getLibrary().documents).toMatchObject([{ isStarter: true }]);
    expect(stores.getEntitlement().trialStartedAt).not.toBeNull();
  });

  it("reports a failure and keeps the data", async () => {
    const services = await openSettings();
    services.storageFaults.isDiskFull = true;

    await pressControl("Delete all data");
    await pressControl("Delete everything");

    expect(screen.getByText("Couldn’t delete your data")).toBeOnTheScreen();
    expect(await getStoredTitles(services)).toEqual(["Cell Biology"]);
  });
});

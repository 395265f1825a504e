import fc from "fast-check";
import { z } from "zod";

import { NewerFormatError } from "@/domain/storage/storedFormat";

import { createFakeServices, type FakeDisk } from "../../../dev/fakes/createFakeServices";
import { createSlotStorage } from "./createSlotStorage";

const FORMAT = { schema: z.object({ items: z.array(z.number()) }) };

function openSlots(disk?: FakeDisk) {
  const services = createFakeServices(disk);
  const slots = createSlotStorage(services.keyValueStorage, "value", FORMAT);
  return { slots, disk: services.disk, faults: services.storageFaults };
}

/** Stores `{ items: [n] }` for each number in turn. The first goes to both slots, the second to A. */
async function writeValues(...numbers: number[]) {
  const { slots, disk } = openSlots();
  await slots.read();
  for (const number of numbers) await slots.write({ items: [number] });
  return disk;
}

function truncateValue(disk: FakeDisk, key: string) {
  disk.values.set(key, disk.values.get(key)!.slice(0, -3));
}

it("reads null when nothing was written", async () => {
  expect(await openSlots().slots.read()).toBeNull();
});

it("reads the latest write", async () => {
  expect(await openSlots(await writeValues(1, 2, 3)).slots.read()).toEqual({ items: [3] });
});

it("refuses to write before a successful read", async () => {
  await expect(openSlots().slots.write({ items: [] })).rejects.toThrow("before a successful read");
});

describe.each(["header", "0"])("with the key %s truncated", (key) => {
  it("falls back to the previous write", async () => {
    const disk = await writeValues(1, 2);
    truncateValue(disk, `value/a/${key}`);

    expect(await openSlots(disk).slots.read()).toEqual({ items: [1] });
  });

  it.each(["a", "b"])("recovers a value that was written once from damage to %s", async (slot) => {
    const disk = await writeValues(1);
    truncateValue(disk, `value/${slot}/${key}`);

    expect(await openSlots(disk).slots.read()).toEqual({ items: [1] });
  });

  it("rejects when both slots are damaged", async () => {
    const disk = await writeValues(1, 2);
    truncateValue(disk, `value/a/${key}`);
    truncateValue(disk, `value/b/${key}`);

    await expect(openSlots(disk).slots.read()).rejects.toThrow("damaged");
  });
});

it("refuses a newer version although the other slot is readable", async () => {
  const disk = await writeValues(1);
  disk.values.set("value/a/header", JSON.stringify({ version: 99 }));

  await expect(openSlots(disk).slots.read()).rejects.toThrow(NewerFormatError);
});

it("removes the chunks that a smaller value no longer needs", async () => {
  const { slots, disk } = openSlots();
  await slots.read();
  await slots.write({ items: Array(1000).fill(1) });

  await slots.writeMirrored({ items: [] });

  expect([...disk.values.keys()].sort()).toEqual([
    "value/a/0",
    "value/a/header",
    "value/b/0",
    "value/b/header",
  ]);
});

it("reads the last successful write after any sequence of failed ones", async () => {
  const writeArbitrary = fc.record({
    itemCount: fc.nat(700),
    changedIndex: fc.nat(700),
    faultOffset: fc.nat(12),
    kind: fc.constantFrom("reject" as const, "rejectAfterWrite" as const),
  });
  const property = fc.asyncProperty(fc.array(writeArbitrary), async (writes) => {
    const { slots, disk, faults } = openSlots();
    let expectedValue = await slots.read();
    for (const { itemCount, changedIndex, faultOffset, kind } of writes) {
      const items = Array.from({ length: itemCount }, (_, index) => Number(index === changedIndex));
      faults.writeFault = { writeIndex: faults.writeCount + faultOffset, kind };
      const [result] = await Promise.allSettled([slots.write({ items })]);
      if (result.status === "fulfilled") expectedValue = { items };

      expect(await openSlots(disk).slots.read()).toEqual(expectedValue);
    }
  });
  await fc.assert(property, { seed: 1 });
});

import { importFixture } from "../../testing/importFixture";
import { buildSamplePdf } from "../testing/buildSamplePdf";

const getBuiltins = () => [JSON.parse, JSON.stringify, Array.prototype.push];

it("leaves the engine's own JSON and push in place after the first PDF import", async () => {
  const expectedBuiltins = getBuiltins();
  await importFixture(buildSamplePdf(100), "sample.pdf");
  expect(getBuiltins()).toEqual(expectedBuiltins);
}, 120_000);

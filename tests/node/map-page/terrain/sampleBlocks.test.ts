import type { SamplesRequest } from "../../../../map-page/terrain/jobs";
import { createSampleBlocks } from "../../../../map-page/terrain/worker/sampleBlocks";
import { VOID } from "../../../../utils/elevation/hgt";
import { encodeSamples } from "../../../../utils/elevation/sampleText";
import { hills } from "../../../support/elevationGrids";
import { storedFile } from "../../../support/groundFiles";

const SAMPLES = Int16Array.of(VOID, -430, 0, 8848);

function setUp() {
  const asked: SamplesRequest[] = [];
  const blocks = createSampleBlocks((request) => asked.push(request));
  function read(row: number, { revision = 1, fails = false } = {}) {
    const before = asked.length;
    const block = blocks.read(
      storedFile({ name: "N00E000", ground: hills }, revision),
      { row, column: 0, rows: 2, columns: 2, stride: 1 },
    );
    const samples = fails ? null : encodeSamples(SAMPLES);
    for (const { key } of asked.slice(before))
      blocks.receive({ type: "setSamples", key, samples });
    return block;
  }
  return { asked, read };
}

test("a block is asked for once, and again after a failure or for a replaced file", async () => {
  const { asked, read } = setUp();
  await expect(read(0, { fails: true })).rejects.toThrow("N00E000");
  expect(await read(0)).toEqual(SAMPLES);
  expect(await read(0)).toEqual(SAMPLES);
  expect(asked).toHaveLength(2);
  await read(0, { revision: 2 });
  expect(asked).toHaveLength(3);
});

test("only the blocks used last are kept", async () => {
  const { asked, read } = setUp();
  for (let row = 1; row <= 200; row++) await Promise.all([read(0), read(row)]);
  expect(asked).toHaveLength(201);
  await read(1);
  expect(asked).toHaveLength(202);
});

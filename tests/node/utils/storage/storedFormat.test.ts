import * as fc from "fast-check";
import type { Project } from "../../../../types/project";
import type { Entry } from "../../../../utils/storage/parts";
import {
  decodeProject,
  decodeRecord,
  encodeProject,
} from "../../../../utils/storage/storedFormat";

// What format 2 left on phones. Never edit it: every later version must still read it.
const FORMAT_2: Entry[] = [
  [
    "project:k3x9",
    '{"format":2,"name":"Ridge \\"North\\" 📡","lat":39.74215,"lon":-104.98763,"createdAt":"2026-03-02T09:00:00.000Z","updatedAt":"2026-03-04T15:30:00.000Z","revision":"r7"}',
  ],
  [
    "revision:k3x9:r7:details",
    '{"notes":"Key at the farm.\\nبرج","mapLayer":"terrain","showPublicTowers":false,"lineLengthM":304.8}',
  ],
  [
    "revision:k3x9:r7:sectors",
    '{"S1":{"azimuthDeg":359.9,"beamwidthDeg":65,"lineLengthM":20000,"visible":true,"antennaModel":"Panel 4P","band":"B3","mechTiltDeg":-2.5,"elecTiltDeg":4,"antennaOffset":{"azimuthDeg":312.0625,"distanceM":14.875}},"S2":{"azimuthDeg":0,"beamwidthDeg":null,"lineLengthM":null,"visible":false,"antennaModel":"","band":"","mechTiltDeg":null,"elecTiltDeg":null,"antennaOffset":null},"S3":{"azimuthDeg":null,"beamwidthDeg":null,"lineLengthM":null,"visible":true,"antennaModel":"","band":"","mechTiltDeg":null,"elecTiltDeg":null,"antennaOffset":null}}',
  ],
  [
    "revision:k3x9:r7:markers",
    '[{"id":"m1","type":"landmark","label":"Gate","note":"<b>Locked</b>","lat":39.742,"lon":-104.988}]',
  ],
  [
    "revision:k3x9:r7:footprints",
    '[{"id":"f1","highlighted":true,"corners":[[39.7,-104.9],[39.8,-104.9],[39.8,-105]]}]',
  ],
];

const BLANK = {
  azimuthDeg: null,
  beamwidthDeg: null,
  lineLengthM: null,
  visible: true,
  antennaModel: "",
  band: "",
  mechTiltDeg: null,
  elecTiltDeg: null,
  antennaOffset: null,
};

const PROJECT: Project = {
  id: "k3x9",
  name: 'Ridge "North" 📡',
  centre: { lat: 39.74215, lon: -104.98763 },
  createdAt: "2026-03-02T09:00:00.000Z",
  updatedAt: "2026-03-04T15:30:00.000Z",
  notes: "Key at the farm.\nبرج",
  mapLayer: "terrain",
  showPublicTowers: false,
  lineLengthM: 304.8,
  sectors: {
    S1: {
      azimuthDeg: 359.9,
      beamwidthDeg: 65,
      lineLengthM: 20_000,
      visible: true,
      antennaModel: "Panel 4P",
      band: "B3",
      mechTiltDeg: -2.5,
      elecTiltDeg: 4,
      antennaOffset: { azimuthDeg: 312.0625, distanceM: 14.875 },
    },
    S2: { ...BLANK, azimuthDeg: 0, visible: false },
    S3: BLANK,
  },
  markers: [
    {
      id: "m1",
      type: "landmark",
      label: "Gate",
      note: "<b>Locked</b>",
      lat: 39.742,
      lon: -104.988,
    },
  ],
  footprints: [
    {
      id: "f1",
      highlighted: true,
      corners: [
        { lat: 39.7, lon: -104.9 },
        { lat: 39.8, lon: -104.9 },
        { lat: 39.8, lon: -105 },
      ],
    },
  ],
};

function decode(entries: Entry[]) {
  const values = new Map(entries);
  const record = decodeRecord("k3x9", values.get("project:k3x9") ?? "");
  return "reason" in record ? record : decodeProject(record, values);
}

function encode(project: Project) {
  const { record, parts } = encodeProject(project, "r7");
  return [record, ...parts];
}

const parsed = (entries: Entry[]) =>
  entries.map(([key, text]) => [key, JSON.parse(text)]);

test("format 2 is read", () => {
  expect(decode(FORMAT_2)).toStrictEqual(PROJECT);
});

test("format 2 is written", () => {
  expect(encode(PROJECT)).toEqual(FORMAT_2);
});

test("arbitrary text in any value is reported as unreadable", () => {
  const anyText = fc
    .oneof(fc.string({ unit: "binary" }), fc.json())
    .filter((text) => text !== "[]");
  const deep = "[".repeat(100_000) + "]".repeat(100_000);
  fc.assert(
    fc.property(fc.constantFrom(...FORMAT_2), anyText, ([key], text) => {
      expect(decode([...FORMAT_2, [key, text]])).toHaveProperty("reason");
    }),
    { numRuns: 500, examples: FORMAT_2.map((entry) => [entry, deep]) },
  );
});

test("a changed field is either reported or read just as it stands", () => {
  const FIELD_VALUE = /(?<=":|\[|\d,)("(\\.|[^"])*"(?!:)|[\w.-]+)/g;
  const DAMAGE = ["null", "true", '"12"', '""', "-999", "1e999", "[]", "{}"];
  let reported = 0;
  for (const [key, text] of FORMAT_2) {
    for (const { 0: value, index } of text.matchAll(FIELD_VALUE)) {
      for (const damage of DAMAGE) {
        const changed =
          text.slice(0, index) + damage + text.slice(index + value.length);
        const entries = [...new Map([...FORMAT_2, [key, changed]])];
        const result = decode(entries);
        if ("reason" in result) reported++;
        else expect(parsed(encode(result))).toEqual(parsed(entries));
      }
    }
  }
  expect(reported).toBeGreaterThan(300);
});

import { fileStem } from "../../../../utils/export/fileName";
import {
  encodeProjectFile,
  MAX_FILE_BYTES,
  readProjectFiles,
} from "../../../../utils/export/projectFile";
import { siteAsKml } from "../../../../utils/export/kml";
import { FORMAT } from "../../../../utils/storage/migrate";
import { named, readable } from "../../../support/archives";
import { sampleProject } from "../../../support/sampleSites";

// A file as users hold it. Every version must read it, so it never changes.
const FORMAT_2 = `{"kind":"cell-site-azimuth-projects","format":2,"projects":[
{"name":"Château","centre":{"lat":39.74215,"lon":-104.98763},"notes":"Key at\\nthe gate","mapLayer":"hybrid","showPublicTowers":true,"lineLengthM":500,"sectors":{"S1":{"azimuthDeg":10.5,"beamwidthDeg":65,"lineLengthM":800,"visible":true,"antennaModel":"APX-16","band":"n78","mechTiltDeg":-2,"elecTiltDeg":4,"antennaOffset":{"azimuthDeg":90,"distanceM":12}},"S2":{"azimuthDeg":120,"beamwidthDeg":null,"lineLengthM":null,"visible":false,"antennaModel":"","band":"","mechTiltDeg":null,"elecTiltDeg":null,"antennaOffset":null},"S3":{"azimuthDeg":null,"beamwidthDeg":null,"lineLengthM":null,"visible":true,"antennaModel":"","band":"","mechTiltDeg":null,"elecTiltDeg":null,"antennaOffset":null}},"markers":[{"id":"m1","type":"gate","label":"Main gate","note":"","lat":39.742,"lon":-104.9878}],"footprints":[{"id":"f1","highlighted":true,"corners":[{"lat":39.7422,"lon":-104.9875},{"lat":39.7423,"lon":-104.9875},{"lat":39.7423,"lon":-104.9873}]}],"id":"p1","createdAt":"2026-03-02T09:00:00.000Z","updatedAt":"2026-03-04T15:30:00.000Z"}
]}
`;
const FORMAT_1 = FORMAT_2.replace('"format":2', '"format":1').replace(
  /,"antennaOffset":(null|{.*?})/g,
  "",
);
const { projects: PROJECTS } = JSON.parse(FORMAT_2);

const read = (content: string | Uint8Array) =>
  readProjectFiles([readable(named("sites.txt", content))]);

test("a file of format 2 reads whole, and is written back the same", async () => {
  const projects = await read(FORMAT_2);
  expect(projects).toEqual(PROJECTS);
  expect(Buffer.from(await encodeProjectFile(projects)).toString()).toBe(
    FORMAT_2,
  );
});

test("a file of format 1 is migrated", async () => {
  const [{ sectors }] = PROJECTS;
  const S1 = { ...sectors.S1, antennaOffset: null };
  expect(await read(FORMAT_1)).toEqual([
    { ...PROJECTS[0], sectors: { ...sectors, S1 } },
  ]);
});

test("a byte-order mark, CRLF and indentation change nothing", async () => {
  const indented = JSON.stringify(JSON.parse(FORMAT_2), null, "\t");
  expect(await read(`\uFEFF${indented.replaceAll("\n", "\r\n")}`)).toEqual(
    PROJECTS,
  );
});

const edited = (from: string | RegExp, to: string) =>
  FORMAT_2.replace(from, to);
const BYTES = Buffer.from(FORMAT_2);

test.each([
  ["sites.txt is empty", ""],
  ["cut short", FORMAT_2.slice(0, -5)],
  ["cut short", BYTES.subarray(0, BYTES.indexOf("â") + 1)],
  ["cut short or damaged", edited('"format":2', '"format":0')],
  ["newer version", edited(/"format".*/s, `"format":${FORMAT + 1}}`)],
  ["not a project file. Choose", '{"format":2,"projects":[]}'],
  ["not a project file. Choose", siteAsKml(sampleProject(), "m")],
  ["UTF-16", Buffer.from(`\uFEFF${FORMAT_2}`, "utf16le")],
  ["ANSI", Buffer.from(FORMAT_2, "latin1")],
  [
    "In sites.txt, project “Château”: sector S2 azimuth must be at most 360.",
    edited('"azimuthDeg":120', '"azimuthDeg":400'),
  ],
  [
    "“Château”: marker 1 label must have no more characters than 40.",
    edited("Main gate", "x".repeat(41)),
  ],
  [
    "“Château”: tower centre latitude must be present and valid.",
    edited("39.74215", '"39,74215"'),
  ],
  ["project number 1: name must be", edited("Château", " ")],
  ["“Château”: sector S1 must be", FORMAT_1.replace(/"S1":{.*?}/, '"S1":7')],
])("a refusal says: %s", (cause, content) =>
  expect(read(content)).rejects.toThrow(cause),
);

test("too large a file is neither read nor written", async () => {
  const file = { name: "film.mp4", size: 2e9, read: jest.fn() };
  await expect(readProjectFiles([file])).rejects.toThrow(
    "film.mp4 is 2.0 GB, and an import takes at most 50 MB.",
  );
  expect(file.read).not.toHaveBeenCalled();
  const wordy = sampleProject({ notes: "語".repeat(5000) });
  await expect(
    encodeProjectFile(Array(Math.ceil(MAX_FILE_BYTES / 15_000)).fill(wordy)),
  ).rejects.toThrow("Export them one at a time");
});

test.each([
  ["Château d’eau (2)", "Château d’eau (2)"],
  ["../../A/B\\C: 50% <x>?\n\u202e#", "A B C 50 x"],
  ["...", "Site"],
  ["📡".repeat(80), "📡".repeat(50)],
])("the file of %j is named %j", (name, words) =>
  expect(fileStem(name, new Date(2026, 2, 4))).toBe(`${words} 2026-03-04`),
);

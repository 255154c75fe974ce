import {
  anything,
  assert,
  constantFrom,
  jsonValue,
  property,
  string,
} from "fast-check";
import {
  readFromPage,
  readToPage,
  type FromPage,
} from "../../../types/mapMessages";

const POINT = { lat: 55.78, lon: 37.55 };

const SAMPLES: FromPage[] = [
  {
    type: "mapTap",
    point: POINT,
    sector: "S1",
    item: { group: "markers", id: "m" },
  },
  { type: "pinDrag", phase: "end", point: POINT },
  { type: "azimuthDrag", phase: "move", label: "S2", azimuthDeg: 359.9 },
  { type: "cornerDrag", id: "f", index: 2, point: POINT },
  { type: "imageryChanged", status: { state: "tooDeep", deepestZoom: 18 } },
];

test.each(SAMPLES)(
  "$type arrives whole, without what it does not declare",
  (message) => {
    expect(readFromPage(JSON.stringify({ ...message, extra: 1 }))).toEqual(
      message,
    );
    expect(readToPage(JSON.stringify(message))).toBeNull();
  },
);

test.each([
  { type: "pinDrag", phase: "end", point: { lat: 91, lon: 0 } },
  { type: "pinDrag", phase: "end", point: { lat: 0, lon: 181 } },
  { type: "pinDrag", phase: "end", point: { lat: NaN, lon: 0 } },
  { type: "pinDrag", phase: "end", point: { lat: "1", lon: "2" } },
  { type: "azimuthDrag", phase: "end", label: "S1", azimuthDeg: 360 },
  { type: "azimuthDrag", phase: "end", label: "S4", azimuthDeg: 0 },
  { type: "cornerLongPress", id: "f", index: -1 },
])("%j is dropped", (message) => {
  expect(readFromPage(JSON.stringify(message))).toBeNull();
});

test("anything that is no message is dropped without a throw", () => {
  assert(
    property(
      anything(),
      string({ unit: "binary" }),
      jsonValue(),
      (value, text, json) => {
        for (const data of [value, text, JSON.stringify(json)]) {
          expect([readFromPage(data), readToPage(data)]).toEqual([null, null]);
        }
      },
    ),
  );
});

test("a message with one field replaced is dropped or read as it was sent", () => {
  const withKey = constantFrom(...SAMPLES).chain((message) =>
    constantFrom(...Object.keys(message)).map((key) => ({ message, key })),
  );
  assert(
    property(withKey, jsonValue(), ({ message, key }, value) => {
      const text = JSON.stringify({ ...message, [key]: value });
      expect([null, JSON.parse(text)]).toContainEqual(readFromPage(text));
    }),
    { numRuns: 1000 },
  );
});

import * as fc from "fast-check";
import { readCoordinates } from "../../../../../utils/geo/coordinateText";
import { formatCoordinates } from "../../../../../utils/geo/formatCoordinates";

const RUNS = { numRuns: 3000 };

const anyAngle = (limit: number) =>
  fc.record({
    negative: fc.boolean(),
    degrees: fc.nat(limit - 1),
    minutes: fc.nat(59),
    seconds: fc.nat(59),
    decimals: fc.stringMatching(/^\d{0,7}$/),
  });

const anyStyle = fc.record({
  partCount: fc.constantFrom(1, 2, 3),
  marks: fc.constantFrom(
    ["°", "'", '"'],
    ["° ", "' ", '" '],
    [" º ", " ′ ", " ″"],
    ["˚", "’", "”"],
    ["°", "´", "’’"],
    [" deg ", " min ", " sec "],
    [" ", " ", ""],
    ["\t", "\t", ""],
    ["-", "-", ""],
    ["–", "–", ""],
    [":", ":", ""],
  ),
  side: fc.constantFrom("sign", "before", "after"),
  minus: fc.constantFrom("-", "−", "–", "‑"),
  gap: fc.constantFrom("", " ", "\u00a0"),
  decimalMark: fc.constantFrom(".", ","),
  padded: fc.boolean(),
  labels: fc.constantFrom(
    ["", ""],
    ["Lat: ", "Long: "],
    ["latitude=", "longitude="],
    ["LAT ", "LNG "],
  ),
  lonFirst: fc.boolean(),
  separator: fc.constantFrom(", ", " ", "; ", ";", " / ", "\t", "\r\n"),
  wrapping: fc.constantFrom(
    ["", ""],
    ["(", ")"],
    ["[", "]"],
    ["\u200e ", "\n"],
  ),
  lowerCase: fc.boolean(),
});

type ValueOf<Source> = Source extends fc.Arbitrary<infer Value> ? Value : never;
type Angle = ValueOf<ReturnType<typeof anyAngle>>;
type Style = ValueOf<typeof anyStyle>;

function spell(angle: Angle, letters: string, style: Style) {
  const { negative, degrees, minutes, seconds, decimals } = angle;
  const parts = [degrees, minutes, seconds].slice(0, style.partCount);
  const last = parts.length - 1;
  let size = 0;
  let digits = "";
  parts.forEach((part, index) => {
    const fraction = index === last && decimals ? `.${decimals}` : "";
    const mark = style.marks[index] ?? "";
    size += Number(part + fraction) / 60 ** index;
    digits += String(part).padStart(style.padded ? 2 : 1, "0");
    digits += fraction.replace(".", style.decimalMark);
    digits += index === last && /^[-–:]$/.test(mark) ? "" : mark;
  });
  const letter = letters[negative ? 1 : 0];
  const text = {
    sign: (negative ? style.minus : "") + digits,
    before: letter + style.gap + digits,
    after: digits + style.gap + letter,
  }[style.side];
  return { text, value: negative ? -size : size };
}

function spellPoint(latAngle: Angle, lonAngle: Angle, style: Style) {
  const lat = spell(latAngle, "NS", style);
  const lon = spell(lonAngle, "EW", style);
  const halves = [style.labels[0] + lat.text, style.labels[1] + lon.text];
  const namesAxes = style.side !== "sign" || style.labels[0] !== "";
  if (style.lonFirst && namesAxes) halves.reverse();
  const text = style.wrapping.join(halves.join(style.separator));
  return {
    text: style.lowerCase ? text.toLowerCase() : text,
    point: {
      kind: "point",
      lat: expect.closeTo(lat.value, 9),
      lon: expect.closeTo(lon.value, 9),
    },
  };
}

test("reads every spelling of a point, and bare whole numbers as that point or as text", () => {
  fc.assert(
    fc.property(anyAngle(90), anyAngle(180), anyStyle, (lat, lon, style) => {
      const { text, point } = spellPoint(lat, lon, style);
      const reading = readCoordinates(text);
      const mayBeAnAddress =
        !(lat.decimals && lon.decimals) && !/[°º˚]|deg|lat/i.test(text);
      if (mayBeAnAddress && reading.kind === "text") return;
      expect({ text, ...reading }).toEqual({ text, ...point });
    }),
    RUNS,
  );
});

test("reads back what the app prints", () => {
  const within = (max: number) => fc.double({ min: -max, max, noNaN: true });
  fc.assert(
    fc.property(within(90), within(180), (lat, lon) => {
      expect(readCoordinates(formatCoordinates({ lat, lon }))).toEqual({
        kind: "point",
        lat: expect.closeTo(lat, 5),
        lon: expect.closeTo(lon, 5),
      });
    }),
  );
});

test("never throws or gives a point off the globe", () => {
  const piece = fc.oneof(
    fc.constantFrom(..."0159.,,  -+°'\"NSEWdm;/", "lat", "lon", "geo:"),
    fc.nat(200).map(String),
  );
  const anyText = fc.oneof(
    fc.string({ unit: piece, maxLength: 12 }),
    fc.string({ unit: "binary" }),
  );
  fc.assert(
    fc.property(anyText, (text) => {
      const reading = readCoordinates(text);
      return (
        reading.kind !== "point" ||
        (Math.abs(reading.lat) <= 90 && Math.abs(reading.lon) <= 180)
      );
    }),
    RUNS,
  );
});

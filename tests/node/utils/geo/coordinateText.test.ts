import cases from "./coordinates/cases.json";
import pasted from "./coordinates/pasted.json";
import { readCoordinates } from "../../../../utils/geo/coordinateText";

type Case = [text: string, lat: number, lon: number];

const pointNear = (lat: number, lon: number) => ({
  kind: "point",
  lat: expect.closeTo(lat, 6),
  lon: expect.closeTo(lon, 6),
});

const CHICAGO = [41.877055556, -87.635888889] as const;

test.each<Case>([
  ...(cases.mustRead as Case[]),
  ...(pasted.mustRead as Case[]),
  ["36N 115W", 36, -115],
  ["36 N, 115 W", 36, -115],
  ["36 -115", 36, -115],
  ["39.7, -104.9, 1609", 39.7, -104.9],
  ["40,74", 40, 74],
  ["52,48173,13,36429", 52.48173, 13.36429],
  [".5, -.25", 0.5, -0.25],
  ["39.7, - 104.9", 39.7, -104.9],
  ["39.7, 104.9 W", 39.7, -104.9],
  ["39.7N -104.9", 39.7, -104.9],
  ["33.5 S - 151.2 E", -33.5, 151.2],
  ["GPS: 39.7, -104.9.", 39.7, -104.9],
  ["Lat/Long: 39.7, -104.9", 39.7, -104.9],
  ["13.3 lon, 52.4 lat", 52.4, 13.3],
  ['{"lng": 13.3, "lat": 52.4}', 52.4, 13.3],
  ['"39.7","-104.9"', 39.7, -104.9],
  ["４０．７，－７４．０", 40.7, -74],
  ["geo:35.1,-106.6,1500", 35.1, -106.6],
  ["geo:0,0?q=35.1%2C-106.6(Site)", 35.1, -106.6],
  ["41d52m37.4sN 87d38m9.2sW", ...CHICAGO],
  ["26d11m48s 28d3m0e", -26.196666667, 28.05],
  ["41:52:37.4N 87:38:9.2W", ...CHICAGO],
  ["41°, 52', 37.4\" N, 87°, 38', 9.2\" W", ...CHICAGO],
  ["41-52-37.4-N 087-38-09.2-W (NAD83)", ...CHICAGO],
])("reads %j", (text, lat, lon) => {
  expect(readCoordinates(text)).toEqual(pointNear(lat, lon));
});

test("reads no rarer form as another point", () => {
  for (const [text, lat, lon] of cases.mayRead as Case[]) {
    const reading = readCoordinates(text);
    if (reading.kind === "point") expect(reading).toEqual(pointNear(lat, lon));
  }
});

test.each(pasted.readOrRefuse as Case[])(
  "reads or refuses %j",
  (text, lat, lon) => {
    const reading = readCoordinates(text);
    expect(reading).toMatchObject(
      reading.kind === "point" ? pointNear(lat, lon) : { kind: "invalid" },
    );
  },
);

test("gives zero no sign", () => {
  expect(readCoordinates("0° S, 0° W")).toEqual({
    kind: "point",
    lat: 0,
    lon: 0,
  });
});

test.each([
  ...cases.notCoordinates,
  ...pasted.notCoordinates,
  "",
  "114 55",
  "00-950",
  "01.310-100",
  "45 S 100 E",
  "303-555-0142",
  "+33 1 42 68 53 00",
  "12:30 14:45",
  "192.168.1.1",
  "Long Beach",
  "4D",
])("leaves %j to the geocoder", (text) => {
  expect(readCoordinates(text)).toEqual({ kind: "text" });
});

test.each([
  ...(pasted.refuse as [string, string][]),
  ["91, 10", "Latitude must be within ±90°"],
  ["90.0001, 0", "Latitude must be within ±90°"],
  ["90°03'11\"S 23°04'17\"E", "Latitude must be within ±90°"],
  ["39.742, 255.012", "Longitude must be within ±180°"],
  ["40.7128, -740060", "Longitude must be within ±180°"],
  ["41°60'N 87°38'W", "Minutes must be below 60"],
  ["41°52'67.5\"N 87°38'09\"W", "Seconds must be below 60"],
  ["N 32° -47.318 W 96° 48.207", "cannot be negative"],
  ["41°52'37\"N 87°38'09\"N", "Both values are latitudes"],
  ["41°52'37\"W 87°38'09\"E", "Both values are longitudes"],
  ["Lat 39.7 W, Lon 10.4 N", "Latitude takes N or S"],
  ["-39.74215 N, 104.98763 W", "minus sign contradicts N"],
  ["39.74215 N, +104.98763 W", "plus sign contradicts W"],
  ["41°52'37.4\"N", "a latitude and a longitude"],
  ["N 32° 47.318", "a latitude and a longitude"],
  ["52,48173 N", "a latitude and a longitude"],
  ["41°52'37.4\"N 87°38'9.2\"", "no hemisphere letter"],
  ["39.74215-104.98763", "dash"],
  ["- 39.7, -104.9", "dash"],
  ["Lat - 39.7 Long - 104.9", "dash"],
  ["52,5,13", "unclear"],
  ["N41 52 12 13E", "unclear"],
  ['41°37"N 87°9"W', "one latitude and one longitude"],

  ["lon, lat: 13.3, 52.4", "one latitude and one longitude"],
])("refuses %j", (text, reason) => {
  expect(readCoordinates(text)).toMatchObject({
    kind: "invalid",
    reason: expect.stringContaining(reason),
  });
});

test("offers the other order only when it is valid and no order was stated", () => {
  expect(readCoordinates("-104.98763, 39.74215")).toMatchObject({
    kind: "invalid",
    swapped: { lat: 39.74215, lon: -104.98763 },
  });
  for (const text of ["104.9 N, 39.7 W", "Lat 104.9, 39.7", "104.9, 95.1"]) {
    expect(readCoordinates(text)).toEqual({
      kind: "invalid",
      reason: "Latitude must be within ±90°.",
    });
  }
});

test("takes a huge paste for text, but not a pair in much blank space", () => {
  expect(readCoordinates("1,".repeat(500_000))).toEqual({ kind: "text" });
  expect(readCoordinates(`1.5${" ".repeat(500_000)}2.5`)).toEqual(
    pointNear(1.5, 2.5),
  );
});

test("a spreadsheet's bracketed negative is not read as east", () => {
  expect(readCoordinates("39.74215\t(104.98763)")).toEqual({
    kind: "invalid",
    reason: expect.stringContaining("minus"),
  });
  expect(readCoordinates("(39.74215) N, (104.98763) W")).toEqual({
    kind: "point",
    lat: 39.74215,
    lon: -104.98763,
  });
});

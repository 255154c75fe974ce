import { requireOptionalNativeModule } from "expo";
import { Location, type Address } from "expo-location/next";
import { screen } from "expo-router/testing-library";
import { sampleProject } from "../../support/sampleSites";
import {
  mapPage,
  press,
  search,
  setOnline,
  startIn,
  wait,
} from "../support/phone";

jest.mock("expo-location/next", () => ({ Location: { geocode: jest.fn() } }));
jest.mock("expo", () => ({
  ...jest.requireActual("expo"),
  requireOptionalNativeModule: jest.fn(),
}));

const NEEDS_INTERNET = "Address search needs internet; coordinates still work";
const geocode = jest.mocked(Location.geocode);

const address = (
  formattedAddress: string | null,
  more?: Partial<Address>,
): Address => ({
  coordinates: { latitude: 40.75, longitude: -73.99 },
  formattedAddress,
  name: null,
  city: null,
  country: null,
  isoCountryCode: null,
  ...more,
});

beforeEach(async () => {
  geocode.mockReset();
  jest
    .mocked(requireOptionalNativeModule)
    .mockImplementation((name) => (name === "LocationModuleNext" ? {} : null));
  await startIn(sampleProject());
});

test("an address gives up to ten labelled results, and picking one offers it as the centre", async () => {
  const others = Array.from({ length: 11 }, (_, index) =>
    address(`Mill Lane ${index}`),
  );
  geocode.mockResolvedValue([
    address(null, { name: "10001", city: "New York" }),
    ...others,
  ]);
  await search(" 10001 ");
  expect(geocode.mock.calls).toEqual([["10001"]]);
  expect(screen.getAllByText(/Mill Lane/)).toHaveLength(9);

  await press("10001, New York");
  expect(mapPage.heard("setCenter")).toMatchObject([
    { centre: { lat: 40.75, lon: -73.99 } },
  ]);
  await press("Set as tower centre");
  await press("Move anyway");
  expect(mapPage.drawn("site")?.centre).toEqual({ lat: 40.75, lon: -73.99 });
});

test("coordinates, good or bad, and overlong text never reach the geocoder", async () => {
  await search("40.7128, -74.0060");
  expect(screen.getByText("40.712800° N, 74.006000° W")).toBeOnTheScreen();
  await search("-104.98763, 39.74215");
  expect(screen.getByText(/^Invalid coordinates/)).toBeOnTheScreen();
  expect(
    screen.getByText("Swapped: 39.742150° N, 104.987630° W"),
  ).toBeOnTheScreen();
  await search("a".repeat(301));
  expect(
    screen.getByText("A search can have at most 300 characters"),
  ).toBeOnTheScreen();
  expect(geocode).not.toHaveBeenCalled();
});

test("no match, a refusal, a hang and no network each say so", async () => {
  geocode.mockResolvedValueOnce([]);
  await search("Nowhere");
  expect(screen.getByText(/^No match/)).toBeOnTheScreen();

  geocode.mockRejectedValueOnce(new Error("Service not available"));
  await search("Refused");
  expect(screen.getByText(NEEDS_INTERNET)).toBeOnTheScreen();

  geocode.mockReturnValueOnce(new Promise(() => {}));
  await search("Hangs");
  expect(screen.getByText("Searching…")).toBeOnTheScreen();
  await wait(12_000);
  expect(screen.getByText(NEEDS_INTERNET)).toBeOnTheScreen();

  await setOnline(false);
  await search("10001");
  expect(screen.getByText(NEEDS_INTERNET)).toBeOnTheScreen();
  expect(geocode).toHaveBeenCalledTimes(3);
});

test("a late reply never replaces a newer one", async () => {
  geocode.mockReturnValueOnce(
    new Promise((resolve) => setTimeout(resolve, 5000, [address("Old Road")])),
  );
  geocode.mockResolvedValueOnce([address("New Road")]);
  await search("Old");
  await search("New");
  await wait(5000);
  expect(screen.getByText("New Road")).toBeOnTheScreen();
  expect(screen.queryByText("Old Road")).toBeNull();
});

test("a build without the native geocoder says so instead of loading it", async () => {
  jest.mocked(requireOptionalNativeModule).mockReturnValue(null);
  await search("10001");
  expect(
    screen.getByText(/^This build has no address search/),
  ).toBeOnTheScreen();
  expect(geocode).not.toHaveBeenCalled();
});

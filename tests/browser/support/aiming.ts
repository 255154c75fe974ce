import type { Page } from "@playwright/test";
import { magvar } from "magvar";
import { destination } from "../../../utils/geo/geodesy";
import { LANDSCAPE, PORTRAIT } from "./browser";
import { quaternionOf } from "../../support/poses";
import { sampleMarker, sampleProject } from "../../support/sampleSites";

const sample = sampleProject();

/** S1 points at 100°. The declination there is over 7° east, so a magnetic heading cannot pass for true. */
export const SITE = sampleProject({
  sectors: { ...sample.sectors, S1: { ...sample.sectors.S1, azimuthDeg: 100 } },
});

export const SPIRE = sampleMarker({
  ...destination(SITE.centre, 35, 449),
  id: "spire",
  type: "landmark",
  label: "Church spire",
});

export const SENSORS = ["accelerometer", "gyroscope", "magnetometer"];

export const ORIENTATIONS = ["portrait", "landscape"] as const;

/** The phone in a hand at the site, through Chromium's own sensor and screen overrides. */
export async function handOn(page: Page) {
  const { lat, lon } = SITE.centre;
  const renewFix = () =>
    page
      .context()
      .setGeolocation({ latitude: lat, longitude: lon, accuracy: 4 });
  await renewFix();
  const session = await page.context().newCDPSession(page);
  const type = "absolute-orientation";
  await session.send("Emulation.setSensorOverrideEnabled", {
    enabled: true,
    type,
  });
  let rollDeg = 0;
  async function resize(size: typeof PORTRAIT) {
    await page.setViewportSize(size);
    rollDeg = await page.evaluate(() => screen.orientation.angle);
  }

  return {
    renewFix,
    resize,
    rotate: (orientation: (typeof ORIENTATIONS)[number]) =>
      resize(orientation === "portrait" ? PORTRAIT : LANDSCAPE),
    async point(trueDeg: number, pitchDeg = 0) {
      const magneticDeg = trueDeg - magvar(lat, lon);
      await session.send("Emulation.setSensorOverrideReadings", {
        type,
        reading: {
          quaternion: quaternionOf({ magneticDeg, pitchDeg, rollDeg }),
        },
      });
    },
  };
}

import type {
  Aim,
  CompassReading,
  HeadingGap,
  Target,
  Warning,
} from "../../types/heading";
import { differenceDeg, guidanceFor, type Guidance } from "./guidance";

export interface Advice {
  title: string;
  /** Null when the title gives no guidance. */
  turn: Guidance["turn"] | null;
  /** What the user can do about the title. */
  hint: string | null;
  /** Any of these turns "Aligned" amber. */
  cautions: string[];
}

const GAPS: Record<HeadingGap, [title: string, hint: string | null]> = {
  starting: ["Reading the compass…", null],
  noSensors: [
    "No compass on this device",
    "Its sensors are missing or blocked.",
  ],
  silent: ["No compass reading", "The sensors are not answering."],
  noField: ["No compass reading", null],
  unknownRotation: [
    "No compass reading",
    "Hold the phone upright for a moment, or rotate the screen.",
  ],
  notFlat: ["Hold the phone flat", "Point the top of the screen."],
  tooSteep: ["Point the camera level", "It is too steep to give a heading."],
};

const CAUTIONS: Record<Warning, string> = {
  interference: "Interference: move away from metal",
  calibrate: "Calibrate: move the phone in a figure-eight",
  unstable: "Unstable: hold still",
  oldDeclination: "No sharp GPS fix yet: declination may be old",
};

function gpsCautions({ doubtDeg }: Target, toleranceDeg: number) {
  if (doubtDeg === null) return ["GPS accuracy is unknown"];
  return doubtDeg > toleranceDeg
    ? [`GPS error: the target may be ${Math.ceil(doubtDeg)}° out`]
    : [];
}

/** What both aiming screens say. Guidance needs a live true heading and a target. */
export function adviceFor(
  { gap, trueDeg, warnings }: CompassReading,
  aim: Aim,
  toleranceDeg: number,
  hasLocation: boolean,
): Advice {
  const cautions = warnings.map((warning) => CAUTIONS[warning]);
  const without = (title: string, hint: string | null) => ({
    title,
    turn: null,
    hint,
    cautions,
  });

  if (gap) return without(...GAPS[gap]);
  if (trueDeg === null) {
    return hasLocation
      ? without("Finding true north…", "Turn a little, under open sky.")
      : without("True heading needs location", "Showing magnetic only.");
  }
  if (!aim.target) return without("No target", aim.reason);

  const { turn, text } = guidanceFor(
    differenceDeg(aim.target.azimuthDeg, trueDeg),
    toleranceDeg,
  );
  return {
    title: text,
    turn,
    hint: null,
    cautions: [...cautions, ...gpsCautions(aim.target, toleranceDeg)],
  };
}

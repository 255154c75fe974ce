import type {
  Aim,
  CompassReading,
  CorrectionEnd,
  HeadingGap,
  Target,
  Warning,
} from "../../types/heading";
import { formatAzimuth } from "../geo/angles";
import { differenceDeg, guidanceFor, type Guidance } from "./guidance";

export interface Advice {
  title: string;
  /** Null when the title gives no guidance. */
  turn: Guidance["turn"] | null;
  /** The target, and what the user can do about the title. */
  details: string[];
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
  unconfirmed: "Correction not confirmed at this spot",
};

const ENDINGS: Record<CorrectionEnd, string> = {
  expired: "it is too old",
  moved: "you moved",
  fieldChanged: "the magnetic field changed",
  edited: "the site was edited",
};

const describeTarget = ({ name, azimuthDeg, tilts }: Target) =>
  `${name} at ${formatAzimuth(azimuthDeg)} true${tilts ? `, ${tilts}` : ""}`;

function gpsCautions({ doubtDeg }: Target, toleranceDeg: number) {
  if (doubtDeg === null) return ["GPS accuracy is unknown"];
  return doubtDeg > toleranceDeg
    ? [`GPS error: the target may be ${Math.ceil(doubtDeg)}° out`]
    : [];
}

interface Circumstances {
  toleranceDeg: number;
  hasLocation: boolean;
  /** Why the last correction ended, until the user has dismissed that. */
  ended: CorrectionEnd | null;
}

/** What both aiming screens say. Guidance needs a live true heading and a target. */
export function adviceFor(
  { gap, trueDeg, warnings, isTurning }: CompassReading,
  aim: Aim,
  { toleranceDeg, hasLocation, ended }: Circumstances,
): Advice {
  const { target } = aim;
  const guidance =
    target && trueDeg !== null
      ? guidanceFor(differenceDeg(target.azimuthDeg, trueDeg), toleranceDeg)
      : null;
  // Someone who is turning as told must not be told to hold still, until they arrive.
  const mayMove = isTurning && guidance?.turn !== "none";
  const cautions = [
    ...(ended ? [`Correction ended: ${ENDINGS[ended]}`] : []),
    ...warnings
      .filter((warning) => !(warning === "unstable" && mayMove))
      .map((warning) => CAUTIONS[warning]),
    ...(target && guidance ? gpsCautions(target, toleranceDeg) : []),
    ...("prompt" in aim && aim.prompt.refusal ? [aim.prompt.refusal] : []),
  ];
  const say = (title: string, ...hints: (string | null)[]): Advice => ({
    title,
    turn: guidance?.turn ?? null,
    details: [...hints, target && describeTarget(target)].filter(
      (line) => line !== null,
    ),
    cautions,
  });

  if (guidance) return say(guidance.text);
  if (gap) return say(...GAPS[gap]);
  if ("prompt" in aim) return say(aim.prompt.title, ...aim.prompt.hints);
  if ("reason" in aim && trueDeg !== null) return say("No target", aim.reason);
  const magneticOnly = target
    ? "Magnetic only: do not aim by it."
    : "Showing magnetic only.";
  return hasLocation
    ? say("Finding true north…", magneticOnly, "Turn a little, under open sky.")
    : say("True heading needs location", magneticOnly);
}

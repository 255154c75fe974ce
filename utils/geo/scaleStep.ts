import type { Units } from "../../types/settings";
import { LONG_UNIT, METRES_PER } from "./units";

/** The longest round distance within a limit, for a scale bar: 260 m gives "200 m". */
export function scaleStep(mostM: number, units: Units) {
  const unit = mostM >= METRES_PER[LONG_UNIT[units]] ? LONG_UNIT[units] : units;
  const most = mostM / METRES_PER[unit];
  const decade = 10 ** Math.floor(Math.log10(most));
  const count = decade * ([5, 2].find((lead) => lead * decade <= most) ?? 1);
  return {
    metres: count * METRES_PER[unit],
    text: `${Number(count.toPrecision(1))} ${unit}`,
  };
}

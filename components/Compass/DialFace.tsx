import { memo } from "react";
import Svg, { Circle, G, Path, Text } from "react-native-svg";
import { FONTS, useAppTheme } from "../ui/theme";
import type { SectorLabel } from "../../types/project";
import { toRadians } from "../../utils/geo/angles";
import { CASING_COLOUR, SECTOR_COLOURS } from "../../utils/siteLook";

// Drawn about 0,0 in a box of 200 units.
export const DIAL_BOX = "-100 -100 200 200";
const RIM = 90;
const POINTS: Record<number, string> = { 0: "N", 90: "E", 180: "S", 270: "W" };

const every = (step: number) =>
  Array.from({ length: 360 / step }, (_, index) => index * step);

const ticks = (step: number, length: number) =>
  every(step)
    .map((degrees) => {
      const x = Math.sin(toRadians(degrees));
      const y = -Math.cos(toRadians(degrees));
      return `M${x * RIM} ${y * RIM}l${-x * length} ${-y * length}`;
    })
    .join("");

const FINE_TICKS = ticks(2, 5);
const BOLD_TICKS = ticks(10, 9);

const TAG = {
  textAnchor: "middle",
  fontFamily: FONTS.bold,
  fill: CASING_COLOUR,
} as const;

type DialFaceProps = {
  sector: SectorLabel | null;
  isBackSight: boolean;
  targetDeg: number | null;
};

/** The card of the compass, north up, with the target on its rim. */
export const DialFace = memo(function DialFace({
  sector,
  isBackSight,
  targetDeg,
}: DialFaceProps) {
  const { colors } = useAppTheme();
  return (
    <Svg viewBox={DIAL_BOX} width="100%" height="100%">
      <Circle r={RIM} fill={colors.surface} stroke={colors.outline} />
      <Path d={FINE_TICKS} stroke={colors.outline} strokeWidth={0.6} />
      <Path d={BOLD_TICKS} stroke={colors.onSurface} strokeWidth={1.2} />
      {every(30).map((degrees) => (
        <Text
          key={degrees}
          transform={`rotate(${degrees})`}
          y={POINTS[degrees] ? -65 : -69}
          textAnchor="middle"
          fontFamily={POINTS[degrees] ? FONTS.bold : FONTS.medium}
          fontSize={POINTS[degrees] ? 16 : 10}
          fill={degrees === 0 ? colors.error : colors.onSurface}
        >
          {POINTS[degrees] ?? degrees}
        </Text>
      ))}
      {sector && targetDeg !== null && (
        <G transform={`rotate(${targetDeg})`}>
          <Path
            d={`M0 -90L11 -75V${isBackSight ? -53 : -61}H-11V-75Z`}
            fill={SECTOR_COLOURS[sector]}
            stroke={CASING_COLOUR}
            strokeLinejoin="round"
          />
          <Text {...TAG} y={-65} fontSize={12}>
            {sector}
          </Text>
          {isBackSight && (
            <Text {...TAG} y={-56} fontSize={8}>
              back
            </Text>
          )}
        </G>
      )}
    </Svg>
  );
});

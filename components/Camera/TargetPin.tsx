import { memo } from "react";
import Svg, { Circle, Path } from "react-native-svg";
import { TOWER_PIN } from "../../utils/siteLook";

const { width, height, path, eye, fill, outline, outlineWidth } = TOWER_PIN;

/** The map's tower pin, `size` points high. It is hollow where its place is only approximate. */
export const TargetPin = memo(function TargetPin({
  size,
  isHollow,
}: {
  size: number;
  isHollow: boolean;
}) {
  return (
    <Svg
      width={(size * width) / height}
      height={size}
      viewBox={`0 0 ${width} ${height}`}
    >
      <Path
        d={path}
        fill={fill}
        fillOpacity={isHollow ? 0.35 : 1}
        stroke={outline}
        strokeWidth={outlineWidth}
        {...(isHollow && { strokeDasharray: "4 3" })}
      />
      <Circle {...eye} fill={outline} />
    </Svg>
  );
});

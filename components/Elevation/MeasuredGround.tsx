import { Text } from "react-native-paper";
import { useGroundHeight } from "../../hooks/elevation/useGroundHeight";
import { usePinDragged } from "../../hooks/map/usePinDragged";
import { useSettings } from "../../providers/SettingsProvider";
import type { LatLon } from "../../types/geo";
import { formatHeight } from "../../utils/elevation/height";

/** "Ground A 1,076 m · B 912 m", without a point that has no height. */
export function MeasuredGround({ from, to }: { from: LatLon; to: LatLon }) {
  const { units } = useSettings().settings;
  const A = useGroundHeight(usePinDragged() ? null : from);
  const B = useGroundHeight(to);
  const heights = Object.entries({ A, B }).flatMap(([point, metres]) =>
    typeof metres === "number" ? `${point} ${formatHeight(metres, units)}` : [],
  );
  if (heights.length === 0) return null;
  return <Text variant="bodyMedium">Ground {heights.join(" · ")}</Text>;
}

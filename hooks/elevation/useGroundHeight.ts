import { skipToken, useQuery } from "@tanstack/react-query";
import { readHeight } from "../../services/elevation/readHeight";
import type { LatLon } from "../../types/geo";
import { fileHolding } from "../../utils/elevation/height";
import { useElevationFiles } from "./useElevationFiles";

/** Metres. Null in a void, and undefined with no file or until this very point has been read. */
export function useGroundHeight(point: LatLon | null) {
  const files = useElevationFiles();
  const file = point && files && fileHolding(files, point);
  return useQuery({
    queryKey: ["groundHeight", file && [file, point.lat, point.lon]],
    queryFn: file ? () => readHeight(file, point) : skipToken,
    staleTime: Infinity,
    gcTime: 0,
  }).data;
}

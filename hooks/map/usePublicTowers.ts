import { skipToken, useQuery, useQueryClient } from "@tanstack/react-query";
import pLimit from "p-limit";
import { useMemo, useState } from "react";
import {
  RATE_LIMIT_PAUSE_MS,
  type TowerSource,
} from "../../services/towers/overpassClient";
import {
  loadTowerCache,
  saveTowerCache,
} from "../../services/towers/storedCache";
import { towerSource } from "../../services/towers/towerSource";
import type { MapView } from "../../types/mapMessages";
import { boundsOf, boxAround, type CellBox } from "../../utils/towers/cellBox";
import {
  isAnswered,
  TOWERS_FROM_ZOOM,
  towersNear,
  withLookup,
  type Lookup,
} from "../../utils/towers/towerCache";
import { useOnline } from "../device/useDevice";

const CACHE_KEY = ["towerCache"];
/** Long enough to pass over the pauses within one run of pans. */
const REST_MS = 600;

const oneAtATime = pLimit(1);

export function useCachedTower(id: string) {
  const cache = useQueryClient().getQueryData<Lookup[]>(CACHE_KEY);
  return cache
    ?.flatMap(({ towers }) => towers)
    .find((tower) => tower.id === id);
}

/** The public towers around a view, from the cache, which it fills as needed. Null asks for nothing. */
export function usePublicTowers(view: MapView | null) {
  const client = useQueryClient();
  const online = useOnline();
  // It outlasts a retry and a pan, so that the notice stays until the server answers.
  const [hasFailed, setFailed] = useState(false);
  const box = useMemo(
    () =>
      towerSource && view && view.zoom >= TOWERS_FROM_ZOOM
        ? boxAround(view.bounds)
        : null,
    [view],
  );

  const { data: cache } = useQuery({
    queryKey: CACHE_KEY,
    queryFn: loadTowerCache,
    enabled: box !== null,
    staleTime: Infinity,
    gcTime: Infinity,
    structuralSharing: false,
  });

  async function refresh(
    source: TowerSource,
    wanted: CellBox,
    signal: AbortSignal,
  ) {
    const cached = () => client.getQueryData<Lookup[]>(CACHE_KEY) ?? [];
    const isMissing = () => !isAnswered(cached(), wanted, Date.now());
    if (!isMissing() || !online) return null;

    await new Promise((rested) => setTimeout(rested, REST_MS));
    // A request that is under way runs on after the view has moved, since its answer is worth caching.
    await oneAtATime(async () => {
      if (signal.aborted || !isMissing()) return;
      const towers = await source
        .fetchTowers(boundsOf(wanted))
        .catch((error: unknown) => {
          setFailed(true);
          throw error;
        });
      setFailed(false);
      const next = withLookup(cached(), {
        box: wanted,
        timeMs: Date.now(),
        towers,
      });
      client.setQueryData(CACHE_KEY, next);
      void saveTowerCache(next);
    });
    return null;
  }

  const source = towerSource;
  useQuery({
    queryKey: ["towerLookup", box, online],
    queryFn:
      source && box && cache
        ? ({ signal }) => refresh(source, box, signal)
        : skipToken,
    gcTime: 0,
    refetchInterval: ({ state }) =>
      state.status === "error" && RATE_LIMIT_PAUSE_MS,
  });

  const towers = useMemo(
    () => (cache && box ? towersNear(cache, box) : []),
    [cache, box],
  );
  const [openedMs] = useState(Date.now);
  const isStale = useMemo(
    () => cache && box && !isAnswered(cache, box, openedMs),
    [cache, box, openedMs],
  );
  const warning =
    towers.length > 0
      ? (hasFailed || !online) && "Tower data may be outdated"
      : hasFailed && online && "No tower data could be loaded";
  return { towers, warning: isStale && warning };
}

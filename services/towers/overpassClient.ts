import ky, { isHTTPError } from "ky";
import type { Bounds } from "../../types/geo";
import type { PublicTower } from "../../types/towers";
import {
  readTowerReply,
  SERVER_TIMEOUT_S,
  towerQuery,
} from "../../utils/towers/overpass";

export const RATE_LIMIT_PAUSE_MS = 30_000;

/** Overpass may queue a query this long before it runs it. */
const QUEUE_S = 15;

export interface TowerSource {
  fetchTowers(bounds: Bounds): Promise<PublicTower[]>;
}

interface OverpassOptions {
  url: string;
  /** Public servers refuse a client that does not name itself. A browser sends its own. */
  userAgent: string | undefined;
  timeoutMs?: number;
}

export function createOverpassClient({
  url,
  userAgent,
  timeoutMs = (QUEUE_S + SERVER_TIMEOUT_S + 5) * 1000,
}: OverpassOptions): TowerSource {
  let pausedUntil = 0;
  return {
    async fetchTowers(bounds) {
      if (performance.now() < pausedUntil)
        throw new Error("The tower server asked for a pause");
      try {
        const reply = await ky
          .post(url, {
            body: `data=${encodeURIComponent(towerQuery(bounds))}`,
            headers: {
              "Content-Type": "application/x-www-form-urlencoded",
              "User-Agent": userAgent,
            },
            timeout: timeoutMs,
            retry: 0,
            credentials: "omit",
          })
          .json();
        return readTowerReply(reply, new Date().toISOString());
      } catch (error) {
        if (isHTTPError(error) && error.response.status === 429)
          pausedUntil = performance.now() + RATE_LIMIT_PAUSE_MS;
        throw error;
      }
    },
  };
}

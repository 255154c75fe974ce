import type { LatLon } from "../../types/geo";
import type { SiteOverlay } from "../../types/overlays";
import type { SectorLabel } from "../../types/project";

/** What a finger has made of the site. `reachM` is how far along the line it holds the handle. */
export type Hold =
  | { part: "pin"; centre: LatLon }
  | { part: "handle"; label: SectorLabel; azimuthDeg: number; reachM: number };

/** The app echoes each step of a drag, and the last few echoes arrive after the finger has left. */
const ECHO_MS = 1000;

function withHold(site: SiteOverlay, hold: Hold): SiteOverlay {
  if (hold.part === "pin") return { ...site, centre: hold.centre };
  const { label, azimuthDeg } = hold;
  return {
    ...site,
    sectors: site.sectors.map((sector) =>
      sector.label === label ? { ...sector, azimuthDeg } : sector,
    ),
  };
}

const agrees = (site: SiteOverlay, hold: Hold) =>
  JSON.stringify(withHold(site, hold)) === JSON.stringify(site);

export type HeldSite = ReturnType<typeof createHeldSite>;

/** The site as the app sent it, except for the part under the finger. */
export function createHeldSite(onChange: () => void) {
  let sent: SiteOverlay | null = null;
  let hold: Hold | null = null;
  let dropped: Hold | null = null;
  let steps: Hold[] = [];
  let echoTimer: ReturnType<typeof setTimeout> | undefined;

  function stopWaiting() {
    clearTimeout(echoTimer);
    dropped = null;
    steps = [];
  }

  function stopUnlessBehind(site: SiteOverlay | null) {
    if (!dropped) return;
    const isBehind =
      site &&
      !agrees(site, dropped) &&
      steps.some((step) => agrees(site, step));
    if (!isBehind) stopWaiting();
  }

  return {
    hold: () => hold,
    current(): SiteOverlay | null {
      const override = hold ?? dropped;
      return sent && override ? withHold(sent, override) : sent;
    },
    receive(site: SiteOverlay | null) {
      sent = site;
      stopUnlessBehind(site);
    },
    carry(to: Hold) {
      if (!hold) stopWaiting();
      hold = to;
      steps.push(to);
      onChange();
    },
    drop(at: Hold) {
      hold = null;
      dropped = at;
      // The app has the last word, also when it does not take the drag up.
      echoTimer = setTimeout(() => {
        stopWaiting();
        onChange();
      }, ECHO_MS);
      stopUnlessBehind(sent);
      onChange();
    },
  };
}

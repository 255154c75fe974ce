import type { LatLon } from "../../types/geo";
import type { SiteOverlay } from "../../types/overlays";
import type { SectorLabel } from "../../types/project";
import type { AntennaOffset } from "../../utils/geo/antenna";

/** What a finger has made of the site. It holds the handle `reachM` from the line's start, and `asideDeg` off the line. */
export type SiteDrag =
  | { part: "pin"; centre: LatLon }
  | { part: "antenna"; label: SectorLabel; offset: AntennaOffset }
  | {
      part: "handle";
      label: SectorLabel;
      azimuthDeg: number;
      reachM: number;
      asideDeg: number;
    };

/** The app echoes each step of a drag, and the last few echoes arrive after the finger has left. */
const ECHO_MS = 1000;

const AT_PIN = { S1: null, S2: null, S3: null };

function withDrag(site: SiteOverlay, drag: SiteDrag): SiteOverlay {
  if (drag.part === "pin") return { ...site, centre: drag.centre };
  if (drag.part === "antenna")
    return {
      ...site,
      antennas: { ...AT_PIN, ...site.antennas, [drag.label]: drag.offset },
    };
  const { label, azimuthDeg } = drag;
  return {
    ...site,
    sectors: site.sectors.map((sector) =>
      sector.label === label ? { ...sector, azimuthDeg } : sector,
    ),
  };
}

const agrees = (site: SiteOverlay, drag: SiteDrag) =>
  JSON.stringify(withDrag(site, drag)) === JSON.stringify(site);

export type DraggedSite = ReturnType<typeof createDraggedSite>;

/** The site as the app sent it, except for the part under the finger. */
export function createDraggedSite(onChange: () => void) {
  let sent: SiteOverlay | null = null;
  let drag: SiteDrag | null = null;
  let dropped: SiteDrag | null = null;
  let steps: SiteDrag[] = [];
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
    drag: () => drag,
    current(): SiteOverlay | null {
      const override = drag ?? dropped;
      return sent && override ? withDrag(sent, override) : sent;
    },
    receive(site: SiteOverlay | null) {
      sent = site;
      stopUnlessBehind(site);
    },
    dragTo(to: SiteDrag) {
      if (!drag) stopWaiting();
      drag = to;
      steps.push(to);
      onChange();
    },
    drop(at: SiteDrag) {
      drag = null;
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

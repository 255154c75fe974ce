import type { AimField } from "../../utils/editing/sectorAim";
import { usePanelWidth } from "../ui/Panel";
import { TOUCH_SIZE } from "../ui/theme";

export const COLUMN_GAP = 4;

/** The panel's margins, the chip, the eye and the gaps. */
const BESIDE_FIELDS = 16 + 2 * TOUCH_SIZE + 2 * COLUMN_GAP;

export const COLUMNS = {
  azimuthDeg: { heading: "True azimuth", name: "azimuth", share: 0.33 },
  beamwidthDeg: { heading: "Beamwidth", name: "beamwidth", share: 0.29 },
  lineLengthM: { heading: "Length", name: "length", share: 0.38 },
};

export const useColumnWidth = (field: AimField) =>
  (usePanelWidth() - BESIDE_FIELDS) * COLUMNS[field].share;

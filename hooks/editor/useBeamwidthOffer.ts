import { useDraft, useEditor } from "../../providers/EditorProvider";
import type { SectorLabel } from "../../types/project";
import { offeredBeamwidth } from "../../utils/editing/sectorAim";

/** A button's words and press, which type S1's beamwidth into a sector that has none. */
export function useBeamwidthOffer(label: SectorLabel) {
  const editor = useEditor();
  const degrees = useDraft((draft) => offeredBeamwidth(draft, label));
  if (degrees === null) return null;
  return {
    text: `Use S1’s ${degrees}°`,
    "aria-label": `Use S1’s ${degrees}° beamwidth for ${label}`,
    onPress: () =>
      editor.edit({
        type: "enterText",
        field: `${label}.beamwidthDeg`,
        text: String(degrees),
        units: "m",
      }),
  };
}

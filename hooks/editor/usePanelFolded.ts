import { useEditorState } from "../../providers/EditorProvider";
import { useLandscape } from "../device/useDevice";

/** The side panel of landscape never folds. */
export function usePanelFolded() {
  const isLandscape = useLandscape();
  return useEditorState((state) => state.panelFolded) && !isLandscape;
}

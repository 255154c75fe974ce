import { router, usePathname } from "expo-router";
import { useEditor } from "../../providers/EditorProvider";
import type { FieldKey } from "../../types/draft";
import type { Mode } from "../../types/editor";
import { markerIdIn } from "../../utils/editing/draftFields";
import { IDLE } from "../../utils/editing/modeFor";
import { AIM_FIELDS } from "../../utils/editing/sectorAim";

/** Takes the user to what has to be mended, from any of the project's screens. */
export function useLeadTo() {
  const editor = useEditor();
  const path = usePathname();
  const mapPath = `/project/${editor.store.getState().projectId}` as const;

  function map(tool?: Mode) {
    if (path !== mapPath) router.dismissTo(mapPath);
    if (tool) editor.switchTool(tool);
    editor.foldPanel(false);
  }

  function field(key: FieldKey) {
    const id = markerIdIn(key);
    if (id) map({ kind: "editMarker", id });
    else if (AIM_FIELDS.some((name) => key.endsWith(`.${name}`))) map(IDLE);
    else router.navigate(`${mapPath}/details`);
    editor.focusField(key);
  }

  return { map, field };
}

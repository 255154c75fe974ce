import {
  useDraft,
  useEditor,
  useEditorState,
} from "../../providers/EditorProvider";
import type { SectorLabel } from "../../types/project";
import { firstSector, type AimedSite } from "../../utils/heading/targets";

export interface SectorChoice {
  projectId: string;
  site: AimedSite;
  sector: SectorLabel;
  choose(sector: SectorLabel): void;
}

/** The open project's selected sector, which the map, the compass and the camera share. */
export function useAimedSector(): SectorChoice {
  const editor = useEditor();
  const site = useDraft((draft) => draft);
  const selected = useEditorState((state) => state.selectedSector);
  const projectId = useEditorState((state) => state.projectId);
  return {
    projectId,
    site,
    sector: selected ?? firstSector(site),
    choose: editor.selectSector,
  };
}

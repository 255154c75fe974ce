import { useMemo } from "react";
import { useDraft, useEditorState } from "../../providers/EditorProvider";
import { useMapState } from "../../providers/mapLink";
import { useSettings } from "../../providers/SettingsProvider";
import type { TowerOverlay } from "../../types/overlays";
import type { ProjectSummary } from "../../types/project";
import type { PublicTower } from "../../types/towers";
import {
  boxAround,
  cellAt,
  holds,
  surroundings,
} from "../../utils/towers/cellBox";
import { MAX_TOWERS } from "../../utils/towers/towerCache";
import { useMapItems } from "./useMapBridge";
import { useProjectList } from "../projects/useProjects";
import { usePublicTowers } from "./usePublicTowers";

const savedOverlay = ({ id, centre, name }: ProjectSummary): TowerOverlay => ({
  id,
  ...centre,
  kind: "saved",
  label: name,
});

const publicOverlay = ({ id, lat, lon }: PublicTower): TowerOverlay => ({
  id,
  lat,
  lon,
  kind: "public",
  label: "",
});

/** Draws other projects' towers and public ones around the view. */
export function useNearbyTowers() {
  const projectId = useEditorState((state) => state.projectId);
  const projects = useProjectList().data?.projects;
  const view = useMapState((state) => state.view);
  const saved = useMemo(() => {
    if (!projects || !view) return [];
    const around = surroundings(boxAround(view.bounds));
    return projects
      .filter(
        ({ id, centre }) => id !== projectId && holds(around, cellAt(centre)),
      )
      .slice(0, MAX_TOWERS);
  }, [projects, projectId, view]);

  const isAllowed = useSettings().settings.showPublicTowers;
  const isWanted = useDraft((draft) => draft.showPublicTowers) && isAllowed;
  const { towers, warning } = usePublicTowers(isWanted ? view : null);

  useMapItems("towers", saved, savedOverlay);
  useMapItems("towers", towers, publicOverlay);
  return { showsPublicTowers: towers.length > 0, towerWarning: warning };
}

import { useMemo } from "react";
import { StyleSheet } from "react-native";
import { Text } from "react-native-paper";
import { useMapItems } from "../../hooks/useMapBridge";
import { useProjectList } from "../../hooks/useProjects";
import { usePublicTowers } from "../../hooks/usePublicTowers";
import { useDraft, useEditorState } from "../../providers/EditorProvider";
import { useMapState } from "../../providers/mapLink";
import { useSettings } from "../../providers/SettingsProvider";
import { useAppTheme } from "../../providers/theme";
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
import { Notice } from "../ui/Notice";

/** A project's name stays out of the page, which a third party's script shares. */
const savedOverlay = ({ id, centre }: ProjectSummary): TowerOverlay => ({
  id,
  ...centre,
  kind: "saved",
  label: "",
});

const publicOverlay = ({
  id,
  lat,
  lon,
  operator,
}: PublicTower): TowerOverlay => ({
  id,
  lat,
  lon,
  kind: "public",
  label: operator ?? "",
});

/** Draws other projects' towers and public ones, and says what the public ones call for. */
export function NearbyTowers() {
  const { colors } = useAppTheme();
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
  const { towers, mayBeOutdated } = usePublicTowers(isWanted ? view : null);

  useMapItems("towers", saved, savedOverlay);
  useMapItems("towers", towers, publicOverlay);

  return (
    <>
      {mayBeOutdated && (
        <Notice icon="clock-alert-outline" text="Tower data may be outdated" />
      )}
      {towers.length > 0 && (
        <Text
          variant="labelSmall"
          style={[styles.credit, { backgroundColor: colors.surface }]}
        >
          Towers © OpenStreetMap contributors
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  credit: {
    alignSelf: "center",
    paddingHorizontal: 6,
    borderRadius: 4,
    opacity: 0.9,
    textAlign: "center",
    pointerEvents: "none",
  },
});

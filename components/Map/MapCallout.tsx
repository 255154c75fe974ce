import { compact } from "es-toolkit";
import { StyleSheet } from "react-native";
import { usePlaceActions } from "../../hooks/map/usePlaceActions";
import { useMapOverlay } from "../../hooks/map/useMapBridge";
import { useProjectList } from "../../hooks/projects/useProjects";
import { useCachedTower } from "../../hooks/map/usePublicTowers";
import { useEditorState } from "../../providers/EditorProvider";
import type { LatLon } from "../../types/geo";
import { formatCoordinates } from "../../utils/geo/formatCoordinates";
import { SelectedSectorButtons } from "../Sectors/SelectedSectorButtons";
import { CalloutCard, useSmallMap } from "./CalloutCard";
import { Gps } from "./Gps";
import { COLUMN_WIDTH, CONTROL_GAP, Cover } from "./MapLayout";
import { TOWER_CREDIT_HEIGHT } from "./TowerCredit";

/** The one card, or else the selected sector's buttons, at the foot of the map. */
export function MapCallout() {
  const callout = useEditorState((state) => state.callout);
  const isGpsOn = useEditorState((state) => state.gps !== "off");
  return (
    <>
      <Cover style={[styles.foot, styles.card]}>
        {isGpsOn && <Gps />}
        {callout?.kind === "tower" && <TowerCallout id={callout.id} />}
        {callout?.kind === "place" && <FoundCallout {...callout} />}
      </Cover>
      <Cover style={[styles.foot, styles.buttons]}>
        {!callout && <SelectedSectorButtons />}
      </Cover>
    </>
  );
}

function TowerCallout({ id }: { id: string }) {
  const project = useProjectList().data?.projects.find(
    (each) => each.id === id,
  );
  const tower = useCachedTower(id);
  if (project)
    return (
      <FoundCallout
        kind="tower"
        title={`${project.name} · saved project`}
        point={project.centre}
      />
    );
  if (!tower) return null;
  const { operator, radio, source, lat, lon } = tower;
  const known = [operator ?? "Operator unknown", radio, source].filter(Boolean);
  return (
    <FoundCallout kind="tower" title={known.join(" · ")} point={{ lat, lon }} />
  );
}

type FoundCalloutProps = {
  kind: "place" | "tower";
  title: string;
  point: LatLon;
};

function FoundCallout({ kind, title, point }: FoundCalloutProps) {
  const { asTower, forTool } = usePlaceActions();
  const isSmall = useSmallMap();
  const actions = compact([forTool, asTower]).slice(0, isSmall ? 1 : 2);
  useMapOverlay("found", point);
  return (
    <CalloutCard
      title={title}
      detail={formatCoordinates(point)}
      actions={actions.map(({ label, take }, index) => ({
        label,
        emphasis: index === 0 ? "main" : "tonal",
        onPress: () => take({ kind, point }),
      }))}
    />
  );
}

const styles = StyleSheet.create({
  foot: {
    position: "absolute",
    right: COLUMN_WIDTH,
    bottom: TOWER_CREDIT_HEIGHT + 2,
  },
  card: { left: 0 },
  buttons: { gap: CONTROL_GAP },
});

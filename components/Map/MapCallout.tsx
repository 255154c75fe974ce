import { useMapOverlay } from "../../hooks/map/useMapBridge";
import { useProjectList } from "../../hooks/projects/useProjects";
import { useCachedTower } from "../../hooks/map/usePublicTowers";
import { useEditor, useEditorState } from "../../providers/EditorProvider";
import type { LatLon } from "../../types/geo";
import { formatCoordinates } from "../../utils/geo/formatCoordinates";
import { FixCallout } from "./FixCallout";
import { CalloutCard } from "./CalloutCard";

export function MapCallout() {
  const callout = useEditorState((state) => state.callout);
  switch (callout?.kind) {
    case "fix":
      return <FixCallout request={callout} />;
    case "tower":
      return <TowerCallout id={callout.id} />;
    case "place":
      return <FoundCallout {...callout} />;
    default:
      return null;
  }
}

function TowerCallout({ id }: { id: string }) {
  const project = useProjectList().data?.projects.find(
    (each) => each.id === id,
  );
  const tower = useCachedTower(id);
  if (project)
    return (
      <FoundCallout
        title={`${project.name} · saved project`}
        point={project.centre}
      />
    );
  if (!tower) return null;
  const { operator, radio, source, lat, lon } = tower;
  const known = [operator ?? "Operator unknown", radio, source].filter(Boolean);
  return <FoundCallout title={known.join(" · ")} point={{ lat, lon }} />;
}

function FoundCallout({ title, point }: { title: string; point: LatLon }) {
  const editor = useEditor();
  const measurePoint = useEditorState(({ mode }) =>
    mode.kind === "measure" ? mode.next : null,
  );
  useMapOverlay("found", point);
  return (
    <CalloutCard
      title={title}
      detail={formatCoordinates(point)}
      actions={[
        measurePoint && {
          label: `Set as point ${measurePoint}`,
          emphasis: "main",
          onPress: () => editor.setMeasurePoint(point),
        },
        {
          label: "Set as tower centre",
          emphasis: measurePoint ? "tonal" : "main",
          onPress: () => editor.placeTower(point),
        },
      ]}
    />
  );
}

import type { PanelMode } from "../../utils/editing/modeFor";
import { AntennaTool } from "./AntennaTool";
import { DrawFootprintTool, EditFootprintTool } from "./FootprintTool";
import { EditMarkerTool, PlaceMarkerTool } from "./MarkerTool";
import { MeasureTool } from "./MeasureTool";

export function ActiveTool({ mode }: { mode: PanelMode }) {
  switch (mode.kind) {
    case "moveAntenna":
      return <AntennaTool label={mode.label} />;
    case "measure":
      return <MeasureTool mode={mode} />;
    case "placeMarker":
      return <PlaceMarkerTool markerType={mode.markerType} />;
    case "editMarker":
      return <EditMarkerTool key={mode.id} id={mode.id} />;
    case "drawFootprint":
      return <DrawFootprintTool />;
    case "editFootprint":
      return <EditFootprintTool key={mode.id} id={mode.id} />;
  }
}

import type { PanelMode } from "../../utils/editing/modeFor";
import { AntennaTool } from "./AntennaTool";
import { DrawFootprintTool, EditFootprintTool } from "./FootprintTool";
import { MarkerTool } from "./MarkerTool";
import { MeasureTool } from "./MeasureTool";

export function ActiveTool({ mode }: { mode: PanelMode }) {
  switch (mode.kind) {
    case "moveAntenna":
      return <AntennaTool label={mode.label} />;
    case "measure":
      return <MeasureTool mode={mode} />;
    case "placeMarker":

    case "editMarker":
      return <MarkerTool mode={mode} />;
    case "drawFootprint":
      return <DrawFootprintTool />;
    case "editFootprint":
      return <EditFootprintTool key={mode.id} id={mode.id} />;
  }
}

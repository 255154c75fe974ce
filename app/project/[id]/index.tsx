import { EditorPanel } from "../../../components/Editor/EditorPanel";
import { MapLinkProvider } from "../../../providers/MapLinkProvider";
import { SiteMap } from "../../../components/Map/SiteMap";
import { PanelLayout } from "../../../components/ui/Panel";

// Below the layout that holds the draft, so that a crash here loses no work.
export { Crash as ErrorBoundary } from "../../../components/Shell/Crash";

export default function MapScreen() {
  return (
    <MapLinkProvider>
      <PanelLayout>
        <SiteMap />
        <EditorPanel />
      </PanelLayout>
    </MapLinkProvider>
  );
}

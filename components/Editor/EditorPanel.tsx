import { StyleSheet } from "react-native";
import { useBackButton } from "../../hooks/device/useBackButton";
import { useLandscape } from "../../hooks/device/useDevice";
import { usePanelFolded } from "../../hooks/editor/usePanelFolded";
import { useTypingIn } from "../../hooks/editor/useTypingIn";
import {
  useDraft,
  useEditor,
  useEditorState,
} from "../../providers/EditorProvider";
import { hasPanel, IDLE } from "../../utils/editing/modeFor";

import { SectorTable } from "../Sectors/SectorTable";
import { ActiveTool } from "../Tools/ActiveTool";
import { CuedScrollView } from "../ui/CuedScrollView";
import { Panel, PanelContent, useSheetRoom } from "../ui/Panel";
import { FoldedSite } from "./FoldedSite";
import { SiteHeading } from "./SiteHeading";
import { Toolbar } from "./Toolbar";

const OPEN_HEIGHT = 246;
const TOOLBAR_HEIGHT = 53;

export function EditorPanel() {
  const editor = useEditor();
  const isLandscape = useLandscape();
  const folded = usePanelFolded();
  const typingIn = useTypingIn();
  const mode = useEditorState((state) => state.mode);
  const isPlaced = useDraft((draft) => draft.centre !== null);
  const tool = hasPanel(mode) ? mode : null;
  useBackButton(tool !== null || (mode.kind === "placeTower" && isPlaced), () =>
    editor.switchTool(IDLE),
  );

  // One height for every tool, so that the map never shifts between two taps.
  const minHeight = Math.min(OPEN_HEIGHT, useSheetRoom() - TOOLBAR_HEIGHT);
  const isShrunk = typingIn !== null && typingIn !== "search";
  const isSheetOpen = !isShrunk && !folded && !isLandscape;
  const fold = { folded, onChange: editor.foldPanel };
  return (
    // The keyboard and the sheet together would leave no map to search on.
    <Panel
      fold={isShrunk ? undefined : fold}
      hidden={typingIn === "search" && !isLandscape}
    >
      {!isShrunk && <Toolbar />}
      <PanelContent key={String(folded)}>
        <CuedScrollView
          // Each tool starts at its top.
          key={tool?.kind === "editMarker" ? "placeMarker" : tool?.kind}
          style={isSheetOpen && tool && { maxHeight: minHeight }}
          contentContainerStyle={[styles.content, isSheetOpen && { minHeight }]}
        >
          {tool ? (
            <ActiveTool mode={tool} />
          ) : folded ? (
            <FoldedSite />
          ) : (
            <>
              {!isShrunk && <SiteHeading />}
              <SectorTable
                shrunkTo={typeof typingIn === "object" ? typingIn : null}
              />
            </>
          )}
        </CuedScrollView>
      </PanelContent>
    </Panel>
  );
}

const styles = StyleSheet.create({
  content: { gap: 2, paddingHorizontal: 8, paddingBottom: 8 },
});

import { ScrollView, StyleSheet } from "react-native";
import { useBackButton } from "../../hooks/device/useBackButton";
import { useLandscape } from "../../hooks/device/useDevice";
import { usePanelFolded } from "../../hooks/editor/usePanelFolded";
import { useTypingIn } from "../../hooks/editor/useTypingIn";
import {
  useDraft,
  useEditor,
  useEditorState,
} from "../../providers/EditorProvider";
import { IDLE } from "../../utils/editing/modeFor";
import { SectorChips } from "../Sectors/SectorChips";
import { SectorTable } from "../Sectors/SectorTable";
import { ActiveTool } from "../Tools/ActiveTool";
import { Panel, PanelContent } from "../ui/Panel";
import { SiteHeading } from "./SiteHeading";
import { Toolbar } from "./Toolbar";

export function EditorPanel() {
  const editor = useEditor();
  const isLandscape = useLandscape();
  const folded = usePanelFolded();
  const typingIn = useTypingIn();
  const mode = useEditorState((state) => state.mode);
  const isPlaced = useDraft((draft) => draft.centre !== null);
  const tool = mode.kind === "idle" || mode.kind === "placeTower" ? null : mode;
  useBackButton(tool !== null || (mode.kind === "placeTower" && isPlaced), () =>
    editor.switchTool(IDLE),
  );

  const isShrunk = typingIn !== null && typingIn !== "search";
  const fold = { folded, onChange: editor.foldPanel };
  return (
    // The keyboard and the sheet together would leave no map to search on.
    <Panel
      fold={isShrunk ? undefined : fold}
      hidden={typingIn === "search" && !isLandscape}
    >
      {!isShrunk && <Toolbar />}
      <PanelContent key={tool?.kind ?? String(folded)}>
        <ScrollView
          keyboardShouldPersistTaps="always"
          contentContainerStyle={[
            styles.content,
            !isShrunk && !folded && styles.open,
          ]}
        >
          {tool ? (
            <ActiveTool mode={tool} />
          ) : (
            <>
              {!isShrunk && <SiteHeading />}
              {folded ? (
                <SectorChips />
              ) : (
                <SectorTable
                  shrunkTo={typeof typingIn === "object" ? typingIn : null}
                />
              )}
            </>
          )}
        </ScrollView>
      </PanelContent>
    </Panel>
  );
}

const styles = StyleSheet.create({
  content: { gap: 2, paddingHorizontal: 8, paddingBottom: 8 },
  // One height for every tool, so that the map never shifts between two taps.
  open: { minHeight: 244 },
});

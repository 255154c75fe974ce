import { ScrollView, StyleSheet } from "react-native";
import { useLandscape } from "../../hooks/useDevice";
import { useKeyboardOpen } from "../../hooks/useKeyboardOpen";
import { useEditor, useEditorState } from "../../providers/EditorProvider";
import { SectorChips } from "../Sectors/SectorChips";
import { SectorTable } from "../Sectors/SectorTable";
import { Panel, PanelContent } from "../ui/Panel";
import { SiteHeading } from "./SiteHeading";
import { Toolbar } from "./Toolbar";

export function EditorPanel() {
  const editor = useEditor();
  const isLandscape = useLandscape();
  const folded = useEditorState((state) => state.panelFolded) && !isLandscape;
  const typingIn = useEditorState((state) => state.typingIn);
  const isKeyboardOpen = useKeyboardOpen();
  const fold = {
    folded,
    onChange: (panelFolded: boolean) => editor.show({ panelFolded }),
  };

  // With the keyboard up for something else, such as the search, the map needs what room is left.
  const isPutAway = isKeyboardOpen && !typingIn && !isLandscape;
  const isShrunk = isKeyboardOpen && typingIn !== null;
  if (isPutAway) return null;

  return (
    <Panel fold={isShrunk ? undefined : fold}>
      {!isShrunk && <Toolbar />}
      <PanelContent key={String(folded)}>
        <ScrollView
          keyboardShouldPersistTaps="always"
          contentContainerStyle={styles.content}
        >
          {!isShrunk && <SiteHeading />}
          {folded ? (
            <SectorChips />
          ) : (
            <SectorTable shrunkTo={isShrunk ? typingIn : null} />
          )}
        </ScrollView>
      </PanelContent>
    </Panel>
  );
}

const styles = StyleSheet.create({
  content: { gap: 2, paddingHorizontal: 8, paddingBottom: 8 },
});

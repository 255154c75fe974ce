import { ScrollView, StyleSheet } from "react-native";
import { useLandscape } from "../../hooks/useDevice";
import { useTypingIn } from "../../hooks/useTypingIn";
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
  const typingIn = useTypingIn();
  const fold = {
    folded,
    onChange: (panelFolded: boolean) => editor.show({ panelFolded }),
  };

  // The keyboard and the sheet together would leave no map to search on.
  if (typingIn === "search" && !isLandscape) return null;
  const shrunkTo = typeof typingIn === "object" ? typingIn : null;
  const isShrunk = shrunkTo !== null;

  return (
    <Panel fold={isShrunk ? undefined : fold}>
      {!isShrunk && <Toolbar />}
      <PanelContent key={String(folded)}>
        <ScrollView
          keyboardShouldPersistTaps="always"
          contentContainerStyle={styles.content}
        >
          {!isShrunk && <SiteHeading />}
          {folded ? <SectorChips /> : <SectorTable shrunkTo={shrunkTo} />}
        </ScrollView>
      </PanelContent>
    </Panel>
  );
}

const styles = StyleSheet.create({
  content: { gap: 2, paddingHorizontal: 8, paddingBottom: 8 },
});

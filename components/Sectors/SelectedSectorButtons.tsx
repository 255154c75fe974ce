import { StyleSheet } from "react-native";
import { useBeamwidthOffer } from "../../hooks/editor/useBeamwidthOffer";
import { useEditor, useEditorState } from "../../providers/EditorProvider";
import { draftOf } from "../../providers/editorState";
import type { SectorLabel } from "../../types/project";
import { SHADOW } from "../ui/theme";
import { SectorChip } from "./SectorChip";

/** What can be done to the selected sector of an unlocked site, beside typing. */
export function SelectedSectorButtons() {
  const label = useEditorState((state) =>
    state.mode.kind === "idle" && !state.locked && draftOf(state).centre
      ? state.selectedSector
      : null,
  );
  return label && <Buttons label={label} />;
}

function Buttons({ label }: { label: SectorLabel }) {
  const editor = useEditor();
  const offer = useBeamwidthOffer(label);
  return (
    <>
      {offer && (
        <SectorChip
          {...offer}
          text={`${offer.text}\nbeamwidth`}
          sector={label}
          style={styles.button}
        />
      )}
      <SectorChip
        sector={label}
        text={`Move ${label}\nantenna`}
        aria-label={`Move ${label} antenna`}
        style={styles.button}
        onPress={() => editor.switchTool({ kind: "moveAntenna", label })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { paddingHorizontal: 4, boxShadow: SHADOW },
});

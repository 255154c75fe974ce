import type { StyleProp, ViewStyle } from "react-native";
import { useEditor, useEditorState } from "../../providers/EditorProvider";
import type { SectorLabel } from "../../types/project";
import { SectorChip } from "./SectorChip";

type SelectSectorChipProps = {
  label: SectorLabel;
  text: string;
  style?: StyleProp<ViewStyle>;
};

/** Selects a sector on the map, or lets it go. */
export function SelectSectorChip({
  label,
  text,
  style,
}: SelectSectorChipProps) {
  const editor = useEditor();
  const selected = useEditorState((state) => state.selectedSector === label);
  return (
    <SectorChip
      sector={label}
      text={text}
      aria-label={`Select ${text}`}
      selected={selected}
      style={style}
      onPress={() => editor.selectSector(selected ? null : label)}
    />
  );
}

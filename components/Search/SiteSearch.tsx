import { useState } from "react";
import { useNarrow } from "../../hooks/device/useDevice";
import { useEditor } from "../../providers/EditorProvider";
import { SearchField } from "../ui/SearchField";

type SiteSearchProps = {
  onSearch: (text: string) => void;
  /** Called as the text changes, since the last outcome no longer answers it. */
  onChange: () => void;
};

export function SiteSearch({ onSearch, onChange }: SiteSearchProps) {
  const editor = useEditor();
  const isNarrow = useNarrow();
  const [text, setText] = useState("");
  return (
    <SearchField
      label="Search"
      placeholder={isNarrow ? "Address or lat, lon" : "Address or coordinates"}
      value={text}
      onChangeText={(typed) => {
        setText(typed);
        onChange();
      }}
      onFocus={() => {
        editor.noteFocus("search");
        editor.showLayerPicker(false);
      }}
      onSubmitEditing={() => onSearch(text)}
    />
  );
}

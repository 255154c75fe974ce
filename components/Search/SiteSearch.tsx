import { useState } from "react";

import { useEditor } from "../../providers/EditorProvider";
import { useViewWidth } from "../ui/Panel";
import { SearchField } from "../ui/SearchField";

type SiteSearchProps = {
  onSearch: (text: string) => void;
  /** Called as the text changes, since the last outcome no longer answers it. */
  onChange: () => void;
};

export function SiteSearch({ onSearch, onChange }: SiteSearchProps) {
  const editor = useEditor();
  const width = useViewWidth();
  const [text, setText] = useState("");
  return (
    <SearchField
      label="Search"
      placeholder={
        width < 310
          ? "Search"
          : width < 350
            ? "Address or lat, lon"
            : "Address or coordinates"
      }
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

import { useState } from "react";
import { useEditor } from "../../providers/EditorProvider";
import { SearchField } from "../ui/SearchField";

type SiteSearchProps = {
  onSearch: (text: string) => void;
  /** Called as the text changes, since the last outcome no longer answers it. */
  onChange: () => void;
};

export function SiteSearch({ onSearch, onChange }: SiteSearchProps) {
  const editor = useEditor();
  const [text, setText] = useState("");
  return (
    <SearchField
      label="Search"
      placeholder="Address or coordinates"
      value={text}
      onChangeText={(typed) => {
        setText(typed);
        onChange();
      }}
      onFocus={() => editor.show({ lastFocus: "search", pickingLayer: false })}
      onSubmitEditing={() => onSearch(text)}
    />
  );
}

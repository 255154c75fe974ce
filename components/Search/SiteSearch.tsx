import { useState } from "react";
import { showAtSiteScale } from "../../hooks/useMapCamera";
import { useEditor } from "../../providers/EditorProvider";
import { useMapLink } from "../../providers/mapLink";
import { toasts } from "../../services/toasts";
import { readCoordinates } from "../../utils/geo/coordinateText";
import { SearchField } from "../ui/SearchField";

export function SiteSearch() {
  const editor = useEditor();
  const link = useMapLink();
  const [text, setText] = useState("");

  function search() {
    const reading = readCoordinates(text);
    if (reading.kind !== "point") {
      return toasts.warn(
        `Invalid coordinates. ${reading.kind === "invalid" ? reading.reason : "Type them as “lat, lon”."}`,
      );
    }
    const point = { lat: reading.lat, lon: reading.lon };
    showAtSiteScale(link, point);
    editor.show({ offer: { kind: "place", title: "Coordinates", point } });
  }

  return (
    <SearchField
      label="Search"
      placeholder="Coordinates"
      value={text}
      onChangeText={setText}
      onFocus={() => editor.show({ lastFocus: "search" })}
      onSubmitEditing={search}
    />
  );
}

import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { useDraft, useEditor } from "../../providers/EditorProvider";
import { useAppTheme } from "../ui/theme";
import { copyText } from "../../services/clipboard";
import { toasts } from "../../services/toasts";

import type { LatLon } from "../../types/geo";
import { formatCoordinates } from "../../utils/geo/formatCoordinates";
import { SiteGround } from "../Elevation/SiteGround";
import { SpaceEvenlyButton } from "../Sectors/SpaceEvenlyButton";

import { Touchable } from "../ui/Touchable";
import { LockButton } from "./LockButton";
import { SiteName } from "./SiteName";

export const SiteHeading = memo(function SiteHeading() {
  return (
    <View style={styles.heading}>
      <NameAndPlace />
      <SpaceEvenlyButton />
      <LockButton />
    </View>
  );
});

async function copy(centre: LatLon | null) {
  if (centre && (await copyText(formatCoordinates(centre))))
    toasts.tell("Coordinates copied");
  else toasts.warn("The coordinates could not be copied");
}

function NameAndPlace() {
  const editor = useEditor();
  const isPlaced = useDraft((draft) => draft.centre !== null);
  return (
    <Touchable
      disabled={!isPlaced}
      accessibilityHint="Copies the coordinates"
      onPress={() => void copy(editor.draft().centre)}
      style={styles.place}
    >
      <SiteName />
      <Coordinates />
      <SiteGround />
    </Touchable>
  );
}

/** All that a drag of the pin redraws. */
function Coordinates() {
  const color = useAppTheme().colors.onSurfaceVariant;
  const text = useDraft(({ centre }) => centre && formatCoordinates(centre));
  return (
    <Text variant="bodySmall" style={[styles.coordinates, { color }]}>
      {text ?? "No tower centre yet"}
    </Text>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: "row",
    alignItems: "center",
    gap: 2,
    paddingTop: 4,
  },
  place: { flex: 1, paddingLeft: 2 },

  // With the ground's height, three lines fit in the height of the buttons beside them.

  coordinates: { fontSize: 13, lineHeight: 15 },
});

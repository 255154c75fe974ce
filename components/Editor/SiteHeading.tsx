import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { useDraft } from "../../providers/EditorProvider";
import { useAppTheme } from "../ui/theme";
import { copyText } from "../../services/clipboard";
import { toasts } from "../../services/toasts";

import { formatCoordinates } from "../../utils/geo/formatCoordinates";
import { SiteGround } from "../Elevation/SiteGround";
import { SpaceEvenlyButton } from "../Sectors/SpaceEvenlyButton";

import { Touchable } from "../ui/Touchable";
import { LockButton } from "./LockButton";
import { SiteName } from "./SiteName";

export function SiteHeading() {
  return (
    <View style={styles.heading}>
      <NameAndPlace />
      <SpaceEvenlyButton />
      <LockButton />
    </View>
  );
}

async function copy(coordinates: string) {
  if (await copyText(coordinates)) toasts.tell("Coordinates copied");
  else toasts.warn("The coordinates could not be copied");
}

function NameAndPlace() {
  const muted = { color: useAppTheme().colors.onSurfaceVariant };

  const coordinates = useDraft(
    ({ centre }) => centre && formatCoordinates(centre),
  );

  return (
    <Touchable
      disabled={!coordinates}
      accessibilityHint="Copies the coordinates"
      onPress={() => coordinates && void copy(coordinates)}
      style={styles.place}
    >
      <SiteName />
      <Text variant="bodySmall" style={[styles.coordinates, muted]}>
        {coordinates ?? "No tower centre yet"}
      </Text>
      <SiteGround />
    </Touchable>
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

import { useState } from "react";
import { StyleSheet, View } from "react-native";
import type { LandmarkSighting } from "../../hooks/aiming/useLandmarkSighting";
import { fixOf, useAimingPosition } from "../../providers/aimingContext";
import { useSettings } from "../../providers/SettingsProvider";
import { landmarksOf } from "../../utils/heading/landmark";
import { describePlace, markerName } from "../../utils/heading/targets";
import { MARKER_LOOK } from "../../utils/markerLook";
import { ActionButton } from "../ui/ActionButton";
import { Dialog } from "../ui/Dialog";
import { ListRow } from "../ui/ListRow";
import { SmallButton } from "./SmallButton";

/** Starts a sighting, and asks on which landmark unless the site has just one. */
export function CorrectButton({ site, start }: LandmarkSighting) {
  const { units } = useSettings().settings;
  const fix = fixOf(useAimingPosition());
  const [isAsking, setAsking] = useState(false);
  const close = () => setAsking(false);
  const landmarks = landmarksOf(site);
  const [first, second] = landmarks;

  return (
    <>
      <SmallButton
        label="Correct on landmark"
        style={styles.fill}
        onPress={() => (first && !second ? start(first) : setAsking(true))}
      />
      {isAsking && !first && (
        <Dialog
          title="This site has no landmark"
          text="On the map, choose Measure, put B on something far off that you can see from here, and tap Keep as landmark."
          onDismiss={close}
          actions={[{ label: "OK", onPress: close }]}
        />
      )}
      {isAsking && first && (
        <Dialog
          title="Correct on which landmark?"
          onDismiss={close}
          actions={[{ label: "Cancel", onPress: close }]}
        >
          {landmarks.map((landmark) => (
            <ListRow
              key={landmark.id}
              icon={MARKER_LOOK.landmark.glyph}
              label={markerName(landmark)}
              note={describePlace(landmark, fix, site.centre, units)}
              onPress={() => {
                close();
                start(landmark);
              }}
            />
          ))}
        </Dialog>
      )}
    </>
  );
}

export function SightingButtons({ setCorrection, cancel }: LandmarkSighting) {
  return (
    <View style={styles.row}>
      <ActionButton label="Cancel" onPress={cancel} />
      <ActionButton
        label="Set correction"
        emphasis="main"
        style={styles.fill}
        onPress={setCorrection}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 4 },
  fill: { flex: 1 },
});

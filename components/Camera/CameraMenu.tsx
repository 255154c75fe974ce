import { useState } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import type { SectorChoice } from "../../hooks/aiming/useAimedSector";
import {
  fixOf,
  useAimingMemory,
  useAimingPosition,
} from "../../providers/aimingContext";
import { useSettings } from "../../providers/SettingsProvider";
import {
  aimPointsOf,
  describePlace,
  markerName,
  type AimPoint,
} from "../../utils/heading/targets";
import { MARKER_LOOK } from "../../utils/markerLook";
import { SectorPicker } from "../Aim/SectorPicker";
import { CameraOptions } from "../Settings/CameraOptions";
import { ActionButton } from "../ui/ActionButton";
import { IconButton } from "../ui/IconButton";
import { ListRow } from "../ui/ListRow";
import { Panel, PanelContent } from "../ui/Panel";

/** More rows would put the options out of reach. */
const FIRST_POINTS = 10;

type CameraMenuProps = {
  choice: SectorChoice;
  /** Undefined while the target is a sector. */
  point: AimPoint | undefined;
  onClose: () => void;
};

/** A sheet beside the live view, which shows each change as it is made. */
export function CameraMenu({ choice, point, onClose }: CameraMenuProps) {
  const { units } = useSettings().settings;
  const { remember } = useAimingMemory();
  const fix = fixOf(useAimingPosition());
  const [showsAll, setShowsAll] = useState(false);
  const points = aimPointsOf(choice.site);
  const shown = points.filter(
    ({ id }, index) => showsAll || index < FIRST_POINTS || id === point?.id,
  );
  return (
    <Panel>
      <View style={styles.title}>
        <Text role="heading" variant="titleLarge">
          Target and options
        </Text>
        <IconButton icon="close" label="Close menu" onPress={onClose} />
      </View>
      <PanelContent>
        <FlatList
          data={shown}
          contentContainerStyle={styles.list}
          ListHeaderComponent={
            <SectorPicker choice={choice} isAimed={!point} />
          }
          renderItem={({ item }) => (
            <ListRow
              icon={MARKER_LOOK[item.type].glyph}
              label={markerName(item)}
              note={describePlace(item, fix, choice.site.centre, units)}
              checked={item.id === point?.id}
              onPress={() => remember({ pointId: item.id })}
            />
          )}
          ListFooterComponent={
            <View style={styles.footer}>
              {shown.length < points.length && (
                <ActionButton
                  label={`Show ${points.length - shown.length} more`}
                  emphasis="tonal"
                  onPress={() => setShowsAll(true)}
                />
              )}
              <CameraOptions />
            </View>
          }
        />
      </PanelContent>
    </Panel>
  );
}

const styles = StyleSheet.create({
  title: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    paddingLeft: 12,
  },
  footer: { gap: 8 },
  list: { gap: 4, paddingHorizontal: 12, paddingBottom: 12 },
});

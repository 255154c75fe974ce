import { FlatList, StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { useAimedSector } from "../../hooks/aiming/useAimedSector";
import { useDraft } from "../../providers/EditorProvider";
import { markerName } from "../../utils/heading/targets";
import { MARKER_LOOK } from "../../utils/markerLook";
import { SectorPicker } from "../Aim/SectorPicker";
import { CameraOptions } from "../Settings/CameraOptions";
import { IconButton } from "../ui/IconButton";
import { ListRow } from "../ui/ListRow";
import { Panel, PanelContent } from "../ui/Panel";

type CameraMenuProps = {
  /** Null while the target is a sector. */
  markerId: string | null;
  onMarker: (id: string | null) => void;
  onClose: () => void;
};

/** A sheet beside the live view, which shows each change as it is made. */
export function CameraMenu({ markerId, onMarker, onClose }: CameraMenuProps) {
  const { site, sector, choose } = useAimedSector();
  const markers = useDraft((draft) => draft.markers);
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
          data={markers}
          extraData={markerId}
          contentContainerStyle={styles.list}
          ListHeaderComponent={
            <View style={styles.header}>
              <SectorPicker
                site={site}
                sector={markerId === null ? sector : null}
                choose={(label) => {
                  onMarker(null);
                  choose(label);
                }}
              />
              <CameraOptions />
              {markers.length > 0 && (
                <Text role="heading" variant="titleMedium">
                  Aim at a marker, from where you stand
                </Text>
              )}
            </View>
          }
          renderItem={({ item }) => (
            <ListRow
              icon={MARKER_LOOK[item.type].glyph}
              label={markerName(item)}
              checked={item.id === markerId}
              onPress={() => onMarker(item.id)}
            />
          )}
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
  header: { gap: 8 },
  list: { gap: 6, paddingHorizontal: 12, paddingBottom: 12 },
});

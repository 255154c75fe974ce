import { StyleSheet, View } from "react-native";
import { useDraft, useEditor } from "../../providers/EditorProvider";
import { useSettings } from "../../providers/SettingsProvider";
import { buildSettings } from "../../services/buildSettings";
import { MAP_LAYERS, type MapLayer } from "../../types/project";
import { SwitchRow } from "../form/SwitchRow";
import { ToolButton } from "../ui/ToolButton";
import { LAYER_LOOK } from "./layerLook";
import { Popover } from "./Popover";

export function LayerPicker() {
  const editor = useEditor();
  const chosen = useDraft((draft) => draft.mapLayer);
  const close = () => editor.showLayerPicker(false);
  const showsTowers = useDraft((draft) => draft.showPublicTowers);
  const hasTowers =
    useSettings().settings.showPublicTowers && buildSettings.towersUrl !== null;

  function choose(layer: MapLayer) {
    editor.edit({ type: "chooseLayer", layer });
    close();
  }

  return (
    <Popover onClose={close}>
      <View role="radiogroup" style={styles.layers}>
        {MAP_LAYERS.map((layer) => (
          <ToolButton
            role="radio"
            large
            style={styles.layer}
            key={layer}
            label={LAYER_LOOK[layer].name}
            icon={LAYER_LOOK[layer].icon}
            accessibilityHint={LAYER_LOOK[layer].note}
            aria-checked={layer === chosen}
            active={layer === chosen}
            onPress={() => choose(layer)}
          />
        ))}
      </View>
      {hasTowers && (
        <SwitchRow
          label="Public towers"
          value={showsTowers}
          style={styles.towers}
          onChange={(shown) => editor.edit({ type: "showPublicTowers", shown })}
        />
      )}
    </Popover>
  );
}

const styles = StyleSheet.create({
  // Two rows of two, which fit the shortest map.
  layers: { flexDirection: "row", flexWrap: "wrap" },
  layer: { width: "50%", minHeight: 58 },
  towers: { paddingLeft: 10 },
});

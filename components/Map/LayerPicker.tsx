import { StyleSheet, View } from "react-native";
import { useDraft, useEditor } from "../../providers/EditorProvider";
import { useSettings } from "../../providers/SettingsProvider";
import { useAppTheme } from "../ui/theme";
import { buildSettings } from "../../services/buildSettings";
import { MAP_LAYERS, type MapLayer } from "../../types/project";
import { SwitchRow } from "../form/SwitchRow";
import { Icon } from "../ui/Icon";
import { LabelWithNote } from "../ui/LabelWithNote";
import { Touchable } from "../ui/Touchable";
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
      <View role="radiogroup">
        {MAP_LAYERS.map((layer) => (
          <LayerChoice
            key={layer}
            layer={layer}
            checked={layer === chosen}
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

type LayerChoiceProps = {
  layer: MapLayer;
  checked: boolean;
  onPress: () => void;
};

function LayerChoice({ layer, checked, onPress }: LayerChoiceProps) {
  const { colors } = useAppTheme();
  const { name, icon, note } = LAYER_LOOK[layer];
  const color = checked ? colors.onPrimary : colors.onSurface;
  return (
    <Touchable
      role="radio"
      aria-label={name}
      aria-checked={checked}
      accessibilityHint={note}
      onPress={onPress}
      style={[styles.choice, checked && { backgroundColor: colors.primary }]}
    >
      <Icon name={icon} color={color} />
      <LabelWithNote label={name} note={note} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  towers: { paddingLeft: 10 },
  choice: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: 10,
    paddingVertical: 4,
  },
});

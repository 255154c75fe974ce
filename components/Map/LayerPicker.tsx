import { ScrollView, StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { useBackButton } from "../../hooks/useBackButton";
import { useDraft, useEditor } from "../../providers/EditorProvider";
import { useAppTheme } from "../../providers/theme";
import { MAP_LAYERS, type MapLayer } from "../../types/project";
import { Card } from "../ui/Card";
import { Icon } from "../ui/Icon";
import { Touchable } from "../ui/Touchable";
import { LAYER_LOOK } from "./layerLook";

export function LayerPicker() {
  const editor = useEditor();
  const chosen = useDraft((draft) => draft.mapLayer);
  const close = () => editor.show({ pickingLayer: false });
  useBackButton(true, close);

  function choose(layer: MapLayer) {
    editor.edit({ type: "chooseLayer", layer });
    close();
  }

  return (
    <Card style={styles.card}>
      <ScrollView
        keyboardShouldPersistTaps="always"
        contentContainerStyle={styles.content}
      >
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
      </ScrollView>
    </Card>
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
      <View style={styles.words}>
        <Text variant="bodyLarge" style={{ color }}>
          {name}
        </Text>
        {note && (
          <Text variant="bodySmall" style={{ color }}>
            {note}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexShrink: 1 },
  content: { padding: 6 },
  choice: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: 10,
    paddingVertical: 4,
  },
  words: { flex: 1 },
});

import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import type { CameraZoom } from "../../hooks/aiming/useCameraZoom";
import {
  fixOf,
  useAimingMemory,
  useAimingPosition,
} from "../../providers/aimingContext";
import { useSettings } from "../../providers/SettingsProvider";
import { useAppTheme } from "../ui/theme";
import { formatAccuracy } from "../../utils/geo/units";
import { writePinHeight } from "../../utils/heading/pinHeight";
import { Card } from "../ui/Card";
import { Icon } from "../ui/Icon";
import { Touchable } from "../ui/Touchable";
import { GpsPanel, PinHeightPanel, ZoomPanel } from "./ControlPanels";

/** Three collapsible panels. One is open at most, so that they never fill the view. */
export function CameraControls({ zoom }: { zoom: CameraZoom }) {
  const { units } = useSettings().settings;
  const position = useAimingPosition();
  const [open, setOpen] = useState<string | null>(null);
  const fix = fixOf(position);
  const { pinHeightM } = useAimingMemory();

  const panels = [
    {
      name: "GPS",
      summary: fix?.accuracyM
        ? formatAccuracy(fix.accuracyM, units)
        : fix
          ? "Fix"
          : "No fix",
      content: <GpsPanel position={position} />,
    },
    {
      name: "Pin height",
      summary: `${writePinHeight(pinHeightM, units)} ${units}`,
      content: <PinHeightPanel />,
    },
    {
      name: "Zoom",
      summary: zoom.label,
      content: <ZoomPanel {...zoom} />,
    },
  ];
  const shown = panels.find(({ name }) => name === open);

  return (
    <Card style={styles.card}>
      {shown && <View style={styles.content}>{shown.content}</View>}
      <View style={styles.row}>
        {panels.map(({ name, summary }) => (
          <Toggle
            key={name}
            name={name}
            summary={summary}
            isOpen={name === open}
            onPress={() => setOpen(name === open ? null : name)}
          />
        ))}
      </View>
    </Card>
  );
}

type ToggleProps = {
  name: string;
  summary: string;
  isOpen: boolean;
  onPress: () => void;
};

function Toggle({ name, summary, isOpen, onPress }: ToggleProps) {
  const { colors } = useAppTheme();
  const color = isOpen ? colors.onPrimary : colors.onSurface;
  return (
    <Touchable
      aria-label={`${name} panel, ${summary}`}
      aria-expanded={isOpen}
      style={[styles.toggle, isOpen && { backgroundColor: colors.primary }]}
      onPress={onPress}
    >
      <Text variant="titleMedium" maxFontSizeMultiplier={1.2} style={{ color }}>
        {summary}
      </Text>
      <View style={styles.row}>
        <Text
          variant="labelMedium"
          maxFontSizeMultiplier={1.2}
          style={{ color }}
        >
          {name}
        </Text>
        <Icon
          name={isOpen ? "chevron-down" : "chevron-up"}
          size={16}
          color={color}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { padding: 4 },
  content: { padding: 4, paddingBottom: 8 },
  row: { flexDirection: "row", alignItems: "center", gap: 2 },
  toggle: { flex: 1, alignItems: "center" },
});

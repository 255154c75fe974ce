import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import type { CameraZoom } from "../../hooks/aiming/useCameraZoom";
import type { PositionState } from "../../services/position";
import { useAimingMemory } from "../../providers/aimingContext";
import { useSettings } from "../../providers/SettingsProvider";
import { useAppTheme } from "../ui/theme";
import { formatCoordinates } from "../../utils/geo/formatCoordinates";
import { formatAccuracy } from "../../utils/geo/units";
import {
  readPinHeight,
  stepPinHeight,
  writePinHeight,
} from "../../utils/heading/pinHeight";
import { TextField } from "../form/TextField";
import { IconButton, type IconButtonProps } from "../ui/IconButton";

const WITHOUT_FIX = {
  searching: "Finding your position…",
  lost: "GPS signal lost",
  off: "Location is switched off",
  approximate: "Only an approximate position",
  refused: "Location permission was refused",
};

export function GpsPanel({ position }: { position: PositionState }) {
  const { units } = useSettings().settings;
  return (
    <Text variant="bodyLarge" style={styles.words}>
      {position.state === "fixed"
        ? `GPS fix, ${formatAccuracy(position.fix.accuracyM, units)}\n${formatCoordinates(position.fix)}`
        : WITHOUT_FIX[position.state]}
    </Text>
  );
}

export function PinHeightPanel() {
  const { units } = useSettings().settings;
  const { pinHeightM, remember } = useAimingMemory();
  const [text, setText] = useState(writePinHeight(pinHeightM, units));
  function onText(typed: string) {
    setText(typed);
    remember({ pinHeightM: readPinHeight(typed, units).metres });
  }
  const step = (steps: number) => onText(stepPinHeight(text, steps, units));
  return (
    <View style={styles.row}>
      <StepButton icon="minus" label="Lower pin" onPress={() => step(-1)} />
      <View style={styles.fill}>
        <TextField
          dense
          label={`Pin height (${units})`}
          inputMode="decimal"
          returnKeyType="done"
          selectTextOnFocus
          value={text}
          problem={readPinHeight(text, units).problem}
          onChangeText={onText}
        />
      </View>
      <StepButton icon="plus" label="Raise pin" onPress={() => step(1)} />
    </View>
  );
}

export function ZoomPanel({ zoom, zoomIn, zoomOut }: CameraZoom) {
  return (
    <View style={styles.row}>
      <StepButton
        icon="magnify-minus-outline"
        label="Zoom out"
        disabled={zoom === 0}
        onPress={zoomOut}
      />
      <Text variant="bodyLarge" style={[styles.fill, styles.words]}>
        Or pinch the view
      </Text>
      <StepButton
        icon="magnify-plus-outline"
        label="Zoom in"
        disabled={zoom === 1}
        onPress={zoomIn}
      />
    </View>
  );
}

function StepButton(props: IconButtonProps) {
  const { colors } = useAppTheme();
  return (
    <IconButton
      repeatable
      color={colors.onPrimaryContainer}
      style={[styles.step, { backgroundColor: colors.primaryContainer }]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 8 },
  fill: { flex: 1 },
  words: { textAlign: "center" },
  step: { width: 56 },
});

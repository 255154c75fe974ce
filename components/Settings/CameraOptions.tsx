import { StyleSheet, View } from "react-native";
import { useSettings } from "../../providers/SettingsProvider";
import {
  ALIGN_TOLERANCE_DEG,
  AR_LINE_THICKNESS_PX,
  AR_PIN_SIZE,
} from "../../types/settings";
import { StepperRow } from "../form/StepperRow";

/** Shown in Settings and in the camera's menu. */
export function CameraOptions() {
  const { settings, changeSettings } = useSettings();
  return (
    <View style={styles.options}>
      <StepperRow
        label="Line thickness"
        value={settings.arLineThicknessPx}
        unit=" px"
        range={AR_LINE_THICKNESS_PX}
        step={1}
        onChange={(arLineThicknessPx) => changeSettings({ arLineThicknessPx })}
      />
      <StepperRow
        label="Pin size"
        value={settings.arPinSize}
        unit=" px"
        range={AR_PIN_SIZE}
        step={8}
        onChange={(arPinSize) => changeSettings({ arPinSize })}
      />
      <StepperRow
        label="Guidance tolerance"
        value={settings.alignToleranceDeg}
        unit="°"
        range={ALIGN_TOLERANCE_DEG}
        step={0.5}
        onChange={(alignToleranceDeg) => changeSettings({ alignToleranceDeg })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: 8 },
});

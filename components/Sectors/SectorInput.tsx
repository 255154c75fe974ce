import { useImperativeHandle, useState, type Ref } from "react";
import {
  StyleSheet,
  TextInput,
  View,
  type TextInputInstance,
} from "react-native";
import { Text } from "react-native-paper";
import { useDraftField } from "../../hooks/editor/useDraftField";
import { useEditor } from "../../providers/EditorProvider";
import { useSettings } from "../../providers/SettingsProvider";
import { FONTS, RADIUS, TOUCH_SIZE, useAppTheme } from "../ui/theme";
import type { AimCell } from "../../utils/editing/sectorAim";

const FIELD_NAMES = {
  azimuthDeg: "azimuth",
  beamwidthDeg: "beamwidth",
  lineLengthM: "length",
};

export const cellName = ({ label, field }: AimCell) =>
  `${label} ${FIELD_NAMES[field]}`;

type SectorInputProps = {
  cell: AimCell;
  ref: Ref<TextInputInstance>;
  onNext: () => void;
};

export function SectorInput({ cell, ref, onNext }: SectorInputProps) {
  const editor = useEditor();
  const { colors, dark } = useAppTheme();
  const { units } = useSettings().settings;
  const {
    ref: input,
    value,
    problem,
    onChangeText,
    onBlur,
  } = useDraftField(`${cell.label}.${cell.field}`);
  useImperativeHandle(ref, () => input.current!);
  const [isFocused, setFocused] = useState(false);
  const borderColor = problem
    ? colors.error
    : isFocused
      ? colors.primary
      : colors.outline;
  const unit = cell.field === "lineLengthM" ? ` ${units}` : "°";

  return (
    <View style={styles.box}>
      <TextInput
        ref={input}
        aria-label={cellName(cell)}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => {
          setFocused(true);
          editor.noteFocus(cell);
          editor.selectSector(cell.label);
        }}
        onBlur={() => {
          onBlur();
          setFocused(false);
        }}
        onSubmitEditing={onNext}
        submitBehavior="submit"
        inputMode="decimal"
        keyboardAppearance={dark ? "dark" : "light"}
        autoCorrect={false}
        disableFullscreenUI
        selectTextOnFocus
        maxFontSizeMultiplier={1.2}
        style={[
          styles.input,
          {
            color: colors.onSurface,
            borderColor,
            paddingRight: unit === "°" ? 14 : 22,
          },
          (isFocused || problem !== undefined) && styles.marked,
        ]}
      />
      <Text
        aria-hidden
        maxFontSizeMultiplier={1.2}
        style={[styles.unit, { color: colors.onSurfaceVariant }]}
      >
        {unit}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flex: 1, justifyContent: "center" },
  input: {
    width: "100%",
    height: TOUCH_SIZE,
    paddingLeft: 0,
    borderWidth: 1,
    borderRadius: RADIUS.control,
    outlineStyle: "solid",
    outlineWidth: 0,
    fontFamily: FONTS.medium,
    fontSize: 17,
    textAlign: "right",
  },
  marked: { borderWidth: 2 },
  unit: { position: "absolute", right: 7, fontSize: 15, pointerEvents: "none" },
});

import { clamp } from "es-toolkit";
import { useImperativeHandle, useState, type Ref } from "react";
import {
  StyleSheet,
  TextInput,
  useWindowDimensions,
  View,
  type TextInputInstance,
} from "react-native";
import { Text } from "react-native-paper";
import { useDraftField } from "../../hooks/editor/useDraftField";
import { useEditor } from "../../providers/EditorProvider";
import { useSettings } from "../../providers/SettingsProvider";
import { FONTS, RADIUS, TOUCH_SIZE, useAppTheme } from "../ui/theme";
import type { AimCell } from "../../utils/editing/sectorAim";
import { COLUMNS, useColumnWidth } from "./columns";

const FONT_SIZE = { least: 10, usual: 17, mostScale: 1.2 };
/** Of a figure in Roboto Medium, in ems. */
const FIGURE_WIDTH = 0.58;
const BORDERS = 6;

export const cellName = ({ label, field }: AimCell) =>
  `${label} ${COLUMNS[field].name}`;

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
  const paddingRight = unit === "°" ? 12 : 20;
  // The figures shrink to fit, since 2000 cut to 200 would be believed.
  const room = useColumnWidth(cell.field) - paddingRight - BORDERS;
  const scale = Math.min(useWindowDimensions().fontScale, FONT_SIZE.mostScale);
  const ems = FIGURE_WIDTH * (value.length - (value.includes(".") ? 0.5 : 0));
  const fontSize = clamp(room / ems, FONT_SIZE.least, FONT_SIZE.usual * scale);

  return (
    <View style={[styles.box, { flex: COLUMNS[cell.field].share }]}>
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
        allowFontScaling={false}
        style={[
          styles.input,
          {
            color: colors.onSurface,
            borderColor,
            paddingRight,
            fontSize,
          },
          (isFocused || problem !== undefined) && styles.marked,
        ]}
      />
      <Text
        aria-hidden
        allowFontScaling={false}
        style={[styles.unit, { color: colors.onSurfaceVariant }]}
      >
        {unit}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { justifyContent: "center" },
  input: {
    width: "100%",
    height: TOUCH_SIZE,
    paddingLeft: 0,
    borderWidth: 1,
    borderRadius: RADIUS.control,
    outlineStyle: "solid",
    outlineWidth: 0,
    fontFamily: FONTS.medium,

    textAlign: "right",
  },
  marked: { borderWidth: 2 },
  unit: { position: "absolute", right: 6, fontSize: 15, pointerEvents: "none" },
});

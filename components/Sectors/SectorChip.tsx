import { StyleSheet } from "react-native";
import { Text } from "react-native-paper";
import { useAppTheme } from "../ui/theme";
import type { SectorLabel } from "../../types/project";
import { CASING_COLOUR, SECTOR_COLOURS } from "../../utils/siteLook";
import { Touchable, type TouchableProps } from "../ui/Touchable";

type SectorChipProps = Omit<TouchableProps, "children"> & {
  sector: SectorLabel;
  text: string;
  selected?: boolean;
  /** Only outlined in the colour, so that the chosen one of a row stands out. */
  hollow?: boolean;
};

/** A button in a sector's colour. */
export function SectorChip({
  sector,
  text,
  selected = false,
  hollow = false,
  style,
  ...props
}: SectorChipProps) {
  const { colors } = useAppTheme();
  const colour = SECTOR_COLOURS[sector];
  return (
    <Touchable
      accessibilityState={{ selected }}
      style={[
        styles.chip,
        {
          backgroundColor: hollow ? colors.surface : colour,
          borderColor: selected ? colors.onSurface : colour,
        },
        selected && styles.selected,
        style,
      ]}
      {...props}
    >
      <Text
        variant="titleMedium"
        maxFontSizeMultiplier={1.2}
        style={[styles.text, hollow && { color: colors.onSurface }]}
      >
        {text}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: { borderWidth: 3 },
  // Parts the dark theme's white border from the light fill.
  selected: { boxShadow: `inset 0 0 0 2px ${CASING_COLOUR}` },
  text: { color: CASING_COLOUR, textAlign: "center", lineHeight: 19 },
});

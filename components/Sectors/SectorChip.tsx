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
};

/** A button in a sector's colour. */
export function SectorChip({
  sector,
  text,
  selected = false,
  style,
  ...props
}: SectorChipProps) {
  const { colors } = useAppTheme();
  const backgroundColor = SECTOR_COLOURS[sector];
  return (
    <Touchable
      accessibilityState={{ selected }}
      style={[
        styles.chip,
        {
          backgroundColor,
          borderColor: selected ? colors.onSurface : backgroundColor,
        },
        style,
      ]}
      {...props}
    >
      <Text
        variant="titleMedium"
        maxFontSizeMultiplier={1.2}
        style={styles.text}
      >
        {text}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: { borderWidth: 3 },
  text: { color: CASING_COLOUR, textAlign: "center", lineHeight: 19 },
});

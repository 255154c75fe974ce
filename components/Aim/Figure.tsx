import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { useReading } from "../../providers/aimingContext";
import { RADIUS, useAppTheme } from "../ui/theme";
import type { CompassReading } from "../../types/heading";
import { formatAzimuth } from "../../utils/geo/angles";

export const azimuthText = (degrees: number | null) =>
  degrees === null ? null : formatAzimuth(degrees);

type FigureProps = {
  caption: string;
  /** Null shows a dash. */
  value: (reading: CompassReading) => string | null;
  isWarning?: boolean;
};

/** One live value over its caption. Figures in a row share its width. */
export function Figure({ caption, value, isWarning = false }: FigureProps) {
  const { colors } = useAppTheme();
  const text = useReading(value);
  const ink = isWarning && { color: colors.onWarning };
  return (
    <View
      accessible
      role="group"
      aria-label={`${caption} ${text ?? "unknown"}`}
      style={[styles.figure, isWarning && { backgroundColor: colors.warning }]}
    >
      <Text variant="titleMedium" maxFontSizeMultiplier={1.2} style={ink}>
        {text ?? "–"}
      </Text>
      <Text
        variant="labelMedium"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.2}
        style={[{ color: colors.onSurfaceVariant }, ink]}
      >
        {caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: {
    flex: 1,
    alignItems: "center",
    paddingVertical: 2,
    borderRadius: RADIUS.control,
  },
});

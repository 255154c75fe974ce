import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { useShallow } from "zustand/react/shallow";
import { useAimingPosition, useReading } from "../../providers/aimingContext";
import { useSettings } from "../../providers/SettingsProvider";
import { RADIUS, useAppTheme } from "../ui/theme";
import { openSystemSettings } from "../../services/links";
import type { Aim } from "../../types/heading";
import { formatAzimuth } from "../../utils/geo/angles";
import { adviceFor } from "../../utils/heading/advice";
import { ActionButton } from "../ui/ActionButton";
import { Card } from "../ui/Card";
import { Icon } from "../ui/Icon";

const ARROWS = {
  left: "arrow-left-bold",
  right: "arrow-right-bold",
  none: "check-bold",
} as const;

const SETTINGS_LABELS = {
  refused: "Allow location in settings",
  approximate: "Precise location is off: open settings",
};

type GuidanceBannerProps = {
  aim: Aim;
  /** The size of the guidance's letters. */
  fontSize?: number;
};

/** Which way to turn, or why that cannot be said, and every warning in force. */
export function GuidanceBanner({ aim, fontSize = 28 }: GuidanceBannerProps) {
  const { colors } = useAppTheme();
  const { alignToleranceDeg } = useSettings().settings;
  const { state } = useAimingPosition();
  const hasLocation = state !== "refused" && state !== "off";
  const { title, turn, hint, caution } = useReading(
    useShallow((reading) => {
      const { cautions, ...advice } = adviceFor(
        reading,
        aim,
        alignToleranceDeg,
        hasLocation,
      );
      return { ...advice, caution: cautions.join("\n") };
    }),
  );

  const amber = { fill: colors.warning, ink: colors.onWarning };
  const green = { fill: colors.success, ink: colors.onSuccess };
  const plain = { fill: colors.surface, ink: colors.onSurface };
  const { fill, ink } = turn !== "none" ? plain : caution ? amber : green;
  const { target } = aim;
  const detail =
    turn && target && !caution
      ? `${target.name} at ${formatAzimuth(target.azimuthDeg)} true`
      : hint;

  return (
    <Card testID="guidance" style={[styles.banner, { backgroundColor: fill }]}>
      <View style={[styles.headline, turn === "right" && styles.reversed]}>
        {turn && (
          <Icon
            name={turn === "none" && caution ? "alert" : ARROWS[turn]}
            size={fontSize}
            color={ink}
          />
        )}
        <Text
          variant={turn ? "headlineMedium" : "titleMedium"}
          maxFontSizeMultiplier={1.2}
          style={[styles.title, { color: ink }, turn && { fontSize }]}
        >
          {title}
        </Text>
      </View>
      {detail && (
        <Text variant="labelLarge" style={[styles.line, { color: ink }]}>
          {detail}
        </Text>
      )}
      {caution !== "" && (
        <Text
          role="alert"
          aria-live="polite"
          variant="labelLarge"
          style={[
            styles.line,
            { backgroundColor: amber.fill, color: amber.ink },
          ]}
        >
          {caution}
        </Text>
      )}
      {(state === "refused" || state === "approximate") && (
        <ActionButton
          label={SETTINGS_LABELS[state]}
          style={styles.action}
          onPress={openSystemSettings}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: { minHeight: 72, justifyContent: "center", padding: 4 },
  headline: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    minHeight: 38,
  },
  reversed: { flexDirection: "row-reverse" },
  title: { flexShrink: 1, textAlign: "center" },
  line: {
    paddingHorizontal: 4,
    paddingVertical: 3,
    borderRadius: RADIUS.control,
    textAlign: "center",
  },
  action: { justifyContent: "center" },
});

import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { useShallow } from "zustand/react/shallow";
import {
  useAimingMemory,
  useAimingPosition,
  useReading,
} from "../../providers/aimingContext";
import { useSettings } from "../../providers/SettingsProvider";
import { RADIUS, useAppTheme } from "../ui/theme";
import { openSystemSettings } from "../../services/links";
import { toasts } from "../../services/toasts";
import type { Aim } from "../../types/heading";
import { adviceFor } from "../../utils/heading/advice";
import { describeCorrection } from "../../utils/heading/correction";
import { Card } from "../ui/Card";
import { Icon } from "../ui/Icon";
import { SmallButton } from "./SmallButton";

const ARROWS = {
  left: "arrow-left-bold",
  right: "arrow-right-bold",
  none: "check-bold",
} as const;

const LINE = { variant: "labelLarge", maxFontSizeMultiplier: 1.3 } as const;

type GuidanceBannerProps = {
  aim: Aim;
  /** The size of the guidance's letters. */
  fontSize?: number;
  /** Buttons on either side of the headline. */
  before?: ReactNode;
  after?: ReactNode;
};

/** Which way to turn, or why that cannot be said, with the target, the correction and every warning. */
export function GuidanceBanner({
  aim,
  fontSize = 28,
  before,
  after,
}: GuidanceBannerProps) {
  const { colors } = useAppTheme();
  const { alignToleranceDeg: toleranceDeg } = useSettings().settings;
  const { state } = useAimingPosition();
  const { correction, ended } = useAimingMemory();
  const hasLocation = state !== "refused" && state !== "off";
  const { title, turn, details, cautions } = useReading(
    useShallow((reading) => {
      const circumstances = { toleranceDeg, hasLocation, ended };
      const advice = adviceFor(reading, aim, circumstances);
      // As text, which is equal from one sample to the next.
      return {
        ...advice,
        details: advice.details.join("\n"),
        cautions: advice.cautions.join("\n"),
      };
    }),
  );
  const corrected = useReading(
    (reading) => correction && describeCorrection(correction, reading),
  );

  const amber = { backgroundColor: colors.warning, color: colors.onWarning };
  const green = { backgroundColor: colors.success, color: colors.onSuccess };
  const plain = { backgroundColor: colors.surface, color: colors.onSurface };
  const { backgroundColor, color } =
    turn !== "none" ? plain : cautions ? amber : green;
  const notes = [
    ...details.split("\n"),
    corrected,
    state === "approximate" && "Precise location is off",
  ].filter(Boolean);

  return (
    <Card testID="guidance" style={[styles.banner, { backgroundColor }]}>
      <View style={styles.row}>
        {before}
        <View style={[styles.headline, turn === "right" && styles.reversed]}>
          {turn && (
            <Icon
              name={turn === "none" && cautions ? "alert" : ARROWS[turn]}
              size={fontSize}
              color={color}
            />
          )}
          <Text
            variant={turn ? "headlineMedium" : "titleMedium"}
            numberOfLines={2}
            maxFontSizeMultiplier={1.2}
            style={[styles.title, { color }, turn && { fontSize }]}
          >
            {title}
          </Text>
        </View>
        {after}
      </View>
      <View style={styles.row}>
        <View style={styles.fill}>
          {notes.map((note, index) => (
            <Text key={index} {...LINE} style={[styles.line, { color }]}>
              {note}
            </Text>
          ))}
          {cautions !== "" && (
            <Text
              {...LINE}
              role="alert"
              aria-live="polite"
              style={[styles.line, amber]}
            >
              {cautions}
            </Text>
          )}
        </View>
        <BannerAction />
      </View>
    </Card>
  );
}

/** The one thing to do about what the banner says. */
function BannerAction() {
  const { state } = useAimingPosition();
  const { correction, ended, remember } = useAimingMemory();
  function clear() {
    remember({ correction: null, ended: null });
    if (!correction) return;
    toasts.tell("Correction cleared", {
      label: "Undo",
      onPress: () => remember((now) => (now.correction ? now : { correction })),
    });
  }
  if (correction || ended) {
    return (
      <SmallButton
        label={correction ? "Clear" : "Dismiss"}
        style={styles.action}
        onPress={clear}
      />
    );
  }
  return (
    (state === "refused" || state === "approximate") && (
      <SmallButton
        label="Open settings"
        style={styles.action}
        onPress={openSystemSettings}
      />
    )
  );
}

const styles = StyleSheet.create({
  banner: { minHeight: 68, justifyContent: "center", padding: 4 },
  row: { flexDirection: "row", alignItems: "center", gap: 4 },
  fill: { flex: 1 },
  headline: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
  },
  reversed: { flexDirection: "row-reverse" },
  title: { flexShrink: 1, textAlign: "center" },
  line: {
    padding: 2,
    borderRadius: RADIUS.control,
    lineHeight: 18,
    textAlign: "center",
  },
  action: { width: 60, marginTop: 2 },
});

import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { RADIUS, SHADOW, useAppTheme } from "./theme";
import { ActionButton } from "./ActionButton";
import { Icon, type IconName } from "./Icon";

export type NoticeProps = {
  icon: IconName;
  text: string;
  /** The cause, or what to do about it. */
  detail?: string | undefined;
  tone?: "warning" | "plain";
  action?: { label: string; onPress: () => void } | undefined;
};

/** A strip that stays for as long as what it says is true. */
export function Notice({
  icon,
  text,
  detail,
  tone = "plain",
  action,
}: NoticeProps) {
  const { colors } = useAppTheme();
  const [backgroundColor, color] =
    tone === "warning"
      ? [colors.warning, colors.onWarning]
      : [colors.surface, colors.onSurface];
  return (
    <View
      role="status"
      aria-live="polite"
      style={[
        styles.notice,
        { backgroundColor },
        !action && styles.untouchable,
      ]}
    >
      <View style={styles.message}>
        <Icon name={icon} size={18} color={color} />
        <Text variant="labelLarge" style={[styles.text, { color }]}>
          {text}
        </Text>
      </View>
      {detail && (
        <Text variant="bodySmall" style={{ color }}>
          {detail}
        </Text>
      )}
      {action && <ActionButton emphasis="main" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    gap: 6,
    padding: 8,
    borderRadius: RADIUS.control,
    boxShadow: SHADOW,
  },
  untouchable: { pointerEvents: "none" },
  message: { flexDirection: "row", alignItems: "center", gap: 8 },
  text: { flex: 1, fontSize: 13, lineHeight: 17 },
});

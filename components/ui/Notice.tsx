import { useEffect, useState } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { ActionButton } from "./ActionButton";
import { Icon, type IconName } from "./Icon";
import { useViewWidth } from "./Panel";
import { RADIUS, SHADOW, useAppTheme } from "./theme";

const READING_MS = 6000;

type NoticeProps = {
  icon: IconName;
  /** Short enough for one line on a small phone. */
  text: string;
  /** The cause, or what to do about it. */
  detail?: string | undefined;
  tone?: "warning" | "plain";
  action?: { label: string; onPress: () => void } | undefined;
};

/** Stays for as long as what it says is true. Once read it shrinks to its first line, and a tap opens it again. */
export const Notice = (props: NoticeProps) => (
  <Strip key={`${props.text} ${props.detail}`} {...props} />
);

function Strip({ icon, text, detail, tone = "plain", action }: NoticeProps) {
  const { colors } = useAppTheme();
  const hasMore = Boolean(detail ?? action);
  const [isOpen, setOpen] = useState(hasMore);
  useEffect(() => {
    if (!isOpen) return undefined;
    const timer = setTimeout(() => setOpen(false), READING_MS);
    return () => clearTimeout(timer);
  }, [isOpen]);

  const [backgroundColor, color] =
    tone === "warning"
      ? [colors.warning, colors.onWarning]
      : [colors.surface, colors.onSurface];
  const hasRoomForIcon = useViewWidth() >= 300;
  const line = (
    <>
      {hasRoomForIcon && <Icon name={icon} size={16} color={color} />}
      <Text
        variant="labelMedium"
        maxFontSizeMultiplier={1.2}
        style={[styles.text, { color }]}
      >
        {text}
      </Text>
    </>
  );
  return (
    <View
      role="status"
      aria-live="polite"
      style={[
        styles.notice,
        { backgroundColor },
        !action && (isOpen || !hasMore) && styles.untouchable,
      ]}
    >
      {hasMore && !isOpen ? (
        <Pressable
          role="button"
          aria-expanded={false}
          hitSlop={12}
          style={styles.line}
          onPress={() => setOpen(true)}
        >
          {line}
          <Icon name="chevron-down" size={14} color={color} />
        </Pressable>
      ) : (
        <View style={styles.line}>{line}</View>
      )}
      {isOpen && (
        <View style={styles.more}>
          {detail && (
            <Text
              variant="bodySmall"
              maxFontSizeMultiplier={1.2}
              style={{ color }}
            >
              {detail}
            </Text>
          )}
          {action && <ActionButton emphasis="main" {...action} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: RADIUS.control, boxShadow: SHADOW },
  untouchable: { pointerEvents: "none" },
  line: {
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    paddingHorizontal: 5,
    paddingVertical: 6,
  },
  text: { flexShrink: 1 },
  more: { gap: 6, paddingHorizontal: 6, paddingBottom: 6 },
});

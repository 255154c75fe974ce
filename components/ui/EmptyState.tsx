import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { Text } from "react-native-paper";
import { useAppTheme } from "./theme";
import { Icon, type IconName } from "./Icon";

type EmptyStateProps = {
  icon: IconName;
  title: string;
  text: string;
  /** What to do next. */
  children?: ReactNode;
};

export function EmptyState({ icon, title, text, children }: EmptyStateProps) {
  const { colors } = useAppTheme();
  return (
    <ScrollView
      style={{ backgroundColor: colors.background }}
      contentContainerStyle={styles.content}
    >
      <Icon name={icon} size={48} color={colors.primary} />
      <Text role="heading" variant="titleLarge" style={styles.text}>
        {title}
      </Text>
      <Text
        variant="bodyLarge"
        style={[
          styles.text,
          styles.explanation,
          { color: colors.onSurfaceVariant },
        ]}
      >
        {text}
      </Text>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    padding: 20,
  },
  text: { maxWidth: 440, textAlign: "center" },
  explanation: { marginBottom: 8 },
});

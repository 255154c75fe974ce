import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { useBackButton } from "../../hooks/device/useBackButton";
import { useEditor } from "../../providers/EditorProvider";
import { toasts } from "../../services/toasts";
import { useAppTheme } from "../ui/theme";
import { ActionButton, type ActionButtonProps } from "../ui/ActionButton";
import { Card } from "../ui/Card";
import { IconButton } from "../ui/IconButton";

type CalloutCardProps = {
  title: string;
  detail: string;
  actions?: (ActionButtonProps | null)[];
};

/** The card that describes a place on the map. */
export function CalloutCard({ title, detail, actions = [] }: CalloutCardProps) {
  const editor = useEditor();
  const { colors } = useAppTheme();
  const close = () => editor.showCallout(null);
  useBackButton(true, close);
  // A toast with a button would lie over the card.
  useEffect(() => toasts.withdrawAction(), []);
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <View role="status" aria-live="polite" style={styles.words}>
          <Text variant="titleSmall" numberOfLines={2}>
            {title}
          </Text>
          <Text
            variant="bodyMedium"
            numberOfLines={4}
            style={{ color: colors.onSurfaceVariant }}
          >
            {/* A hemisphere stays with its number. */}
            {detail.replace(/° (?=[NSEW])/g, "°\u00a0")}
          </Text>
        </View>
        <IconButton icon="close" label="Close" onPress={close} />
      </View>
      <View style={styles.buttons}>
        {actions.map(
          (action) =>
            action && (
              <ActionButton
                key={action.label}
                {...action}
                style={styles.button}
              />
            ),
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 2, paddingBottom: 4 },
  row: { flexDirection: "row", alignItems: "center" },
  words: { flex: 1, paddingLeft: 12, paddingVertical: 4 },
  button: { flex: 1, paddingHorizontal: 6 },
  buttons: {
    flexDirection: "row",
    gap: 6,
    paddingHorizontal: 8,
    paddingBottom: 4,
  },
});

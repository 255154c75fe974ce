import { useEffect, type ReactNode } from "react";
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";
import { Modal, Portal, Text } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { create } from "zustand";
import { ActionButton, type ActionButtonProps } from "./ActionButton";
import { useCardStyle } from "./Card";

const MAX_WIDTH = 520;
const MARGIN = 16;

const useOpenDialogs = create(() => 0);

/** Paper's dialogs leave the screen behind them open to screen readers, except on iOS. */
export const useAnyDialogOpen = () => useOpenDialogs((count) => count > 0);

type DialogProps = {
  title: string;
  text?: string;
  actions: ActionButtonProps[];
  /** Without it, only an action closes the dialog. */
  onDismiss?: () => void;
  children?: ReactNode;
};

/** Open for as long as it is mounted. Its children are drawn at the root, outside an editor's context. */
export function Dialog({
  title,
  text,
  actions,
  onDismiss,
  children,
}: DialogProps) {
  const cardStyle = useCardStyle();
  const { left, right } = useSafeAreaInsets();
  const room = useWindowDimensions().width - 2 * Math.max(MARGIN, left, right);
  // On iOS, Paper would give `width` to one layer of the card and `maxWidth` to another.
  const width = Math.min(room, MAX_WIDTH);
  useEffect(() => {
    useOpenDialogs.setState((count) => count + 1);
    return () => useOpenDialogs.setState((count) => count - 1);
  }, []);

  return (
    <Portal>
      <Modal
        visible
        overlayAccessibilityLabel="Dismiss"
        {...(onDismiss ? { onDismiss } : { dismissable: false })}
        style={styles.frame}
        contentContainerStyle={[cardStyle, styles.card, { width }]}
      >
        <ScrollView
          role="dialog"
          aria-modal
          aria-label={title}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <Text role="heading" variant="titleLarge">
            {title}
          </Text>
          {text && <Text variant="bodyLarge">{text}</Text>}
          {children}
          <View style={styles.actions}>
            {actions.map((action) => (
              <ActionButton key={action.label} {...action} />
            ))}
          </View>
        </ScrollView>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: "center", paddingVertical: 8 },
  card: { flexShrink: 1 },
  content: { gap: 12, padding: 20, paddingBottom: 16 },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    gap: 4,
  },
});

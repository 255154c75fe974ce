import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { useTypingIn } from "../../hooks/editor/useTypingIn";
import { usePanelFolded } from "../../hooks/editor/usePanelFolded";
import { useEditor } from "../../providers/EditorProvider";
import { TOUCH_SIZE } from "../ui/theme";
import { IDLE } from "../../utils/editing/modeFor";
import { ActionButton } from "../ui/ActionButton";

type ToolPanelProps = {
  /** What the next tap on the map will do, or what the selected item is. */
  hint: ReactNode;
  /** Before the way out, and there even when the panel is folded. */
  action?: ReactNode;
  children?: ReactNode;
};

/** The frame that every tool has in the panel. */
export function ToolPanel({ hint, action, children }: ToolPanelProps) {
  const editor = useEditor();
  const folded = usePanelFolded();
  const isTyping = useTypingIn() === "toolField";
  return (
    <View style={styles.tool}>
      {!isTyping && (
        <View style={styles.heading}>
          <Text
            role="status"
            aria-live="polite"
            variant="titleSmall"
            style={styles.hint}
          >
            {hint}
          </Text>
          {action}
          <ActionButton
            label="Done"
            emphasis="tonal"
            onPress={() => editor.switchTool(IDLE)}
          />
        </View>
      )}
      {!folded && children}
    </View>
  );
}

const styles = StyleSheet.create({
  tool: { gap: 6, paddingTop: 6 },
  heading: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    minHeight: TOUCH_SIZE,
  },
  hint: { flex: 1, paddingLeft: 2 },
});

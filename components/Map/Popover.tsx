import { useEffect, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useBackButton } from "../../hooks/device/useBackButton";
import { useMapEvent } from "../../hooks/map/useMapBridge";
import { useEditor } from "../../providers/EditorProvider";
import { RADIUS } from "../ui/theme";
import { toasts } from "../../services/toasts";
import { Card } from "../ui/Card";
import { CuedScrollView } from "../ui/CuedScrollView";
import { COLUMN_WIDTH } from "./MapLayout";

/** A card under the search field. A tap on the map, or Android's Back, closes it and does nothing else. */
export function Popover({
  onClose,
  children,
}: {
  onClose: () => void;
  children: ReactNode;
}) {
  useBackButton(true, onClose);
  useMapEvent("mapTap", onClose);
  const { notePopover } = useEditor();
  useEffect(() => {
    notePopover(true);
    return () => notePopover(false);
  }, [notePopover]);
  // A toast shows in the same place, and one with a button would take the taps.
  useEffect(() => toasts.withdrawAction(), []);
  return (
    <View style={styles.area}>
      <Card style={styles.card}>
        <CuedScrollView contentContainerStyle={styles.content}>
          {children}
        </CuedScrollView>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    ...StyleSheet.absoluteFill,

    right: COLUMN_WIDTH,
    pointerEvents: "box-none",
  },
  card: { flexShrink: 1, borderRadius: RADIUS.control },
  content: { padding: 6 },
});

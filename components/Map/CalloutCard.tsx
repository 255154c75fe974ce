import { useEffect } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Text } from "react-native-paper";
import { useBackButton } from "../../hooks/device/useBackButton";
import { useLandscape } from "../../hooks/device/useDevice";
import { usePanelFolded } from "../../hooks/editor/usePanelFolded";
import { useEditor } from "../../providers/EditorProvider";
import { toasts } from "../../services/toasts";
import { withUnbrokenUnits } from "../../utils/geo/units";
import { TOUCH_SIZE, useAppTheme } from "../ui/theme";
import { ActionButton, type ActionButtonProps } from "../ui/ActionButton";
import { Card } from "../ui/Card";
import { IconButton } from "../ui/IconButton";
import { useViewWidth } from "../ui/Panel";

type CalloutCardProps = {
  title: string;
  detail?: string | undefined;
  actions?: ActionButtonProps[];
};

/** Beside the close button, a narrower map would leave two words to a line. */
const NARROW_MAP = 320;
/** An open panel leaves too little of a shorter screen for a card of four lines and a button. */
const SHORT_SCREEN = { portrait: 620, landscape: 350 };

/** Whether a tall card would leave none of the map. */
export function useSmallMap() {
  const { height } = useWindowDimensions();
  const isLandscape = useLandscape();
  const isFolded = usePanelFolded();
  return isLandscape
    ? height < SHORT_SCREEN.landscape
    : height < SHORT_SCREEN.portrait && !isFolded;
}

/** The card that describes a place on the map. */
export function CalloutCard({ title, detail, actions = [] }: CalloutCardProps) {
  const editor = useEditor();
  const { colors } = useAppTheme();
  const isNarrow = useViewWidth() < NARROW_MAP;
  const close = () => editor.showCallout(null);
  useBackButton(true, close);
  // A toast with a button would lie over the card.
  useEffect(() => toasts.withdrawAction(), []);
  return (
    <Card style={styles.card}>
      <View
        role="status"
        aria-live="polite"
        style={[styles.words, !isNarrow && styles.besideClose]}
      >
        <View style={isNarrow && [styles.besideClose, styles.titleRow]}>
          <Text variant="titleSmall" numberOfLines={2}>
            {withUnbrokenUnits(title)}
          </Text>
        </View>
        {detail && (
          <Text variant="bodyMedium" style={{ color: colors.onSurfaceVariant }}>
            {withUnbrokenUnits(detail)}
          </Text>
        )}
      </View>
      <IconButton
        icon="close"
        label="Close"
        style={styles.close}
        onPress={close}
      />
      <View style={styles.buttons}>
        {actions.map((action) => (
          <ActionButton key={action.label} {...action} style={styles.button} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: 2 },
  words: {
    minHeight: TOUCH_SIZE,
    justifyContent: "center",
    paddingLeft: 10,
    paddingRight: 4,
    paddingVertical: 4,
  },
  besideClose: { marginRight: TOUCH_SIZE - 8 },
  titleRow: { minHeight: 28, justifyContent: "center" },
  close: { position: "absolute", top: 0, right: 0 },
  buttons: { flexDirection: "row", gap: 6, paddingHorizontal: 8 },
  button: { flex: 1, marginBottom: 6, paddingHorizontal: 6 },
});

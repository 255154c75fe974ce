import { StyleSheet, View } from "react-native";
import { Text, ThemeProvider } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, { type ToastConfigParams } from "react-native-toast-message";
import { useLandscape } from "../../hooks/device/useDevice";
import {
  RADIUS,
  SHADOW,
  TOUCH_SIZE,
  useAppTheme,
  type AppTheme,
} from "../ui/theme";
import type { ToastAction } from "../../services/toasts";
import { useToastOffset } from "../../providers/toastOffset";
import { usePanelWidth } from "../ui/Panel";
import { Touchable } from "../ui/Touchable";

/** Below the top row of buttons, and between the map's two columns of them. */
const CLEARANCE = TOUCH_SIZE + 16;

/** On Android a slide would run in JavaScript, during the edit that the toast reports. */
const AT_ONCE = { type: "timing", duration: 0 } as const;

type MessageProps = ToastConfigParams<{ action?: ToastAction } | undefined>;

function Message({ type, text1, props, hide }: MessageProps) {
  const { colors } = useAppTheme();
  const [backgroundColor, color] =
    type === "error"
      ? [colors.error, colors.onError]
      : [colors.inverseSurface, colors.inverseOnSurface];
  const action = props?.action;
  return (
    <View
      role="alert"
      aria-live="assertive"
      style={[styles.toast, { backgroundColor }, !action && styles.untouchable]}
    >
      <Text variant="labelLarge" style={[styles.text, { color }]}>
        {text1}
      </Text>
      {action && (
        <Touchable
          style={styles.action}
          onPress={() => {
            hide();
            action.onPress();
          }}
        >
          <Text variant="titleSmall" style={{ color: colors.inversePrimary }}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const renderMessage = (toast: MessageProps) =>
  toast.isVisible ? <Message {...toast} /> : null;
const MESSAGES = { info: renderMessage, error: renderMessage };

/** Outside Paper's provider, so that a toast shows above a dialog. */
export function ToastHost({ theme }: { theme: AppTheme }) {
  const { top, left, right } = useSafeAreaInsets();
  const isLandscape = useLandscape();
  const besidePanel = { right: usePanelWidth() + right + 8 };
  return (
    <ThemeProvider theme={theme}>
      <View
        style={[
          styles.area,
          { top: top + useToastOffset(), left: left + CLEARANCE },
          isLandscape && besidePanel,
        ]}
      >
        <Toast
          type="info"
          config={MESSAGES}
          topOffset={CLEARANCE}
          animationConfig={AT_ONCE}
        />
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  area: {
    position: "absolute",
    right: CLEARANCE,
    bottom: 0,
    pointerEvents: "box-none",
  },

  toast: {
    flexDirection: "row",
    alignItems: "center",
    maxWidth: "100%",
    minHeight: TOUCH_SIZE,
    borderRadius: RADIUS.control,
    boxShadow: SHADOW,
  },
  untouchable: { pointerEvents: "none" },
  text: {
    flexShrink: 1,
    minWidth: 0,
    paddingHorizontal: 12,
    paddingVertical: 8,
  },
  action: { paddingRight: 14, paddingLeft: 6 },
});

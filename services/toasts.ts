import Toast from "react-native-toast-message";

export interface ToastAction {
  label: string;
  onPress: () => void;
}

/** Hides one toast, unless another has taken its place. */
export type WithdrawToast = () => void;

const BRIEF_MS = 3500;
const LONG_MS = 8000;

let latest: { action: ToastAction | undefined } | null = null;

function show(
  type: "info" | "error",
  text: string,
  action?: ToastAction,
): WithdrawToast {
  const props = (latest = { action });
  const visibilityTime = action || type === "error" ? LONG_MS : BRIEF_MS;
  Toast.show({ type, text1: text, props, visibilityTime });
  return () => {
    if (latest === props) Toast.hide();
  };
}

export const toasts = {
  tell: (text: string, action?: ToastAction) => show("info", text, action),
  warn: (text: string) => show("error", text),
  /** Hides the toast if it has a button, which would take the taps meant for what lies under it. */
  withdrawAction() {
    if (latest?.action) Toast.hide();
  },
};

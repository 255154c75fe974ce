import Toast from "react-native-toast-message";

export interface ToastAction {
  label: string;
  onPress: () => void;
}

const BRIEF_MS = 3500;
const LONG_MS = 8000;

let offersAction = false;

function show(type: "info" | "error", text: string, action?: ToastAction) {
  offersAction = action !== undefined;
  const visibilityTime = action || type === "error" ? LONG_MS : BRIEF_MS;
  Toast.show({ type, text1: text, props: { action }, visibilityTime });
}

export const toasts = {
  tell: (text: string, action?: ToastAction) => show("info", text, action),
  warn: (text: string) => show("error", text),
  /** Hides the toast if it has a button, once that button would no longer do what it says. */
  withdrawAction() {
    if (offersAction) Toast.hide();
  },
};

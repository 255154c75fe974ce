import { openSettings, openURL } from "expo-linking";
import { Platform } from "react-native";
import { toasts } from "./toasts";

/** Opens a web page in the system browser. Other schemes could start other apps, so they are dropped. */
export function openWebPage(url: string) {
  if (!url.startsWith("https://")) return;
  if (Platform.OS === "web") window.open(url, "_blank", "noopener");
  else openURL(url).catch(() => toasts.warn("No browser could open the link"));
}

export function openSystemSettings() {
  if (Platform.OS === "web")
    toasts.tell("Allow it in your browser’s settings for this site");
  else void openSettings();
}

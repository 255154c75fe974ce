import { AppState, Platform, type AppStateStatus } from "react-native";

const DIALOG_MS = 10;

export function reportAppState(state: AppStateStatus) {
  for (const [event, listener] of jest.mocked(AppState.addEventListener).mock
    .calls) {
    if (event === "change") listener(state);
  }
}

/** A dialog of the system's takes the app out of the foreground until it is answered. */
export async function pauseForSystemDialog() {
  reportAppState(Platform.OS === "ios" ? "inactive" : "background");
  await new Promise((answered) => setTimeout(answered, DIALOG_MS));
  reportAppState("active");
}

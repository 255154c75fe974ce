import {
  act,
  fireEvent,
  renderRouter,
  screen,
} from "expo-router/testing-library";
import { AppState, DeviceEventEmitter, Dimensions } from "react-native";
import type { FromPage, MessageOf, ToPage } from "../../../types/mapMessages";
import type { Overlays } from "../../../types/overlays";
import type { Project } from "../../../types/project";
import { restartApp } from "../../support/appLife";
import { phoneStore } from "../../doubles/phoneStore";
import { storedEntries } from "../../support/sampleSites";
import { reportNetwork } from "../../doubles/network";
import { reportAppState } from "../../doubles/appState";
import {
  announceKeyboard,
  focus,
  KEYBOARD_TENSES,
} from "../../doubles/textInput";
import { webView } from "../../doubles/webView";

// The whole app on Jest's iOS or Android preset, as its user and the phone handle it.

export const PORTRAIT = { width: 390, height: 844 };
export const LANDSCAPE = { width: 844, height: 390 };

/** Lets promises, and timers up to this long, run. */
export const wait = (milliseconds = 50) =>
  act(() => jest.advanceTimersByTimeAsync(milliseconds));

export const rotate = (size: typeof PORTRAIT) =>
  act(() => {
    const window = { ...size, scale: 2, fontScale: 1 };
    Dimensions.set({ window, screen: window });
  });

export async function press(name: string | RegExp, role = "button") {
  await fireEvent.press(await screen.findByRole(role, { name }));
  await wait();
}

export const field = (name: string) =>
  screen.getByLabelText(name, { includeHiddenElements: true });

/** Replaces a field's text key by key, and leaves the focus there. */
export async function type(name: string, text: string) {
  await act(focus.move(field(name)));
  for (let length = 0; length <= text.length; length++) {
    await fireEvent.changeText(field(name), text.slice(0, length));
  }
}

export async function search(text: string) {
  await fireEvent.changeText(field("Search"), text);
  await fireEvent(field("Search"), "submitEditing");
  await wait();
}

export async function keyboard(change: "Show" | "Hide", height?: number) {
  for (const tense of KEYBOARD_TENSES)
    await act(() => announceKeyboard(`${tense}${change}`, height));
  await wait();
}

/** Raises the keyboard for a field. iOS may tell of either first. */
export async function tapField(
  name: string,
  first: "focus" | "keyboard" = "focus",
) {
  const tellFocus = focus.move(screen.getByLabelText(name));
  if (first === "keyboard") await keyboard("Show");
  await act(tellFocus);
  if (first === "focus") await keyboard("Show");
}

export async function pressHardwareBack() {
  await act(() => DeviceEventEmitter.emit("hardwareBackPress"));
  await wait();
}

export async function setOnline(online: boolean) {
  await act(() => reportNetwork(online));
  await wait();
}

export async function setAppState(state: "active" | "background") {
  await act(() => reportAppState(state));
  await wait();
}

export const mapPage = {
  host: () => screen.getByTestId("map", { includeHiddenElements: true }),
  async says(message: FromPage) {
    await fireEvent(mapPage.host(), "message", {
      nativeEvent: { data: JSON.stringify(message) },
    });
    await wait();
  },
  async start() {
    await screen.findByTestId("map");
    await mapPage.says({ type: "ready" });
  },
  heard: <Type extends ToPage["type"]>(type: Type) =>
    webView.messages.filter(
      (message): message is MessageOf<Type> & ToPage => message.type === type,
    ),
  /** The last word on one group of overlays. */
  drawn: <Group extends keyof Overlays>(group: Group) =>
    mapPage.heard("setOverlays").findLast((message) => group in message)?.[
      group
    ],
};

async function launch() {
  await rotate(PORTRAIT);
  await renderRouter("./app");
  await wait();
}

/** A first launch, past the notice, with these projects already stored. */
export async function start(...projects: Project[]) {
  phoneStore.seed(projects.flatMap(storedEntries));
  await launch();
  await press("I understand");
}

export async function open(name: string) {
  await fireEvent.press(await screen.findByText(name));
  await mapPage.start();
  const handle = screen.queryByLabelText("Unfold panel");
  if (handle) await fireEvent.press(handle);
}

export async function startIn(project: Project, ...others: Project[]) {
  await start(project, ...others);
  await open(project.name);
}

/** The system kills the app, and the user starts it again. */
export async function restart() {
  await screen.unmount();
  jest.mocked(AppState.addEventListener).mockClear();
  restartApp();
  await launch();
}

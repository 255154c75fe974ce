import { render, screen } from "@testing-library/react-native";
import { CameraView } from "expo-camera";
import { createElement, type ReactNode } from "react";
import { Platform, TextInput, View, type ViewProps } from "react-native";
import { WebView } from "react-native-webview";
import { takeMoves } from "./nativeTree";

// Every phone test ends with this check, so it must be able to fail.

async function movesOf(child: ReactNode, before: ViewProps, after: ViewProps) {
  const tree = (props: ViewProps) => (
    <View {...props}>
      <View collapsable={false}>{child}</View>
    </View>
  );
  await render(tree(before));
  await screen.rerender(tree(after));
  return takeMoves();
}

const FOCUSED = <TextInput autoFocus aria-label="Name" />;

test.each([
  ["The focused field (Name)", FOCUSED],
  ["The map", <WebView key="map" testID="map" />],
  ["The camera", <CameraView key="camera" testID="camera" />],
  ["The navigator", createElement("RNSScreenStack")],
])("%s is seen to move", async (name, child) => {
  expect(await movesOf(child, {}, { "aria-hidden": true })).toEqual([
    `${name} is in a View that went from flattened to native`,
  ]);
});

test.each<[ViewProps, ViewProps, number]>([
  [{ style: { opacity: 0 } }, {}, 1],
  [{}, { style: { pointerEvents: "none" } }, 1],
  [{}, { style: { overflow: "hidden" } }, 1],
  [{}, { style: { transform: [{ scale: 2 }] } }, 1],
  [{}, { style: { elevation: 2 } }, Platform.OS === "android" ? 1 : 0],
  [{}, { style: { backgroundColor: "red", pointerEvents: "box-none" } }, 0],
  [{ collapsable: false }, { collapsable: false, "aria-hidden": true }, 0],
  [
    { collapsable: false },
    { collapsable: false, style: { display: "none" } },
    Platform.OS === "ios" ? 1 : 0,
  ],
])("from %j to %j is %i moves", async (before, after, count) => {
  expect(await movesOf(FOCUSED, before, after)).toHaveLength(count);
});

test("a field without the focus may move", async () => {
  expect(await movesOf(<TextInput />, {}, { accessible: true })).toEqual([]);
});

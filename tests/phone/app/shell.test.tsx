import { onlineManager } from "@tanstack/react-query";
import { act, screen } from "expo-router/testing-library";
import { StyleSheet } from "react-native";
import { reportNetwork } from "../../doubles/network";
import { sampleProject } from "../../support/sampleSites";
import {
  LANDSCAPE,
  press,
  rotate,
  setOnline,
  startIn,
  type,
} from "../support/phone";

test("a dialog's layers share one width, and a drag across a screen never leaves it", async () => {
  await startIn(sampleProject());
  await press("Camera");
  const screens = screen.container.queryAll(({ type }) => type === "RNSScreen");
  expect(screens.length).toBeGreaterThanOrEqual(4);
  for (const { props } of screens.slice(-2))
    expect(String(props.fullScreenSwipeEnabled)).toBe("false");
  await press("Back");

  await type("S1 azimuth", "33");
  await press("Back");
  // On iOS, Paper's Surface is two views, of which only the outer takes a width.
  const outerWidth = () =>
    StyleSheet.flatten(screen.getAllByTestId(/^modal-surface/)[0]?.props.style)
      .width;
  expect(outerWidth()).toBe(358);
  await rotate(LANDSCAPE);
  expect(outerWidth()).toBe(520);
});

test("a private APN or VPN is not offline", async () => {
  await startIn(sampleProject());
  await setOnline(false);
  expect(onlineManager.isOnline()).toBe(false);
  await act(() => reportNetwork(true, false));
  expect(onlineManager.isOnline()).toBe(true);
});

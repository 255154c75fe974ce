import { focusManager, onlineManager } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";
import { useWindowDimensions } from "react-native";

export const useOnline = () =>
  useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());

export const useForeground = () =>
  useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());

export function useLandscape() {
  const { width, height } = useWindowDimensions();
  return width > height;
}

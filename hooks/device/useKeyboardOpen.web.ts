import { useState } from "react";
import { useWindowDimensions } from "react-native";

const LEAST_KEYBOARD_HEIGHT = 150;

/** A browser has no keyboard events: it takes height from the page and leaves the width. */
export function useKeyboardOpen(): boolean {
  const { width, height } = useWindowDimensions();
  const [full, setFull] = useState({ width, height });
  if (width !== full.width || height > full.height) setFull({ width, height });
  return width === full.width && full.height - height >= LEAST_KEYBOARD_HEIGHT;
}

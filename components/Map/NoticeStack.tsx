import { useIsFocused } from "expo-router";
import { useEffect, useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useToastOffset } from "../../providers/toastOffset";
import { CONTROL_GAP, Cover } from "./MapLayout";

/** Holds the map's notices, and keeps toasts  off them. */
export function NoticeStack({ children }: { children: ReactNode }) {
  const [height, setHeight] = useState(0);
  const offset = height > 0 ? height + CONTROL_GAP : 0;
  const isInFront = useIsFocused();
  useEffect(() => {
    useToastOffset.setState(isInFront ? offset : 0);
    return () => useToastOffset.setState(0);
  }, [offset, isInFront]);

  return (
    <Cover
      style={[styles.stack, height > 0 && styles.spaced]}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      {children}
    </Cover>
  );
}

const styles = StyleSheet.create({
  spaced: { marginBottom: CONTROL_GAP },
  stack: {
    alignSelf: "flex-start",
    maxWidth: "100%",
    alignItems: "flex-start",
    gap: 4,
    pointerEvents: "box-none",
  },
});

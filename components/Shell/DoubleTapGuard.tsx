import { useEffect, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { useTapWatch } from "../../hooks/device/useTapWatch";
import { tapGuard } from "../../services/tapGuard";
import { DOUBLE_TAP_MS, DOUBLE_TAP_REACH } from "../../utils/doubleTap";

const TICK_MS = 50;

/** Makes every double tap one tap, whatever the first puts under the finger. A `repeatable` control opts out. */
export function DoubleTapGuard({ children }: { children: ReactNode }) {
  return (
    <View collapsable={false} style={styles.fill} {...useTapWatch()}>
      {children}
      <TapCover />
    </View>
  );
}

/** The map and text fields take touches without asking JavaScript, so only a view on top keeps one from them. */
function TapCover() {
  const place = useStore(tapGuard.covered);
  useEffect(() => {
    if (!place) return undefined;
    // Counted in ticks, so that a slow render cannot use up the time while the second tap waits behind it.
    let ticksLeft = DOUBLE_TAP_MS / TICK_MS;
    const timer = setInterval(
      () => --ticksLeft === 0 && tapGuard.cover(null),
      TICK_MS,
    );
    return () => clearInterval(timer);
  }, [place]);
  useEffect(() => tapGuard.allowRepeat, []);
  if (!place) return null;
  return (
    <View
      testID="tap-cover"
      collapsable={false}
      style={[
        styles.cover,
        { left: place.x - DOUBLE_TAP_REACH, top: place.y - DOUBLE_TAP_REACH },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: "hidden" },
  cover: {
    position: "absolute",
    width: 2 * DOUBLE_TAP_REACH,
    height: 2 * DOUBLE_TAP_REACH,
  },
});

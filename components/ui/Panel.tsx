import { clamp } from "es-toolkit";
import type { ReactNode } from "react";
import { Pressable, StyleSheet, useWindowDimensions, View } from "react-native";
import { GestureDetector, usePanGesture } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useLandscape } from "../../hooks/device/useDevice";
import { SHADOW, useAppTheme } from "./theme";

const SWIPE_DISTANCE = 12;
const HANDLE_HEIGHT = 28;
/** The least is what the seven tools need. */
const SIDE_WIDTH = { least: 316, most: 372, share: 0.52 };

/** Without the phone's inset beside it. */
export function usePanelWidth() {
  const { width } = useWindowDimensions();
  const { right } = useSafeAreaInsets();
  const { least, most, share } = SIDE_WIDTH;
  return useLandscape() ? clamp(share * width - right, least, most) : width;
}

/** What the panel leaves for the map or the camera. */
export function useViewWidth() {
  const { width } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const panelWidth = usePanelWidth();
  return useLandscape() ? width - left - right - panelWidth : width;
}

/** The height that a sheet can give its children. */
export const useSheetRoom = () =>
  useWindowDimensions().height / 2 - useSafeAreaInsets().bottom - HANDLE_HEIGHT;

export interface Fold {
  folded: boolean;
  onChange(folded: boolean): void;
}

/** Lays out a view and its `Panel`, so that the view ends where the panel begins. */
export function PanelLayout({ children }: { children: ReactNode }) {
  return (
    <View style={[styles.layout, useLandscape() && styles.sideBySide]}>
      {children}
    </View>
  );
}

type PanelProps = {
  fold?: Fold | undefined;
  hidden?: boolean;
  children: ReactNode;
};

/** A bottom sheet in portrait and a side panel in landscape. Only the sheet can fold. */
export function Panel({ fold, hidden = false, children }: PanelProps) {
  const { colors } = useAppTheme();
  const { top, right, bottom } = useSafeAreaInsets();
  const width = usePanelWidth();
  const isLandscape = useLandscape();
  return (
    <View
      style={[
        styles.panel,
        { backgroundColor: colors.surface, paddingBottom: bottom },
        isLandscape
          ? { width: width + right, paddingTop: top + 4, paddingRight: right }
          : styles.sheet,
        hidden && styles.hidden,
      ]}
    >
      {fold && !isLandscape && <FoldHandle {...fold} />}
      {children}
    </View>
  );
}

/** Eases in when mounted. The panel's size jumps, since resizing a WebView each frame stutters. */
export function PanelContent({ children }: { children: ReactNode }) {
  return (
    <Animated.View style={[styles.content, EASE_IN]}>{children}</Animated.View>
  );
}

function FoldHandle({ folded, onChange }: Fold) {
  const { colors } = useAppTheme();
  const swipe = usePanGesture({
    runOnJS: true,
    activeOffsetY: [-SWIPE_DISTANCE, SWIPE_DISTANCE],
    onDeactivate: ({ translationY }) => onChange(translationY > 0),
  });
  return (
    <GestureDetector gesture={swipe}>
      <Pressable
        role="button"
        aria-label={folded ? "Unfold panel" : "Fold panel"}
        onPress={() => onChange(!folded)}
        style={styles.handle}
      >
        {({ pressed }) => (
          <View
            style={[
              styles.bar,
              { backgroundColor: pressed ? colors.primary : colors.outline },
            ]}
          />
        )}
      </Pressable>
    </GestureDetector>
  );
}

const EASE_IN = {
  animationName: { from: { opacity: 0 }, to: { opacity: 1 } },
  animationDuration: 160,
};

const styles = StyleSheet.create({
  layout: { flex: 1 },
  sideBySide: { flexDirection: "row" },
  panel: { boxShadow: SHADOW },
  hidden: { display: "none" },
  sheet: { maxHeight: "50%" },

  content: { flexShrink: 1 },
  handle: {
    height: HANDLE_HEIGHT,
    alignItems: "center",
    justifyContent: "center",
  },
  bar: { width: 44, height: 5, borderRadius: 3 },
});

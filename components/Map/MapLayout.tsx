import {
  createContext,
  use,
  useCallback,
  useMemo,
  useRef,
  useState,
  type ComponentRef,
  type ReactNode,
} from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useLandscape } from "../../hooks/device/useDevice";
import { useMapMessage } from "../../hooks/map/useMapBridge";
import { useSettings } from "../../providers/SettingsProvider";
import { TOUCH_SIZE, useAppTheme } from "../ui/theme";
import type { ScreenRect } from "../../types/mapMessages";
import { CREDIT_STRIP_HEIGHT } from "../../utils/geo/mapLimits";

export const CONTROL_GAP = 8;
export const COLUMN_WIDTH = TOUCH_SIZE + CONTROL_GAP;

type HostView = ComponentRef<typeof View>;

const CoverContext = createContext({
  add: (_cover: HostView) => () => {},
  measure() {},
});

/** The area over the map where controls float, clear of the phone's insets and Yandex's credits. */
export function MapLayout({ children }: { children: ReactNode }) {
  const { dark } = useAppTheme();
  const { units } = useSettings().settings;
  const safe = useSafeAreaInsets();
  const isLandscape = useLandscape();
  // The panel takes the remaining edge.
  const insets = {
    top: safe.top,
    left: safe.left,
    right: 0,
    bottom: isLandscape ? safe.bottom : 0,
  };

  const area = useRef<HostView>(null);
  const [covers] = useState(() => new Set<HostView>());
  const [covered, setCovered] = useState<ScreenRect[]>([]);

  const registry = useMemo(() => {
    function measure() {
      const origin = area.current?.getBoundingClientRect();
      if (!origin) return;
      const boxes = [...covers].map((cover) => cover.getBoundingClientRect());
      setCovered(
        boxes
          .filter(({ height }) => height > 0)
          .map(({ x, y, width, height }) => ({
            x: x - origin.x,
            y: y - origin.y,
            width,
            height,
          })),
      );
    }
    function add(cover: HostView) {
      covers.add(cover);
      return () => {
        covers.delete(cover);
        measure();
      };
    }
    return { add, measure };
  }, [covers]);

  useMapMessage({ type: "setLayout", dark, units, covered, insets });

  const padding = {
    paddingTop: insets.top + CONTROL_GAP,
    paddingLeft: insets.left + CONTROL_GAP,
    paddingRight: CONTROL_GAP,
    paddingBottom: insets.bottom + CREDIT_STRIP_HEIGHT,
  };
  return (
    <View
      ref={area}
      collapsable={false}
      onLayout={registry.measure}
      style={[styles.area, padding]}
    >
      <CoverContext value={registry}>{children}</CoverContext>
    </View>
  );
}

/** Something that lies over the map, which keeps its labels and its fitted view clear of it. */
export function Cover({ onLayout, ...props }: ViewProps) {
  const { add, measure } = use(CoverContext);
  const register = useCallback(
    (cover: HostView | null) => (cover ? add(cover) : undefined),
    [add],
  );
  return (
    <View
      ref={register}
      collapsable={false}
      onLayout={(event) => {
        onLayout?.(event);
        measure();
      }}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  area: {
    ...StyleSheet.absoluteFill,
    gap: CONTROL_GAP,
    pointerEvents: "box-none",
  },
});

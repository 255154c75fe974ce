import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";
import { useReading, useReadingStore } from "../../providers/aimingContext";
import { useAppTheme } from "../ui/theme";
import type { CompassReading, Target } from "../../types/heading";
import { wrap180 } from "../../utils/geo/angles";
import { azimuthText } from "../Aim/Figure";
import { DIAL_BOX, DialFace } from "./DialFace";

/** Only bridges the gap between samples, which are already smoothed. */
const GLIDE = { duration: 60, easing: Easing.linear };

const shownDeg = ({ trueDeg, magneticDeg }: CompassReading) =>
  trueDeg ?? magneticDeg;

/** Turns the card without rendering. The angle is never wrapped, so it crosses north the short way. */
function useCardTurn() {
  const store = useReadingStore();
  const angle = useSharedValue(0);
  useEffect(() => {
    let turned = angle.get();
    return store.subscribe((reading) => {
      const heading = shownDeg(reading);
      if (heading === null) return;
      turned += wrap180(-heading - turned);
      angle.set(withTiming(turned, GLIDE));
    });
  }, [store, angle]);
  return useAnimatedStyle(() => ({
    transform: [{ rotate: `${angle.get()}deg` }],
  }));
}

export function Dial({
  size,
  target,
}: {
  size: number;
  target: Target | null;
}) {
  const { colors } = useAppTheme();
  const turn = useCardTurn();
  const isLive = useReading((reading) => reading.gap === null);
  // A true target has no place on a magnetic card.
  const isTrue = useReading((reading) => reading.sensedNorthDeg !== null);
  return (
    <View style={[styles.dial, { width: size, height: size }]}>
      <Animated.View
        testID="dial"
        aria-hidden
        style={[StyleSheet.absoluteFill, !isLive && styles.dead, turn]}
      >
        <DialFace
          sector={target?.sector ?? null}
          isBackSight={target?.isBackSight ?? false}
          targetDeg={isTrue && target ? target.azimuthDeg : null}
        />
      </Animated.View>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg viewBox={DIAL_BOX} width="100%" height="100%">
          <Path d="M0 -87L7 -100H-7Z" fill={colors.primary} />
        </Svg>
      </View>
      <Readout north={isTrue ? "True" : "Magnetic"} fontSize={size * 0.16} />
    </View>
  );
}

function Readout({ north, fontSize }: { north: string; fontSize: number }) {
  const { colors } = useAppTheme();
  const text = useReading((reading) => azimuthText(shownDeg(reading)));
  return (
    <View
      accessible
      role="group"
      aria-label={`${north} heading ${text ?? "unknown"}`}
      style={styles.readout}
    >
      <Text
        variant="displayMedium"
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * 1.15 }}
      >
        {text ?? "–"}
      </Text>
      <Text
        variant="titleMedium"
        allowFontScaling={false}
        style={{
          color: colors.onSurfaceVariant,
          fontSize: Math.min(18, fontSize / 2),
        }}
      >
        {north}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  // The turning card's corners would otherwise widen a scrolling page.
  dial: { alignSelf: "center", justifyContent: "center", overflow: "hidden" },
  dead: { opacity: 0.3 },
  readout: { alignItems: "center" },
});

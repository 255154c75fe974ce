import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { tapGuard } from "../../services/tapGuard";
import { RADIUS, TOUCH_SIZE } from "./theme";

export type TouchableProps = Omit<PressableProps, "style"> & {
  style?: StyleProp<ViewStyle>;
  /** Quick taps all count. Only for a control that stays in place and means the same each time. */
  repeatable?: boolean;
};

/** The base of every control: large enough for a glove, and visibly pressed. */
export function Touchable({
  style,
  repeatable = false,
  onPress,
  ...props
}: TouchableProps) {
  return (
    <Pressable
      role="button"
      {...props}
      onPress={(event) => {
        if (repeatable) tapGuard.allowRepeat();
        onPress?.(event);
      }}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: TOUCH_SIZE,
    minHeight: TOUCH_SIZE,
    justifyContent: "center",
    borderRadius: RADIUS.control,
  },
  pressed: { opacity: 0.6 },
});

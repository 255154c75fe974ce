import { StyleSheet } from "react-native";
import { useAppTheme } from "./theme";
import { Icon, type IconName } from "./Icon";
import { Touchable, type TouchableProps } from "./Touchable";

export type IconButtonProps = Omit<TouchableProps, "children"> & {
  icon: IconName;
  label: string;
  color?: string | undefined;
};

export function IconButton({
  icon,
  label,
  color,
  style,
  ...props
}: IconButtonProps) {
  const { colors } = useAppTheme();
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...props}>
      <Icon
        name={icon}
        color={props.disabled ? colors.onSurfaceDisabled : color}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center" },
});

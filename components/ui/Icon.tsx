import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { ComponentProps } from "react";
import { useAppTheme } from "./theme";

export type IconName = ComponentProps<typeof MaterialCommunityIcons>["name"];

export const ICON_FONT = MaterialCommunityIcons.font;

type IconProps = {
  name: IconName;
  color?: string | undefined;
  size?: number;
};

/** Decoration only: the control around it carries the name. */
export function Icon({ name, color, size = 24 }: IconProps) {
  const { colors } = useAppTheme();
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={size}
      color={color ?? colors.onSurface}
    />
  );
}

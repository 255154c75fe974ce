import type { ColorValue } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { FONTS, useAppTheme } from "../ui/theme";
import { Icon, type IconName } from "../ui/Icon";

const BAR_HEIGHT = 56;

export function useTabBarOptions() {
  const { colors } = useAppTheme();
  const { bottom } = useSafeAreaInsets();
  return {
    tabBarStyle: { height: BAR_HEIGHT + bottom },
    headerShown: false,
    tabBarHideOnKeyboard: true,
    tabBarInactiveTintColor: colors.onSurfaceVariant,
    tabBarLabelStyle: {
      fontFamily: FONTS.medium,
      fontWeight: "400",
      fontSize: 12,
    } as const,
  };
}

export const tabOptions = (title: string, icon: IconName) => ({
  title,
  tabBarAccessibilityLabel: title,
  tabBarIcon: ({ color }: { color: ColorValue }) => (
    <Icon name={icon} color={String(color)} />
  ),
});

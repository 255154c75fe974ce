import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  useTheme,
  type MD3Theme,
} from "react-native-paper";

export const FONTS = {
  regular: "Roboto_400Regular",
  medium: "Roboto_500Medium",
  bold: "Roboto_700Bold",
} as const;

export const TOUCH_SIZE = 48;
export const RADIUS = { control: 8, card: 12 } as const;
export const SHADOW = "0 1px 4px rgba(0, 0, 0, 0.3)";

const LIGHT = {
  primary: "#006699",
  onPrimary: "#FFFFFF",
  primaryContainer: "#D9EFFA",
  onPrimaryContainer: "#003A57",
  background: "#EEF2F5",
  surface: "#FFFFFF",
  onSurface: "#1A1A1A",
  surfaceVariant: "#E4EAEE",
  onSurfaceVariant: "#50575D",
  outline: "#7C868E",
  outlineVariant: "#D5DBE0",
  error: "#B3261E",
  onError: "#FFFFFF",
  inverseSurface: "#23292E",
  inverseOnSurface: "#F2F2F2",
  inversePrimary: "#6CD0FA",
  header: "#006699",
  onHeader: "#FFFFFF",
  warning: "#FFB300",
  onWarning: "#1A1A1A",
  success: "#1B7A3A",
  onSuccess: "#FFFFFF",
  backdrop: "rgba(0, 0, 0, 0.5)",
};

const DARK: typeof LIGHT = {
  ...LIGHT,
  primary: "#00ABF0",
  onPrimary: "#06161E",
  primaryContainer: "#0C3C54",
  onPrimaryContainer: "#CDEEFC",
  background: "#101316",
  surface: "#1B1F23",
  onSurface: "#F2F2F2",
  surfaceVariant: "#2B3238",
  onSurfaceVariant: "#B4BDC4",
  outline: "#76818A",
  outlineVariant: "#343C43",
  error: "#FF9C94",
  onError: "#3B0906",
  inverseSurface: "#E9EEF1",
  inverseOnSurface: "#1A1A1A",
  inversePrimary: "#005A87",
  header: "#0C3C54",
  success: "#5AD687",
  onSuccess: "#06210F",
  backdrop: "rgba(0, 0, 0, 0.7)",
};

// Each weight is its own font file, so a weight on top of it would be faked.
const weight = (fontFamily: string) =>
  ({ fontFamily, fontWeight: "400", letterSpacing: 0 }) as const;

const familyFor = (variant: string) => {
  if (/^(display|headline|title)/.test(variant)) return FONTS.bold;
  return variant.startsWith("label") ? FONTS.medium : FONTS.regular;
};

const fonts = configureFonts({
  config: Object.fromEntries(
    Object.entries(MD3LightTheme.fonts).map(([variant, font]) => [
      variant,
      { ...font, ...weight(familyFor(variant)) },
    ]),
  ),
});

function themeOf(base: MD3Theme, palette: typeof LIGHT) {
  const { surface } = palette;
  return {
    ...base,
    fonts,
    colors: {
      ...base.colors,
      ...palette,
      onBackground: palette.onSurface,
      secondaryContainer: palette.primary,
      onSecondaryContainer: palette.onPrimary,
      elevation: {
        level0: "transparent",
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}

export const lightTheme = themeOf(MD3LightTheme, LIGHT);
export const darkTheme = themeOf(MD3DarkTheme, DARK);

export type AppTheme = typeof lightTheme;

export const useAppTheme = () => useTheme<AppTheme>();

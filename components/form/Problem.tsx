import { Text } from "react-native-paper";
import { useAppTheme } from "../ui/theme";

/** The rule that a field breaks. */
export function Problem({ text }: { text: string | undefined }) {
  const { colors } = useAppTheme();
  if (!text) return null;
  return (
    <Text
      role="alert"
      aria-live="polite"
      variant="labelLarge"
      style={{ color: colors.error }}
    >
      {text}
    </Text>
  );
}

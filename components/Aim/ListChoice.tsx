import { StyleSheet } from "react-native";
import { ActionButton, type ActionButtonProps } from "../ui/ActionButton";

/** One of a list, of which one is chosen. */
export function ListChoice({
  checked,
  ...props
}: ActionButtonProps & { checked: boolean }) {
  return (
    <ActionButton
      role="radio"
      aria-checked={checked}
      emphasis={checked ? "main" : "tonal"}
      style={styles.row}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: "flex-start", gap: 10 },
});

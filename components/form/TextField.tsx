import { StyleSheet, View } from "react-native";
import { TextInput, type TextInputProps } from "react-native-paper";
import { RADIUS, useAppTheme } from "../ui/theme";
import { Problem } from "./Problem";

export type TextFieldProps = TextInputProps & {
  label: string;
  /** False leaves out the floating label, which is most of the cost of showing a field. */
  showsLabel?: boolean;
  problem?: string | undefined;
};

/** Paper restarts its label's animation on every keystroke, which costs more than the edit. */
const STILL = { animation: { scale: 0 } };

/** A Paper field with its error beside it. */
export function TextField({
  label,
  showsLabel = true,
  problem,
  style,
  ...input
}: TextFieldProps) {
  const { colors } = useAppTheme();
  return (
    <View style={styles.field}>
      <TextInput
        mode="outlined"
        theme={STILL}
        aria-label={label}
        {...(showsLabel && { label })}
        disableFullscreenUI
        error={problem !== undefined}
        outlineStyle={styles.outline}
        style={[{ backgroundColor: colors.surface }, style]}
        {...input}
      />
      <Problem text={problem} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 4 },
  outline: { borderRadius: RADIUS.control },
});

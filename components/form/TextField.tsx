import { StyleSheet, View } from "react-native";
import { TextInput, type TextInputProps } from "react-native-paper";
import { RADIUS, useAppTheme } from "../ui/theme";
import { Problem } from "./Problem";

export type TextFieldProps = TextInputProps & {
  label: string;
  problem?: string | undefined;
};

/** Paper restarts its label's animation on every keystroke, which costs more than the edit. */
const STILL = { animation: { scale: 0 } };

/** A Paper field with its error beside it. */
export function TextField({ problem, style, ...input }: TextFieldProps) {
  const { colors } = useAppTheme();
  return (
    <View style={styles.field}>
      <TextInput
        mode="outlined"
        theme={STILL}
        aria-label={input.label}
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

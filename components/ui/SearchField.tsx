import { StyleSheet, TextInput, type TextInputProps } from "react-native";
import { FONTS, RADIUS, TOUCH_SIZE, useAppTheme } from "./theme";
import { Card } from "./Card";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";

type SearchFieldProps = TextInputProps & {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
};

export function SearchField({ label, ...input }: SearchFieldProps) {
  const { colors, dark } = useAppTheme();
  return (
    <Card style={styles.field}>
      {!input.value && (
        <Icon name="magnify" size={22} color={colors.onSurfaceVariant} />
      )}
      <TextInput
        aria-label={label}
        autoCapitalize="none"
        autoCorrect={false}
        disableFullscreenUI
        enterKeyHint="search"
        keyboardAppearance={dark ? "dark" : "light"}
        maxFontSizeMultiplier={1.4}
        placeholderTextColor={colors.onSurfaceVariant}
        style={[styles.input, { color: colors.onSurface }]}
        {...input}
      />
      {input.value !== "" && (
        <IconButton
          icon="close"
          label="Clear"
          onPress={() => input.onChangeText("")}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: 8,
    borderRadius: RADIUS.control,
  },
  input: {
    flex: 1,
    minWidth: 0,
    height: TOUCH_SIZE,
    paddingHorizontal: 6,
    fontFamily: FONTS.regular,
    fontSize: 16,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
});

import { StyleSheet } from "react-native";
import { List, type ListItemProps } from "react-native-paper";
import { Icon, type IconName } from "./Icon";
import { RADIUS, TOUCH_SIZE, useAppTheme } from "./theme";

export type ListRowProps = Omit<ListItemProps, "title"> & {
  label: string;
  note?: string | undefined;
  icon?: IconName;
  /** Makes it one of a list, of which one is chosen. */
  checked?: boolean;
};

/** Paper's list item, large enough for a glove, with none of its words cut off. */
export function ListRow({
  label,
  note,
  icon,
  checked,
  style,
  ...item
}: ListRowProps) {
  const { colors, fonts } = useAppTheme();
  const color = checked ? colors.onPrimary : colors.onSurface;
  return (
    <List.Item
      role={checked === undefined ? "button" : "radio"}
      aria-label={label}
      aria-checked={checked}
      accessibilityHint={note}
      title={label}
      titleNumberOfLines={0}
      titleStyle={{ color }}
      description={note}
      descriptionNumberOfLines={0}
      descriptionStyle={[fonts.bodySmall, checked && { color }]}
      left={() => icon && <Icon name={icon} color={color} />}
      borderless
      style={[
        styles.row,
        checked && { backgroundColor: colors.primary },
        style,
      ]}
      containerStyle={[styles.parts, icon && styles.indented]}
      contentStyle={styles.words}
      {...item}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 0, paddingRight: 0, borderRadius: RADIUS.control },
  parts: {
    alignItems: "center",
    gap: 10,
    minHeight: TOUCH_SIZE,
    marginVertical: 0,
    paddingRight: 4,
  },
  indented: { paddingLeft: 10 },
  words: { paddingLeft: 0, paddingVertical: 4 },
});

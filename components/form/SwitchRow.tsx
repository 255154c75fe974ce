import { View } from "react-native";
import { Switch } from "react-native-paper";
import { ListRow, type ListRowProps } from "../ui/ListRow";

type SwitchRowProps = Pick<ListRowProps, "label" | "note" | "style"> & {
  value: boolean;
  disabled?: boolean;
  onChange: (value: boolean) => void;
};

/** Hidden from fingers, screen readers and, by `inert`, a browser's keyboard. */
const ONLY_SEEN = {
  "aria-hidden": true,
  inert: true,
  style: { pointerEvents: "none" },
} as const;

/** The whole row is the switch, since the knob alone is too small for a glove. */
export function SwitchRow({
  value,
  disabled = false,
  onChange,
  ...row
}: SwitchRowProps) {
  return (
    <ListRow
      {...row}
      role="switch"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      right={() => (
        <View {...ONLY_SEEN}>
          <Switch value={value} disabled={disabled} />
        </View>
      )}
    />
  );
}

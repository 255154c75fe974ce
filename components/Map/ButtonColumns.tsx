import { Children, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { COLUMN_WIDTH, CONTROL_GAP, Cover } from "./MapLayout";

type ButtonColumnsProps = { height: number; children: ReactNode };

/** A column of map buttons, which goes on in a second one, to its left, where the map is short. */
export function ButtonColumns({ height, children }: ButtonColumnsProps) {
  const buttons = Children.toArray(children);
  const perColumn = Math.max(
    1,
    Math.floor((height + CONTROL_GAP) / COLUMN_WIDTH),
  );
  const starts = buttons
    .map((_, index) => index)
    .filter((index) => index % perColumn === 0);
  return (
    <View style={styles.columns}>
      {starts.map((start) => (
        <Cover key={start} style={styles.column}>
          {buttons.slice(start, start + perColumn)}
        </Cover>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: {
    flexDirection: "row-reverse",
    alignItems: "flex-start",
    gap: CONTROL_GAP,
    pointerEvents: "box-none",
  },
  column: { gap: CONTROL_GAP },
});

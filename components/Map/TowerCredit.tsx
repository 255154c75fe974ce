import { StyleSheet } from "react-native";
import { Text } from "react-native-paper";
import { useAppTheme } from "../ui/theme";
import { Cover } from "./MapLayout";

export const TOWER_CREDIT_HEIGHT = 14;

/** The ODbL asks for this wherever public towers show. */
export function TowerCredit() {
  const { colors } = useAppTheme();
  return (
    <Cover style={[styles.credit, { backgroundColor: colors.surface }]}>
      <Text allowFontScaling={false} style={styles.text}>
        Towers © OpenStreetMap contributors
      </Text>
    </Cover>
  );
}

const styles = StyleSheet.create({
  credit: {
    position: "absolute",
    left: 0,
    bottom: 0,
    paddingHorizontal: 4,
    borderRadius: 3,
    pointerEvents: "none",
  },
  text: { fontSize: 10, lineHeight: TOWER_CREDIT_HEIGHT },
});

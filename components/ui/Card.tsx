import { StyleSheet, View, type ViewProps } from "react-native";
import { RADIUS, SHADOW, useAppTheme } from "./theme";

export function useCardStyle() {
  return [styles.card, { backgroundColor: useAppTheme().colors.surface }];
}

export function Card({ style, ...props }: ViewProps) {
  return <View style={[useCardStyle(), style]} {...props} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, boxShadow: SHADOW },
});

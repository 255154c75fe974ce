import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Text } from "react-native-paper";
import { Card } from "../ui/Card";

type SectionProps = {
  title: string;
  /** A stripe down the card's edge. */
  accent?: string;
  children: ReactNode;
};

export function Section({ title, accent, children }: SectionProps) {
  return (
    <Card
      style={[
        styles.section,
        accent !== undefined && {
          borderLeftWidth: 6,
          borderLeftColor: accent,
          paddingLeft: 10,
        },
      ]}
    >
      <Text role="heading" variant="titleMedium">
        {title}
      </Text>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  section: { gap: 12, padding: 16 },
});

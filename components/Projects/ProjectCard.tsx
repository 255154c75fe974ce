import { router } from "expo-router";
import { memo, useRef } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { useAppTheme } from "../ui/theme";
import { formatCoordinates } from "../../utils/geo/formatCoordinates";
import { lastEdited } from "../../utils/lastEdited";
import { Card } from "../ui/Card";
import { IconButton } from "../ui/IconButton";
import { Touchable } from "../ui/Touchable";
import { listedName, WHY_UNREADABLE, type Listed } from "./listed";

type ProjectCardProps = {
  project: Listed;
  today: number;
  onActions: (project: Listed) => void;
};

export const ProjectCard = memo(function ProjectCard({
  project,
  today,
  onActions,
}: ProjectCardProps) {
  const { colors } = useAppTheme();
  const muted = { color: colors.onSurfaceVariant };
  const wasHeld = useRef(false);
  const name = listedName(project);
  const isReadable = !("reason" in project);

  function showActions() {
    Keyboard.dismiss();
    onActions(project);
  }

  function open() {
    Keyboard.dismiss();
    router.navigate(`/project/${project.id}`);
  }

  return (
    <Card style={styles.card}>
      <Touchable
        style={styles.summary}
        onPress={isReadable ? open : showActions}
        onLongPress={() => {
          wasHeld.current = true;
          showActions();
        }}
        onTouchEnd={(event) => {
          // A browser would take the lifted finger for a click on the dialog.
          if (wasHeld.current) event.preventDefault();
          wasHeld.current = false;
        }}
      >
        <View style={styles.heading}>
          <Text variant="titleMedium" style={styles.name}>
            {name}
          </Text>
          {isReadable && (
            <Text variant="bodySmall" style={muted}>
              {lastEdited(project.updatedAt, today)}
            </Text>
          )}
        </View>
        <Text
          variant="bodyMedium"
          style={isReadable ? muted : { color: colors.error }}
        >
          {isReadable
            ? formatCoordinates(project.centre)
            : WHY_UNREADABLE[project.reason]}
        </Text>
      </Touchable>
      <IconButton
        icon="dots-vertical"
        label={`Actions for ${name}`}
        color={colors.onSurfaceVariant}
        onPress={showActions}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: "row", marginBottom: 10 },
  summary: { flex: 1, gap: 2, paddingLeft: 16, paddingVertical: 14 },
  heading: { flexDirection: "row", alignItems: "baseline", gap: 12 },
  name: { flex: 1, minWidth: 0, fontSize: 18 },
});

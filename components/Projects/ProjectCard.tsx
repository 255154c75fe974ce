import { router } from "expo-router";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { useAppTheme } from "../../providers/theme";
import type { ProjectSummary } from "../../types/project";
import { formatCoordinates } from "../../utils/geo/formatCoordinates";
import { lastEdited } from "../../utils/lastEdited";
import { useCardStyle } from "../ui/Card";
import { Touchable } from "../ui/Touchable";

export function ProjectCard({ project }: { project: ProjectSummary }) {
  const muted = { color: useAppTheme().colors.onSurfaceVariant };
  return (
    <Touchable
      style={[useCardStyle(), styles.card]}
      onPress={() => router.navigate(`/project/${project.id}`)}
    >
      <View style={styles.heading}>
        <Text variant="titleMedium" numberOfLines={2} style={styles.name}>
          {project.name}
        </Text>
        <Text variant="bodySmall" style={muted}>
          {lastEdited(project.updatedAt)}
        </Text>
      </View>
      <Text variant="bodyMedium" style={muted}>
        {formatCoordinates(project.centre)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingHorizontal: 16, paddingVertical: 14 },
  heading: { flexDirection: "row", alignItems: "baseline", gap: 12 },
  name: { flex: 1, fontSize: 18 },
});

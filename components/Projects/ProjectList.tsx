import { router } from "expo-router";
import {
  FlatList,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { useProjectList } from "../../hooks/useProjects";
import { SHADOW } from "../../providers/theme";
import { newId } from "../../utils/project/newId";
import { ActionButton } from "../ui/ActionButton";
import { EmptyState } from "../ui/EmptyState";
import { ProjectCard } from "./ProjectCard";

function NewProjectButton({ style }: { style?: StyleProp<ViewStyle> }) {
  return (
    <ActionButton
      label="New project"
      icon="plus"
      emphasis="main"
      style={[styles.create, style]}
      onPress={() => router.navigate(`/project/${newId()}`)}
    />
  );
}

export function ProjectList() {
  const { data, error, refetch } = useProjectList();
  if (error) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        title="Projects could not be read"
        text={error.message}
      >
        <ActionButton
          label="Try again"
          emphasis="main"
          onPress={() => void refetch()}
        />
      </EmptyState>
    );
  }
  if (!data) return null;
  if (data.projects.length === 0) {
    return (
      <EmptyState
        icon="radio-tower"
        title="No site projects yet"
        text="Place a tower on the map and draw its sectors."
      >
        <NewProjectButton />
      </EmptyState>
    );
  }
  return (
    <SafeAreaView edges={["left", "right"]} style={styles.fill}>
      <FlatList
        data={data.projects}
        renderItem={({ item }) => <ProjectCard project={item} />}
        contentContainerStyle={styles.list}
      />
      <NewProjectButton style={styles.floating} />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  list: { gap: 10, padding: 14, paddingBottom: 88 },
  create: { minHeight: 56, paddingHorizontal: 22, boxShadow: SHADOW },
  floating: {
    alignSelf: "flex-end",
    marginTop: -72,
    marginRight: 14,
    marginBottom: 16,
  },
});
